import { routes } from '@tachomira/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage, useApiMutation } from '../../lib/api';
import {
    Banner,
    Button,
    ButtonRow,
    Card,
    ConfirmSheet,
    CopyValue,
    ListRow,
    Rows,
    Sheet,
    ShowMore,
    Text,
} from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';
import { ShareInvite } from '../fleet/share-invite';

function CodeSheet({ invite: { id, code, expiresAt }, onClose }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const [isAsking, setIsAsking] = useState(false);
    const withdraw = useApiMutation(routes.deleteManagerInvite);

    const buttons = (
        <ButtonRow>
            <Button variant="danger" onPress={() => setIsAsking(true)}>
                {t('settings.invites.withdraw')}
            </Button>
            <ShareInvite code={code} expiresAt={expiresAt} />
        </ButtonRow>
    );

    return (
        <Sheet
            open
            eyebrow={t('settings.roles.manager')}
            title={t('fleet.invite.title')}
            footer={buttons}
            onClose={onClose}
        >
            <CopyValue
                large
                label={t('fleet.invite.validUntil', {
                    date: format.date(expiresAt),
                })}
                value={code}
            />
            <Text tone="muted">{t('settings.invites.managersNote')}</Text>
            <ConfirmSheet
                open={isAsking}
                title={t('settings.invites.withdrawQuestion', { code })}
                message={t('settings.invites.withdrawMessage')}
                confirmLabel={t('settings.invites.withdraw')}
                onConfirm={() =>
                    withdraw.mutateAsync({ params: { id } }).then(onClose)
                }
                onClose={() => setIsAsking(false)}
            />
        </Sheet>
    );
}

export function ManagerInvites({ invites }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const [open, setOpen] = useState(null);
    const create = useApiMutation(routes.createManagerInvite, {
        onSuccess: (invite) => setOpen(invite),
    });

    const renderRow = (invite) => (
        <ListRow
            key={invite.id}
            title={<Text variant="code">{invite.code}</Text>}
            subtitle={t('settings.invites.validUntil', {
                date: format.date(invite.expiresAt),
            })}
            onPress={() => setOpen(invite)}
        />
    );

    return (
        <Card title={t('settings.people.manager')}>
            <Text tone="muted">{t('settings.invites.managersNote')}</Text>
            {invites.items.length > 0 && (
                <Rows>{invites.items.map(renderRow)}</Rows>
            )}
            <ShowMore list={invites} />
            {create.error && (
                <Banner tone="bad">{errorMessage(create.error, t)}</Banner>
            )}
            <Button
                variant="secondary"
                icon="user-plus"
                className="wide:self-start"
                loading={create.isPending}
                onPress={() => create.mutate()}
            >
                {t('settings.invites.inviteManager')}
            </Button>
            {open && <CodeSheet invite={open} onClose={() => setOpen(null)} />}
        </Card>
    );
}
