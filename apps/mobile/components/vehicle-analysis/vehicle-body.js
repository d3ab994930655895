import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnalysisRow, UnverifiedBanner } from '../analysis';
import { CardList, SegmentedControl } from '../design-system';
import { EmptyVehicleTab } from './empty-vehicle-tab';
import { QuestionHeading, QuestionRow, YardMoves } from './question-rows';
import { QuestionSheet } from './question-sheet';
import { VehicleDay, VehicleDaySheet } from './vehicle-day';
import { needsReason, questionItems } from './vehicle-report';
import { VehicleTotals } from './vehicle-totals';
import { WhoDrove } from './who-drove';

/** Totals, tabs and rows, in one list so that they scroll together. */
export function VehicleBody({
    vehicleId,
    query,
    tab: wantedTab,
    extraTabs,
    header,
    namesZone,
    onChange,
}) {
    const { t } = useTranslation();
    const [openKey, setOpenKey] = useState(null);
    const [unfolded, setUnfolded] = useState({});
    const report = query.data;
    const { questions, timeZone } = report;
    const questionRows = useMemo(
        () => questionItems(questions, unfolded),
        [questions, unfolded],
    );

    const tabs = [
        {
            value: 'days',
            label: t('analysis.tabs.days'),
            items: report.dayItems,
        },
        {
            value: 'explain',
            label: t('vehicleAnalysis.toExplain'),
            count: questions.filter(needsReason).length,
            items: questionRows,
        },
        ...extraTabs,
    ];
    const {
        value: tab,
        items = [],
        render,
    } = tabs.find(({ value }) => value === wantedTab) ?? tabs[0];
    const { day, question } = items.find(({ key }) => key === openKey) ?? {};
    const close = () => setOpenKey(null);

    function renderItem(item) {
        const { kind, key, group, isOpen } = item;
        switch (kind) {
            case 'heading':
                return <QuestionHeading group={group} />;
            case 'fold':
                return (
                    <YardMoves
                        isOpen={isOpen}
                        moves={item.moves}
                        onPress={() =>
                            setUnfolded({ ...unfolded, [group]: !isOpen })
                        }
                    />
                );
            case 'question':
                return (
                    <QuestionRow
                        onPress={() => setOpenKey(key)}
                        question={item.question}
                        timeZone={timeZone}
                    />
                );
            default:
                return (
                    <AnalysisRow
                        Day={VehicleDay}
                        item={item}
                        namesZone={namesZone}
                        onOpen={setOpenKey}
                        timeZone={timeZone}
                    />
                );
        }
    }

    return (
        <>
            <CardList
                dividers={tab !== 'days'}
                empty={
                    render ? (
                        <View className="gap-2.5">{render()}</View>
                    ) : (
                        <EmptyVehicleTab onChange={onChange} report={report} />
                    )
                }
                getItemType={({ kind }) => kind}
                header={
                    <>
                        {header}
                        <UnverifiedBanner files={report.unverifiedFiles} />
                        {report.days.length > 0 && (
                            <VehicleTotals totals={report.totals} />
                        )}
                        <SegmentedControl
                            label={t('vehicleAnalysis.title')}
                            onChange={(next) => onChange({ tab: next })}
                            options={tabs}
                            value={tab}
                        />
                        {tab === 'days' && (
                            <WhoDrove
                                drivers={report.drivers}
                                timeZone={timeZone}
                            />
                        )}
                    </>
                }
                items={items}
                keyOf={({ key }) => key}
                query={query}
                renderItem={renderItem}
            />
            {day && (
                <VehicleDaySheet
                    day={day}
                    onClose={close}
                    timeZone={timeZone}
                />
            )}
            {question && (
                <QuestionSheet
                    onClose={close}
                    question={question}
                    report={report}
                    vehicleId={vehicleId}
                />
            )}
        </>
    );
}
