import { useTranslation } from 'react-i18next';
import { useView } from '../analysis';
import { useFormat } from '../design-system';
import { OwnerFiles } from '../files/owner-files';
import { VehicleAnalysisView } from '../vehicle-analysis';
import { VehicleActions } from './vehicle-actions';
import { VehicleStatus } from './vehicle-status';

/** `params` are the address's: the open `sheet`, and the analysis's tab and days. */
export function VehicleDetail({ record: vehicle, params, setParams, onBack }) {
    const { t } = useTranslation();
    const format = useFormat(useView(params).timeZone);
    const { id, plate, recordedUntil } = vehicle;
    const extraTabs = [
        {
            value: 'files',
            label: t('common.tabs.files'),
            render: () => <OwnerFiles vehicleId={id} />,
        },
    ];
    const tab = params.tab ?? (recordedUntil ? 'days' : 'files');

    return (
        <VehicleAnalysisView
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
            extraTabs={extraTabs}
            header={<VehicleStatus setParams={setParams} vehicle={vehicle} />}
            onBack={onBack}
            params={{ ...params, tab }}
            setParams={setParams}
            title={plate}
            vehicleId={id}
        />
    );
}
