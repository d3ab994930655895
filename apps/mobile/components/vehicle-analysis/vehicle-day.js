import { needsReason } from '@tachomira/contract';
import { clipActivities, sumActivities } from '@tachomira/hours';
import { DaySheet, UnverifiedMark } from '../analysis';
import { Badge, RowCard, Text, joinFacts } from '../design-system';
import { DayRow, PeriodRow } from '../timeline';
import { useWords } from './use-words';

/** A day's chart, with its distance and who drove. Driving without a card is red. */
export function VehicleDay({ day, timeZone, onPress }) {
    const { t, format, distance, holder } = useWords(timeZone);
    const { minutes } = day.withoutCard;
    const isOpen = day.trips.some(needsReason);
    const badge = (
        <>
            {day.unverified && <UnverifiedMark />}
            {minutes > 0 && (
                <Badge
                    icon={isOpen ? 'triangle-alert' : null}
                    tone={isOpen ? 'bad' : 'neutral'}
                >
                    {t('vehicleAnalysis.withoutCardFor', {
                        duration: format.duration(minutes),
                    })}
                </Badge>
            )}
        </>
    );

    return (
        <DayRow
            badge={badge}
            caption={joinFacts(...new Set(day.stints.map(holder)))}
            day={day}
            excess={day.excess}
            figure={distance(day.km)}
            onPress={onPress}
            timeZone={timeZone}
        />
    );
}

export function VehicleDaySheet({ day, timeZone, onClose }) {
    const { t, format, distance, holder } = useWords(timeZone);
    const turns = [...day.stints, ...day.trips].sort(
        (a, b) => a.start - b.start,
    );
    const drivingIn = (span) =>
        format.hours(
            sumActivities(clipActivities(day.activities, span)).driving,
        );

    return (
        <DaySheet
            activities={day.activities}
            day={day}
            onClose={onClose}
            timeZone={timeZone}
        >
            {turns.length > 0 && (
                <RowCard
                    action={<Text variant="mono">{distance(day.km)}</Text>}
                    title={t('vehicleAnalysis.drivers.title')}
                >
                    {turns.map((turn) => (
                        <PeriodRow
                            figure={
                                turn.slot === 'coDriver' || turn.out
                                    ? '–'
                                    : drivingIn(turn)
                            }
                            key={`${turn.slot} ${turn.start}`}
                            notes={[
                                turn.slot === 'coDriver' &&
                                    t('vehicleAnalysis.drivers.coDriver'),
                                turn.out && t('analysis.flags.out'),
                            ]}
                            time={format.timeRange(turn.start, turn.end)}
                            title={
                                turn.slot
                                    ? holder(turn)
                                    : t('vehicleAnalysis.withoutCard')
                            }
                        />
                    ))}
                </RowCard>
            )}
        </DaySheet>
    );
}
