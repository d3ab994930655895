// `you` speaks to the driver and `driver` about them. <b> marks the figure that matters.
export default {
    continuous_driving: {
        title: 'Break taken too late',
        short: 'Break',
        you: 'You drove <b>{{measured}}</b> without a full break. The limit is {{limit}}.',
        driver: 'The driver drove <b>{{measured}}</b> without a full break. The limit is {{limit}}.',
    },
    daily_driving: {
        title: 'Daily driving too long',
        short: 'Daily driving',
        you: 'You drove <b>{{measured}}</b> between two daily rests. The limit that day was {{limit}}.',
        driver: 'The driver drove <b>{{measured}}</b> between two daily rests. The limit that day was {{limit}}.',
    },
    weekly_driving: {
        title: 'Weekly driving too long',
        short: 'Weekly driving',
        you: 'You drove <b>{{measured}}</b> in one week. The limit is {{limit}}.',
        driver: 'The driver drove <b>{{measured}}</b> in one week. The limit is {{limit}}.',
    },
    fortnightly_driving: {
        title: 'Two-week driving too long',
        short: 'Two-week driving',
        you: 'You drove <b>{{measured}}</b> in two weeks running. The limit is {{limit}}.',
        driver: 'The driver drove <b>{{measured}}</b> in two weeks running. The limit is {{limit}}.',
    },
    daily_rest: {
        title: 'Daily rest too short',
        short: 'Daily rest',
        you: 'Your longest rest within 24 hours was <b>{{measured}}</b>. It had to be at least {{limit}}.',
        driver: 'The driver’s longest rest within 24 hours was <b>{{measured}}</b>. It had to be at least {{limit}}.',
    },
    daily_rest_crew: {
        title: 'Daily rest too short with two drivers',
        short: 'Crew rest',
        you: 'Your longest rest within 30 hours was <b>{{measured}}</b>. It had to be at least {{limit}}.',
        driver: 'The driver’s longest rest within 30 hours was <b>{{measured}}</b>. It had to be at least {{limit}}.',
    },
    weekly_rest_late: {
        title: 'Weekly rest taken too late',
        short: 'Late weekly rest',
        you: 'You went <b>{{measured}}</b> from one weekly rest to the next. The limit is {{limit}}, which is six days.',
        driver: 'The driver went <b>{{measured}}</b> from one weekly rest to the next. The limit is {{limit}}, which is six days.',
    },
    weekly_rest_short: {
        title: 'Weekly rest too short',
        short: 'Weekly rest',
        you: 'Your weekly rest lasted <b>{{measured}}</b>. It had to be at least {{limit}}.',
        driver: 'The driver’s weekly rest lasted <b>{{measured}}</b>. It had to be at least {{limit}}.',
    },
    weekly_rest_two_weeks: {
        title: 'Weekly rest missing in two weeks',
        short: 'Two-week rest',
        you: 'In these two weeks you needed one more weekly rest of {{limit}}. The rest that came closest lasted <b>{{measured}}</b>.',
        driver: 'In these two weeks the driver needed one more weekly rest of {{limit}}. The rest that came closest lasted <b>{{measured}}</b>.',
    },
    weekly_rest_compensation: {
        title: 'Reduced weekly rest not compensated',
        short: 'Compensation',
        you: 'You took a weekly rest of <b>{{measured}}</b> instead of {{limit}}, and did not make up the missing {{difference}} in time.',
        driver: 'The driver took a weekly rest of <b>{{measured}}</b> instead of {{limit}}, and did not make up the missing {{difference}} in time.',
    },
    continuous_work: {
        title: 'Worked too long without a break',
        short: 'Continuous work',
        you: 'You worked <b>{{measured}}</b> without a break. The limit is {{limit}}.',
        driver: 'The driver worked <b>{{measured}}</b> without a break. The limit is {{limit}}.',
    },
    work_breaks: {
        title: 'Breaks from work too short',
        short: 'Work breaks',
        you: 'Your breaks came to <b>{{measured}}</b>. A working day this long needs {{limit}}.',
        driver: 'The driver’s breaks came to <b>{{measured}}</b>. A working day this long needs {{limit}}.',
    },
    weekly_working_time: {
        title: 'Working week too long',
        short: 'Working week',
        you: 'You worked <b>{{measured}}</b> in one week, driving included. The limit is {{limit}}.',
        driver: 'The driver worked <b>{{measured}}</b> in one week, driving included. The limit is {{limit}}.',
    },
    night_work: {
        title: 'Night work too long',
        short: 'Night work',
        you: 'You worked <b>{{measured}}</b> in 24 hours that included night work. The limit is {{limit}}.',
        driver: 'The driver worked <b>{{measured}}</b> in 24 hours that included night work. The limit is {{limit}}.',
    },
    figures: '{{measured}} of {{limit}}',
    severity: {
        minor: 'Minor',
        serious: 'Serious',
        very_serious: 'Very serious',
    },
    euCategory: {
        MI: 'minor',
        SI: 'serious',
        VSI: 'very serious',
        MSI: 'most serious',
    },
    source: {
        regulation: 'Regulation 561/2006, Article {{article}}.',
        directive: 'Directive 2002/15, Article {{article}}.',
        category: 'EU category: {{category}}.',
    },
    periods: {
        driving_day: 'Driving day',
        working_day: 'Working day',
        duty: 'On duty',
    },
    reasons: {
        available_not_break: 'Availability is not counted as a break',
        available_not_rest: 'Availability is not rest',
        work_not_break: 'Work is not a break',
        out_of_scope: 'Out-of-scope driving counts as work',
        not_recorded: 'Nothing was recorded',
        break_too_short: 'Under 15 min, so not a break',
        first_part_only: 'First part of a break, with no 30 min after it',
        second_part_too_short: 'A break’s second part needs 30 min',
        rest_too_short_to_end_day: 'Too short to end the driving day',
        ferry_movement: 'Boarding or leaving a ferry or train',
        outside_window: 'Too late: the day’s time had run out',
        not_longest_rest: 'Only the longest unbroken rest counts',
        interrupts_rest: 'This interrupted the rest',
        manual_entry: 'Entered by hand, and not as rest',
        assumed_rest: 'Not recorded, so taken as rest',
        too_short_for_weekly_rest: 'Too short for a weekly rest',
        counted_for_other_week: 'Counts for another week',
        regular_weekly_rest: 'Counts, but two weeks need two weekly rests',
        too_short_to_compensate:
            'Too little beyond the rest that was due anyway',
    },
    notes: {
        no_extension_left:
            'Both of that week’s extensions to 10 hours were already used.',
        no_reduction_left:
            'All three reduced daily rests since the last weekly rest were already used.',
        crew_window:
            'With two drivers, the daily rest must fit within 30 hours.',
        ferry_bunk_assumed:
            'A bunk on the ferry or train is assumed, or a sleeper cabin for a regular weekly rest.',
        ferry_not_joined:
            'A daily rest on a ferry or train may be interrupted twice, for one hour in all, and only if it is a regular one.',
        gaps_assumed_rest:
            'This holds even if all the unrecorded time was rest.',
        international_goods:
            'This is allowed in international goods transport if the reduced rests began outside both the employer’s country and the driver’s country of residence. A manager can switch that on in the driver’s details.',
    },
};
