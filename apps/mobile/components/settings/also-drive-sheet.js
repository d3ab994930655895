import { routes } from '@tachomira/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../lib/api';
import {
    ConfirmSheet,
    OptionList,
    SearchableList,
    Text,
} from '../design-system';

/** The company may already hold the manager's own card, so they can take over that driver. */
export function AlsoDriveSheet({ onClose }) {
    const { t } = useTranslation();
    const [driverId, setDriverId] = useState('');
    const start = useApiMutation(routes.startDriving);

    function renderChoices(drivers) {
        const unclaimed = drivers.map(({ id, fullName, cardNumber }) => ({
            value: id,
            label: fullName,
            description: cardNumber,
        }));

        return (
            <>
                <Text variant="label">{t('settings.alsoDrive.which')}</Text>
                <OptionList
                    label={t('settings.alsoDrive.which')}
                    options={[
                        { value: '', label: t('settings.alsoDrive.newDriver') },
                        ...unclaimed,
                    ]}
                    value={driverId}
                    onChange={setDriverId}
                />
            </>
        );
    }

    return (
        <ConfirmSheet
            open
            title={t('settings.alsoDrive.title')}
            message={t('settings.alsoDrive.message')}
            confirmLabel={t('settings.alsoDrive.confirm')}
            destructive={false}
            onConfirm={() =>
                start.mutateAsync({ body: { driverId: driverId || undefined } })
            }
            onClose={onClose}
        >
            <SearchableList
                route={routes.listDrivers}
                query={{ sort: 'name' }}
                isWanted={({ userId }) => !userId}
            >
                {renderChoices}
            </SearchableList>
        </ConfirmSheet>
    );
}
