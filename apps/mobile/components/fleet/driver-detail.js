import { useTranslation } from 'react-i18next';
import { AnalysisView, useView } from '../analysis';
import { useFormat } from '../design-system';
import { useEventsTab } from '../events';
import { OwnerFiles } from '../files/owner-files';
import { DriverActions } from './driver-actions';
import { DriverStatus } from './driver-status';
import { OlderInfractions } from './older-infractions';
import { useRecordedDays } from './use-recorded-days';

/** `chosen` is the address's `params` and `setParams`: the open `sheet`, and the analysis's tab and days. */
export function DriverDetail({ record: driver, onBack, ...chosen }) {
    const { t } = useTranslation();
    const { id, fullName, recordedUntil } = driver;
    const address = useRecordedDays(driver, chosen);
    const { params, setParams } = address;
    const { timeZone } = useView(params);
    const format = useFormat(timeZone);
    const eventsTab = useEventsTab({ driverId: id }, params);
    const extraTabs = [
        eventsTab,
        {
            value: 'files',
            label: t('common.tabs.files'),
            render: () => <OwnerFiles driverId={id} />,
        },
    ];

    return (
        <AnalysisView
            action={<DriverActions driver={driver} {...chosen} />}
            driverId={id}
            extraTabs={extraTabs}
            eyebrow={
                recordedUntil
                    ? t('fleet.recordedUntil', {
                          time: format.dateTime(recordedUntil),
                      })
                    : t('fleet.driver')
            }
            header={
                <DriverStatus
                    driver={driver}
                    setParams={setParams}
                    timeZone={timeZone}
                />
            }
            infractionsNotice={
                <OlderInfractions
                    oldest={driver.oldestOpenInfraction}
                    {...address}
                />
            }
            onBack={onBack}
            title={fullName}
            {...address}
        />
    );
}
