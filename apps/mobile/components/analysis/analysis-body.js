import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMembership } from '../../lib/session';
import { CardList, SegmentedControl } from '../design-system';
import { InfractionSheet, ReviewBar } from '../infractions';
import { AnalysisRow } from './analysis-row';
import { DaySheet } from './day-sheet';
import { EmptyTab } from './empty-tab';
import { GapSheet } from './gap-sheet';
import { TAB_ITEMS } from './report';
import { Totals } from './totals';
import { UnverifiedBanner } from './unverified-banner';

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

/** Totals, tabs and rows, in one list so that they scroll together. */
export function AnalysisBody({
    query,
    tab: wantedTab,
    extraTabs,
    header,
    isFile,
    namesZone,
    onChange,
}) {
    const { t } = useTranslation();
    const [openKey, setOpenKey] = useState(null);
    const report = query.data;
    const { from, to, timeZone } = report;

    const tabs = [
        { value: 'days', label: t('analysis.tabs.days') },
        {
            value: 'infractions',
            label: t('analysis.tabs.infractions'),
            count: report.infractions.length,
        },
        {
            value: 'gaps',
            label: t('analysis.tabs.gaps'),
            count: report.gaps.length,
        },
        ...extraTabs,
    ];
    const { value: tab, render } =
        tabs.find(({ value }) => value === wantedTab) ?? tabs[0];
    const items = useMemo(() => TAB_ITEMS[tab]?.(report) ?? [], [tab, report]);
    const openItem = items.find(({ key }) => key === openKey);

    return (
        <>
            <CardList
                dividers={tab !== 'days'}
                empty={
                    render ? (
                        <View className="gap-2.5">
                            {render({ range: { from, to }, timeZone })}
                        </View>
                    ) : (
                        <EmptyTab
                            isFile={isFile}
                            onChange={onChange}
                            report={report}
                            tab={tab}
                        />
                    )
                }
                getItemType={({ kind }) => kind}
                header={
                    <>
                        {header}
                        <UnverifiedBanner files={report.unverifiedFiles} />
                        {report.days.length > 0 && (
                            <Totals totals={report.totals} />
                        )}
                        <SegmentedControl
                            label={t('analysis.title')}
                            onChange={(next) => onChange({ tab: next })}
                            options={tabs}
                            value={tab}
                        />
                        {tab === 'infractions' && (
                            <ReviewBar
                                infractions={report.infractions}
                                timeZone={timeZone}
                            />
                        )}
                    </>
                }
                items={items}
                keyOf={({ key }) => key}
                query={query}
                renderItem={(item) => (
                    <AnalysisRow
                        item={item}
                        namesZone={namesZone}
                        onOpen={setOpenKey}
                        timeZone={timeZone}
                    />
                )}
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
