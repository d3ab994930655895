/**
 * One finding if the stretch holds more than `limit` of the set's minutes, or
 * else none. It occurs at the first minute beyond the limit.
 */
export function overLimit(ruleCode, set, stretch, limit) {
    const measuredMinutes = set.countIn(stretch);
    if (measuredMinutes <= limit) return [];
    const occurredAt = set.firstFrom(stretch.start, limit);
    return [
        { ruleCode, occurredAt, measuredMinutes, limitMinutes: limit, stretch },
    ];
}

/** The same, with the stretch drawn in to its first and last counted minute. */
export const overLimitWithin = (ruleCode, set, span, limit) =>
    span.end - span.start > limit && set.countIn(span) > limit
        ? overLimit(ruleCode, set, set.extentIn(span), limit)
        : [];
