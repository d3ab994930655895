import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../lib/api';
import { AsOfBanner, Screen, SegmentedControl } from '../design-system';
import { OwnerFiles } from '../files/owner-files';
import { useCompanyFormat } from '../files/use-company-format';
import { RecordState } from '../roster';
import { VehicleActions } from './vehicle-actions';
import { VehicleFacts } from './vehicle-facts';
import { VehicleStatus } from './vehicle-status';

/** `params` are the address's: `vehicleId`, the open `sheet` and the `tab`. */
export function VehicleDetail({ params, setParams, onBack }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const query = useApiQuery(routes.getVehicle, {
        params: { id: params.vehicleId },
    });
    const vehicle = query.data;
    if (!vehicle)
        return (
            <RecordState
                onBack={onBack}
                query={query}
                title={t('vehicles.vehicle')}
            />
        );

    const { id, plate, recordedUntil } = vehicle;
    const tabs = [
        {
            value: 'files',
            label: t('common.tabs.files'),
            render: () => <OwnerFiles vehicleId={id} />,
        },
        {
            value: 'details',
            label: t('vehicles.details'),
            render: () => <VehicleFacts vehicle={vehicle} />,
        },
    ];
    const tab = tabs.find(({ value }) => value === params.tab) ?? tabs[0];

    return (
        <Screen
            action={
                <VehicleActions
                    params={params}
                    setParams={setParams}
                    vehicle={vehicle}
                />
            }
            eyebrow={
                recordedUntil
                    ? t('fleet.recordedUntil', {
                          time: format.dateTime(recordedUntil),
                      })
                    : t('vehicles.vehicle')
            }
            onBack={onBack}
            title={plate}
            width="full"
        >
            <AsOfBanner query={query} />
            <VehicleStatus setParams={setParams} vehicle={vehicle} />
            <SegmentedControl
                label={t('vehicles.vehicle')}
                onChange={(value) => setParams({ tab: value })}
                options={tabs}
                value={tab.value}
            />
            {tab.render()}
        </Screen>
    );
}
