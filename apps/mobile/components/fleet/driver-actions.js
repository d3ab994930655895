import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { useInspectionAction } from '../exports/use-inspection-action';
import { ActionMenu, RetireSheet, swapSheet } from '../roster';
import { CardSheet } from './card-sheet';
import { EditDriverSheet } from './driver-form';
import { InviteSheet } from './invite-sheet';

export function DriverActions({
    driver,
    params: { sheet, from, to },
    setParams,
}) {
    const { t } = useTranslation();
    const { id, fullName, userId, leftAt } = driver;
    const canJoin = !userId && !leftAt;
    const opens = (name) => () => setParams({ sheet: name });
    const onClose = opens(undefined);
    const inspection = useInspectionAction({ driverId: id, from, to });

    const actions = [
        { icon: 'pencil', title: t('fleet.edit'), onPress: opens('edit') },
        canJoin && {
            icon: 'user-plus',
            title: t('fleet.invite.title'),
            onPress: opens('invite'),
        },
        {
            icon: 'id-card',
            title: t('fleet.card.title'),
            onPress: opens('card'),
        },
        inspection,
        !leftAt && {
            icon: 'log-out',
            tone: 'bad',
            title: t('fleet.retire.action'),
            onPress: opens('leave'),
        },
    ];

    return (
        <>
            <ActionMenu actions={actions} title={fullName} />
            {sheet === 'edit' && (
                <EditDriverSheet driver={driver} onClose={onClose} />
            )}
            {sheet === 'invite' && (
                <InviteSheet driver={driver} onClose={onClose} />
            )}
            {sheet === 'card' && (
                <CardSheet
                    driver={driver}
                    onClose={onClose}
                    onInvite={
                        canJoin && (() => swapSheet(onClose, opens('invite')))
                    }
                />
            )}
            {sheet === 'leave' && (
                <RetireSheet
                    area="fleet"
                    id={id}
                    name={fullName}
                    onClose={onClose}
                    route={routes.markDriverLeft}
                />
            )}
        </>
    );
}
