import { LIMITS } from '../limits.js';
import { isAmong } from '../same-finding.js';
import { attributeRests } from './search.js';

const lacksRegularRest = ({ ruleCode, limitMinutes, measuredMinutes }) =>
    ruleCode === 'weekly_rest_two_weeks' &&
    limitMinutes === LIMITS.weeklyRest &&
    measuredMinutes >= LIMITS.attemptedWeeklyRest;

/**
 * The two-week rule and compensation, solved together. A finding is marked if
 * it would go were the driver in international goods transport. That takes a
 * second search, so it is made only for the findings that are confirmed.
 */
export function countedWeeklyRests(timeline, { internationalGoods }) {
    const { findings } = attributeRests(timeline, { internationalGoods });
    if (internationalGoods || !timeline.gapsAsRest) return findings;
    if (!findings.some(lacksRegularRest)) return findings;

    const remains = isAmong(
        attributeRests(timeline, { internationalGoods: true }).findings,
    );
    return findings.map((finding) => ({
        ...finding,
        liftedByInternationalGoods:
            lacksRegularRest(finding) && !remains(finding),
    }));
}
