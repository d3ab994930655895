import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../lib/api';
import { AnalysisView, useView } from '../analysis';
import { useFormat } from '../design-system';
import { useEventsTab } from '../events';
import { OwnerFiles } from '../files/owner-files';
import { RecordState } from '../roster';
import { DriverActions } from './driver-actions';
import { DriverStatus } from './driver-status';
import { OlderInfractions } from './older-infractions';

/** `params` are the address's: `driverId`, the open `sheet`, and the analysis's tab and days. */
export function DriverDetail({ params, setParams, onBack }) {
    const { t } = useTranslation();
    const { timeZone } = useView(params);
    const format = useFormat(timeZone);
    const query = useApiQuery(routes.getDriver, {
        params: { id: params.driverId },
    });
    const eventsTab = useEventsTab({ driverId: params.driverId }, params);
    const driver = query.data;
    if (!driver)
        return (
            <RecordState
                onBack={onBack}
                query={query}
                title={t('fleet.driver')}
            />
        );

    const { id, fullName, recordedUntil } = driver;
    const address = { params, setParams };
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
            action={<DriverActions driver={driver} {...address} />}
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
