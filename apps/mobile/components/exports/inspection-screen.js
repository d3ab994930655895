import { useTranslation } from 'react-i18next';
import { useMembership } from '../../lib/session';
import { RangePicker } from '../analysis/range-picker';
import { presetRanges, rangeProblem } from '../analysis/ranges';
import { QueryState, Screen, useFormat, useIsWide } from '../design-system';
import { Columns } from '../home/columns';
import { HoursCard } from './hours-card';
import { OriginalsCard } from './originals-card';
import { StatementsCard } from './statements-card';
import { useInspection, useSubjectName } from './use-inspection';
import { WithoutCard } from './without-card';

/** Everything that an inspector asks for, for the fleet or for one `driverId` or `vehicleId`. */
export default function InspectionScreen({
    route: { params = {} },
    navigation,
}) {
    const { t } = useTranslation();
    const { timeZone } = useMembership().company;
    const format = useFormat(timeZone);
    const isWide = useIsWide();

    const { driverId, vehicleId } = params;
    const { from, to } = rangeProblem(params)
        ? presetRanges(format.isoDate(new Date())).days28
        : params;
    const scope = { from, to, driverId, vehicleId };
    const query = useInspection(scope);
    const name = useSubjectName(scope);

    return (
        <Screen
            action={
                <RangePicker
                    onChange={navigation.setParams}
                    range={{ from, to }}
                    timeZone={timeZone}
                />
            }
            eyebrow={driverId || vehicleId ? name : t('exports.wholeFleet')}
            onBack={navigation.goBack}
            title={t('exports.title')}
            width="full"
        >
            <QueryState query={query}>
                {({ preview, missing, counts, newest }) => (
                    <Columns isSplit={isWide} key={JSON.stringify(scope)}>
                        <OriginalsCard
                            missing={missing}
                            preview={preview}
                            scope={scope}
                        />
                        <>
                            {!vehicleId && (
                                <StatementsCard
                                    counts={counts}
                                    newest={newest}
                                    scope={scope}
                                />
                            )}
                            {!driverId && <WithoutCard scope={scope} />}
                            {!vehicleId && <HoursCard scope={scope} />}
                        </>
                    </Columns>
                )}
            </QueryState>
        </Screen>
    );
}
