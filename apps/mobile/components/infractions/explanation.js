import { findingFromApi } from '@tachomira/contract';
import { HOUR, explainInfraction } from '@tachomira/hours';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Rows, Text, useFormat } from '../design-system';
import { PeriodRow, Timeline, withMargin } from '../timeline';

const FIRST_PERIODS = 14;

/** Rows of these types take in the brief stops between their parts. */
const FOLDED_TYPES = ['driving', 'work'];

/** In a longer stretch, a clock time alone does not say which day is meant. */
const LONGEST_UNDATED = 36 * HOUR;

const asFinding = (infraction) =>
    typeof infraction.occurredAt === 'number'
        ? infraction
        : findingFromApi(infraction);

function Period({ period, isDated, format }) {
    const { t } = useTranslation();
    const { type, start, end, minutes, counted, reason, manual } = period;
    const name = t([`rules.periods.${type}`, `analysis.activity.${type}`]);
    const hasStops =
        FOLDED_TYPES.includes(type) && counted > 0 && counted < minutes;

    return (
        <PeriodRow
            dates={isDated && format.period(start, end, { withYear: false })}
            figure={counted > 0 ? format.hours(counted) : '–'}
            notes={[
                hasStops &&
                    t('analysis.lessStops', {
                        duration: format.duration(minutes - counted),
                    }),
                reason && t(`rules.reasons.${reason}`),
                manual &&
                    reason !== 'manual_entry' &&
                    t('analysis.flags.manual'),
            ]}
            time={isDated ? null : format.timeRange(start, end)}
            title={counted > 0 ? name : `${name}, ${format.duration(minutes)}`}
        />
    );
}

/** The stretch with its excess marked, the periods that add up to it, and why others did not count. */
export function Explanation({ infraction, activities, timeZone }) {
    const { t } = useTranslation();
    const format = useFormat(timeZone);
    const [showsAll, setShowsAll] = useState(false);
    const { stretch, excess, periods, notes } = useMemo(
        () => explainInfraction(asFinding(infraction), activities),
        [infraction, activities],
    );
    const shown = showsAll ? periods : periods.slice(0, FIRST_PERIODS);
    const isDated = stretch.end - stretch.start > LONGEST_UNDATED;

    return (
        <>
            <Timeline
                activities={activities}
                excess={excess}
                // A minute too many would not show in a week.
                marks={excess.slice(0, 1).map(({ start }) => start)}
                timeZone={timeZone}
                {...withMargin(stretch)}
            />
            <Rows>
                {shown.map((period) => (
                    <Period
                        format={format}
                        isDated={isDated}
                        key={`${period.type} ${period.start}`}
                        period={period}
                    />
                ))}
            </Rows>
            {shown.length < periods.length && (
                <Button
                    icon="chevron-down"
                    onPress={() => setShowsAll(true)}
                    size="sm"
                    variant="ghost"
                >
                    {t('analysis.morePeriods', {
                        count: periods.length - shown.length,
                    })}
                </Button>
            )}
            {notes.map((note) => (
                <Text key={note} tone="text" variant="caption">
                    {t(`rules.notes.${note}`)}
                </Text>
            ))}
        </>
    );
}
