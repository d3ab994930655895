import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../lib/api';
import { ConfirmSheet, ListRow, Rows, toast } from '../design-system';

/** Asks before a driver is marked as left or a vehicle is deleted, and says what goes and what stays. */
export function RetireSheet({ area, route, id, name, onClose }) {
    const { t } = useTranslation();
    const retire = useApiMutation(route, {
        onSuccess: () => toast(t(`${area}.retire.done`, { name })),
    });

    return (
        <ConfirmSheet
            confirmLabel={t(`${area}.retire.action`)}
            onClose={onClose}
            onConfirm={() => retire.mutateAsync({ params: { id } })}
            open
            title={t(`${area}.retire.title`, { name })}
        >
            <Rows>
                <ListRow
                    icon="circle-x"
                    subtitle={t(`${area}.retire.goes`)}
                    title={t('fleet.whatGoes')}
                />
                <ListRow
                    icon="archive"
                    subtitle={t(`${area}.retire.stays`)}
                    title={t('fleet.whatStays')}
                />
            </Rows>
        </ConfirmSheet>
    );
}
