import { needsReason } from '@tachomira/contract';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AnalysisRow, TabbedList, chooseTab } from '../analysis';
import { CardHolderRow } from './card-holder-row';
import { EmptyVehicleTab } from './empty-vehicle-tab';
import { QuestionHeading, QuestionRow, YardMoves } from './question-rows';
import { QuestionSheet } from './question-sheet';
import { VehicleDay, VehicleDaySheet } from './vehicle-day';
import { questionItems } from './vehicle-report';
import { VehicleTotals } from './vehicle-totals';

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
            value: 'drivers',
            label: t('vehicleAnalysis.drivers.tab'),
            items: report.driverItems,
        },
        {
            value: 'explain',
            label: t('vehicleAnalysis.toExplain'),
            count: questions.filter(needsReason).length,
            items: questionRows,
        },
        ...extraTabs,
    ];
    const tab = chooseTab(tabs, wantedTab);
    const { day, question } =
        tab.items?.find(({ key }) => key === openKey) ?? {};
    const close = () => setOpenKey(null);

    function renderItem(item) {
        const { kind, key, group, isOpen } = item;
        switch (kind) {
            case 'driver':
                return (
                    <CardHolderRow driver={item.driver} timeZone={timeZone} />
                );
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
            <TabbedList
                empty={
                    <EmptyVehicleTab
                        onChange={onChange}
                        report={report}
                        tab={tab.value}
                    />
                }
                header={header}
                label={t('vehicleAnalysis.title')}
                onChange={onChange}
                query={query}
                renderItem={renderItem}
                tab={tab}
                tabs={tabs}
                totals={<VehicleTotals totals={report.totals} />}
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
