import { routes } from '@tachomira/contract';
import { View } from 'react-native';
import { useApiQuery } from '../../lib/api';
import { useMembership } from '../../lib/session';
import { QueryState, RowCard, roomFor } from '../design-system';
import { AttentionCard } from './attention-card';
import { FirstSteps, StepRow } from './first-steps';
import { NextDeadlines } from './next-deadlines';
import { Verdict } from './verdict';

/** An office leaves Home open all day. */
const REFRESH_MS = 5 * 60_000;

/** One card for each tone, side by side where there is room. */
function Concerns({ groups, isSolo }) {
    const tones = [...new Set(groups.map(({ tone }) => tone))];

    return (
        <View className="flex-row flex-wrap items-start gap-2.5">
            {tones.map((tone) => (
                <AttentionCard
                    groups={groups.filter((group) => group.tone === tone)}
                    isSolo={isSolo}
                    key={tone}
                    style={roomFor(400)}
                    tone={tone}
                />
            ))}
        </View>
    );
}

/** The only driver already has their card on Home, among their own figures. */
const isNotOwnCard = ({ kind }) => !kind.startsWith('card_');

function OwnerOperator({ attention: { groups, totals } }) {
    const others = groups.filter(isNotOwnCard);

    return (
        <>
            {others.length > 0 ? (
                <Concerns groups={others} isSolo />
            ) : (
                <NextDeadlines isShown={isNotOwnCard} />
            )}
            {totals.vehicles === 0 && (
                <RowCard>
                    <StepRow name="vehicle" totals={totals} />
                </RowCard>
            )}
        </>
    );
}

function Office({ attention }) {
    const { groups, totals } = attention;
    const isNew = !totals.hasFiles || totals.drivers + totals.vehicles === 0;

    return (
        <>
            <Verdict attention={attention} />
            {isNew && <FirstSteps totals={totals} />}
            {groups.length > 0 ? (
                <Concerns groups={groups} />
            ) : (
                <NextDeadlines />
            )}
        </>
    );
}

/** The manager's part of Home: what needs doing, most urgent first. */
export function FleetAttention() {
    const { driverId, company } = useMembership();
    const query = useApiQuery(
        routes.getAttention,
        {},
        { pinned: true, refetchInterval: REFRESH_MS },
    );
    const attention = query.data;

    if (!driverId) {
        return (
            <QueryState query={query} timeZone={company.timeZone}>
                {() => <Office attention={attention} />}
            </QueryState>
        );
    }
    // A driver's own figures already say when Home is loading or offline.
    if (!attention)
        return query.error && !query.error.isUnreachable ? (
            <QueryState query={query} />
        ) : null;
    return attention.totals.drivers === 1 ? (
        <OwnerOperator attention={attention} />
    ) : (
        <Office attention={attention} />
    );
}
