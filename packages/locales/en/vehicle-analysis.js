export default {
    title: 'Vehicle analysis',
    toExplain: 'To explain',
    km: '{{km}}\u00a0km',
    distance: 'Distance',
    withoutCard: 'No card',
    withoutCardFor: '{{duration}} without a card',
    drivers: {
        title: 'Who drove',
        tab: 'Drivers',
        none: 'No card was inserted on these days',
        stranger: 'Not in the fleet',
        workshop: 'Workshop card',
        unnamed: 'Unnamed card',
        coDriver: 'Second driver’s slot',
    },
    kinds: {
        driving: {
            group: 'Driving without a card',
            text: 'The vehicle was driven with no card in the driver’s slot, so this time is on nobody’s record. An inspector will ask who drove, and why.',
        },
        card: {
            group: 'Cards not in the fleet',
            text: 'This card was used in the vehicle, but none of your drivers holds it. Add the driver to have their hours checked, or note why they are not yours.',
        },
        distance: {
            group: 'Kilometres that no card accounts for',
            title: '{{distance}} with no driving recorded',
            text: 'The odometer went up while no card was in and no driving was recorded. Many moves of under a minute do this, and so does a workshop that sets the odometer. So can tampering.',
        },
        missing_days: {
            title: '{{distance}} across days with no file',
            text: 'The odometer went up across days that none of this vehicle’s files holds. Download those days from the tachograph to see who drove.',
        },
    },
    outOfScope:
        'The tachograph was set to “out of scope”, for driving that the rules do not cover, such as on private ground. That needs no card, but an inspector may ask what it was.',
    yardMoves_one: '{{count}} short yard move',
    yardMoves_other: '{{count}} short yard moves',
    cardBefore: 'Last card out',
    cardAfter: 'Next card in',
    noReason: 'No reason yet',
    addDriver: 'Add driver',
    addDriverNamed: 'Add driver: {{name}}',
    added: '{{name}} is in the fleet now',
    note: {
        add: 'Note the reason',
        another: 'Add another note',
        reason: 'Reason',
        hint: 'Who drove, and any paper that shows it.',
        deleteMessage: 'What the tachograph recorded stays.',
    },
    reasons: {
        yard: 'Yard or private ground',
        workshop: 'Workshop or road test',
        out_of_scope: 'Exempt journey',
        card_problem: 'Card lost or faulty',
        card_forgotten: 'Card not inserted',
        outside_driver: 'Outside driver',
        hired_out: 'Vehicle hired out',
        other: 'Something else',
    },
    empty: {
        noData: 'No vehicle data yet',
        noDataMessage:
            'Upload a download of this vehicle’s tachograph to see who drove it, and how far.',
        questions: 'Nothing to explain',
        questionsMessage:
            'All the driving recorded in these days was done with a card, and every driver is in the fleet.',
    },
};
