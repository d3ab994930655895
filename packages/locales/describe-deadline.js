function timing({ dueAt, daysLeft }) {
    if (!dueAt) return 'missing';
    if (daysLeft < 0) return 'overdue';
    return daysLeft === 0 ? 'today' : 'ahead';
}

/** A deadline in a sentence or two, for mail and notifications: "Card download due today." */
export function describeDeadline(deadline, { t, format }) {
    const { kind, dueAt, daysLeft, day90 } = deadline;
    const sentence = t(`deadlines.${kind}.${timing(deadline)}`, {
        count: daysLeft ?? 0,
        date: dueAt && format.date(dueAt),
    });
    return day90
        ? `${sentence} ${t('deadlines.day90', { date: format.date(day90) })}`
        : sentence;
}
