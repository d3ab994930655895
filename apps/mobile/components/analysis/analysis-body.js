import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../lib/session';
import { InfractionSheet, ReviewBar } from '../infractions';
import { AnalysisRow } from './analysis-row';
import { DaySheet } from './day-sheet';
import { EmptyTab } from './empty-tab';
import { GapSheet } from './gap-sheet';
import { tabItems } from './report';
import { TabbedList, chooseTab } from './tabbed-list';
import { Totals } from './totals';

function ItemSheet({ item, report, onClose }) {
    const { driverId } = useMembership();
    const own = Boolean(driverId) && report.driverId === driverId;
    const sheet = {
        activities: report.activities,
        timeZone: report.timeZone,
        onClose,
    };

    if (item.day) return <DaySheet day={item.day} own={own} {...sheet} />;
    if (item.gap)
        return (
            <GapSheet driverId={report.driverId} gap={item.gap} {...sheet} />
        );
    return (
        <InfractionSheet infraction={item.infraction} own={own} {...sheet} />
    );
}

export function AnalysisBody({
    query,
    tab: wantedTab,
    extraTabs,
    header,
    infractionsNotice,
    isFile,
    namesZone,
    onChange,
}) {
    const { t } = useTranslation();
    const [openKey, setOpenKey] = useState(null);
    const report = query.data;
    const { timeZone } = report;
    const rows = useMemo(() => tabItems(report), [report]);

    const tabs = [
        { value: 'days', label: t('analysis.tabs.days'), items: rows.days },
        {
            value: 'infractions',
            label: t('analysis.tabs.infractions'),
            count: report.infractions.length,
            items: rows.infractions,
            above: (
                <>
                    {infractionsNotice}
                    <ReviewBar
                        infractions={report.infractions}
                        timeZone={timeZone}
                    />
                </>
            ),
        },
        {
            value: 'gaps',
            label: t('analysis.tabs.gaps'),
            count: report.gaps.length,
            items: rows.gaps,
        },
        ...extraTabs,
    ];
    const tab = chooseTab(tabs, wantedTab);
    const openItem = tab.items?.find(({ key }) => key === openKey);

    return (
        <>
            <TabbedList
                empty={
                    <EmptyTab
                        isFile={isFile}
                        onChange={onChange}
                        report={report}
                        tab={tab.value}
                    />
                }
                header={header}
                label={t('analysis.title')}
                onChange={onChange}
                query={query}
                renderItem={(item) => (
                    <AnalysisRow
                        item={item}
                        namesZone={namesZone}
                        onOpen={setOpenKey}
                        timeZone={timeZone}
                    />
                )}
                tab={tab}
                tabs={tabs}
                totals={<Totals totals={report.totals} />}
            />
            {openItem && (
                <ItemSheet
                    item={openItem}
                    onClose={() => setOpenKey(null)}
                    report={report}
                />
            )}
        </>
    );
}
