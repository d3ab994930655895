export default {
    title: 'Roadside check',
    cardRead: 'Card read {{time}}',
    cardReadToday: 'Card read today, {{time}}',
    language: 'Language for the officer',
    recent: 'Today and the previous 28 days',
    earlier: 'The 28 days before that',
    officerMayCheck: 'An officer may check 56 days.',
    verdict: {
        pass: 'No infractions',
        cannot_tell: 'Cannot tell',
        infractions_one: '{{count}} infraction',
        infractions_other: '{{count}} infractions',
    },
    holdsUntil: 'Holds up to {{time}}',
    causes: {
        stale: {
            title: 'Nothing recorded since {{time}}',
            advice: 'Read the card to bring the record up to date. It must stay in the tachograph until the working day ends.',
        },
        unverified: {
            title: 'Data from a file that is not verified',
            advice: 'Its signatures fail or cannot be checked. Read the card again.',
        },
        missing_days: {
            title_one: '{{count}} day with no record',
            title_other: '{{count}} days with no record',
            advice: 'Have printouts, record sheets or an attestation ready for days that the card does not hold.',
        },
        unconfirmed: {
            title: 'A gap may hide an infraction',
            advice: 'Have a printout or an attestation ready that accounts for that time.',
        },
    },
    days: {
        ok: 'No infraction',
        infraction: 'Infraction',
        gap: 'Gap',
        no_record: 'No record',
    },
    moreGaps_one: 'Show {{count}} more gap',
    moreGaps_other: 'Show {{count}} more gaps',
    cardNumber: 'Card {{number}}',
    zone: 'Times shown: {{zone}}',
    labelled: '{{label}}: {{value}}',
    share: 'Share summary',
    shareFailed: 'The summary could not be shared. Try again.',
    summary: {
        made: 'Checked on {{time}}',
        recordedUntil: 'Recorded until {{time}}',
        source: 'Made by Tachomira from downloaded tachograph data. The driver card and the tachograph are the legal record.',
    },
};
