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

function Steps({ scope, data: { preview, missing, counts, newest } }) {
    const isWide = useIsWide();
    const { driverId, vehicleId } = scope;
    const cards = [
        <OriginalsCard
            key="originals"
            missing={missing}
            preview={preview}
            scope={scope}
        />,
        !driverId && <WithoutCard key="vehicles" scope={scope} />,
        !vehicleId && (
            <StatementsCard
                counts={counts}
                key="statements"
                newest={newest}
                scope={scope}
            />
        ),
        !vehicleId && <HoursCard key="hours" scope={scope} />,
    ].filter(Boolean);
    const half = Math.floor(cards.length / 2);

    return (
        <Columns isSplit={isWide}>
            <>{cards.slice(0, half)}</>
            <>{cards.slice(half)}</>
        </Columns>
    );
}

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

    // On a phone, the dates would squeeze the title and a driver's name.
    const dates = (
        <RangePicker
            onChange={navigation.setParams}
            range={{ from, to }}
            timeZone={timeZone}
        />
    );

    return (
        <Screen
            action={isWide && dates}
            eyebrow={driverId || vehicleId ? name : t('exports.wholeFleet')}
            onBack={navigation.goBack}
            title={t('exports.title')}
            width="full"
        >
            {!isWide && dates}
            <QueryState query={query}>
                {(data) => (
                    <Steps
                        data={data}
                        key={JSON.stringify(scope)}
                        scope={scope}
                    />
                )}
            </QueryState>
        </Screen>
    );
}
