// Vehicles and the manager's Home also use the filters and deadlines here.
export default {
    driver: 'Driver',
    add: 'Invite driver',
    edit: 'Edit driver',
    saved: 'Changes saved',
    search: 'Name or card number',
    actionsFor: 'Actions: {{name}}',
    uploadFiles: 'Upload files',
    downloaded: 'Downloaded {{date}}',
    lastDownload: 'Last download',
    recordedUntil: 'Recorded until {{time}}',
    openInfractions_one: '{{count}} open infraction',
    openInfractions_other: '{{count}} open infractions',
    olderInfractions:
        'Open infractions go back to {{date}}, before the days shown.',
    whatGoes: 'What goes',
    whatStays: 'What stays',
    showAll: 'Show all',
    filters: {
        all: 'All',
        overdue: 'Overdue',
        due_soon: 'Due soon',
        infractions: 'Infractions',
        missing_days: 'Missing days',
        expiring: 'Cards to renew',
        left: 'Drivers who left',
        deleted: 'Deleted vehicles',
    },
    none: {
        overdue: 'Nothing overdue',
        due_soon: 'Nothing due in the next 7 days',
        infractions: 'No open infractions',
        missing_days: 'No days are missing',
        expiring: 'No card expires soon',
        left: 'No driver has left',
        deleted: 'No deleted vehicles',
    },
    due: {
        card_download: {
            on: 'Card download due {{date}}',
            missing: 'Card never downloaded',
        },
        card_expiry: {
            on: 'Card expires {{date}}',
            past: 'Card expired {{date}}',
        },
        vu_download: {
            on: 'Download due {{date}}',
            missing: 'Never downloaded',
        },
        calibration: {
            on: 'Calibration due {{date}}',
            missing: 'No calibration date',
        },
        day90: 'Day 90: {{date}}',
    },
    empty: {
        title: 'No drivers yet',
        text: 'Invite a driver, or upload the card files you already have. Names and card numbers are taken from the files.',
    },
    noMatch: {
        title: 'No driver found',
        text: 'Try part of a name or card number, or another filter.',
    },
    form: {
        name: 'Full name',
        cardNumber: 'Card number',
        cardHint:
            'Optional. It is field 5b on the card, and matches files to this driver.',
        international: 'International goods transport',
        internationalHint:
            'Allows two reduced weekly rests in a row. Both must begin outside the company’s country and the one where the driver lives, and the analysis assumes that they did.',
    },
    invite: {
        title: 'Invite code',
        create: 'Create invite code',
        existing: 'Already in your fleet',
        notJoined: 'Has not joined yet',
        joined: '{{name}} has joined, and needs no code.',
        none: 'This driver has no valid code. With one, they can join to read their own card and see their hours.',
        validUntil: 'Works once, until {{date}}',
        how: 'The driver creates an account and joins with this code. Their files count even if they never do.',
        share: 'Share invitation',
        copy: 'Copy invitation',
        message:
            '{{company}} invites you to Tachomira.\n\nCreate an account at {{url}} and join with this invite code: {{code}}\n\nThe code works once, until {{date}}.',
        replace: 'Replace code',
        replaceTitle: 'Replace this code?',
        replaceText:
            '{{code}} stops working at once. The new code lasts 14 days.',
    },
    card: {
        title: 'Driver card',
        duty: 'A card must be downloaded at least every 28 days. Read it with a card reader, or upload its file. A driver who has joined can do either on their own phone.',
        validUntil: 'Valid until',
        renew: 'The driver must apply for a new card at least 15 working days before this one expires. Download the old card one last time.',
        expired:
            'Nobody may drive with an expired card. Read or upload the new card, and this warning disappears.',
    },
    timeLeft: {
        title: 'Time left',
        about: 'Driving and rest',
        summary: '{{duration}} of driving, as of {{time}}',
        resting: 'Resting at {{time}}, free to drive from {{resume}}',
        note: 'These figures hold at the last record. What happened since is not counted.',
    },
    retire: {
        action: 'Mark as left',
        title: 'Mark {{name}} as left?',
        goes: 'Their place in the list, their deadlines and reminders, their invite code and their access as a driver.',
        stays: 'Their files, activities and infractions, since the law requires 12 months of records. You can bring them back at any time.',
        done: '{{name}} is marked as left',
    },
    retired: {
        count_one: '{{count}} driver who left',
        count_other: '{{count}} drivers who left',
        since: 'Left {{date}}',
    },
    restore: {
        action: 'Bring back',
        text: 'The files are kept, and no deadlines run.',
        done: '{{name}} is back in the fleet',
    },
};
