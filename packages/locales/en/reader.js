const INSERT_DRIVER_CARD =
    'Only driver cards can be read. Insert one and try again.';

export default {
    eyebrow: 'Driver card',
    title: 'Read card',
    start: 'Start',
    allowUsb: 'Allow USB access',
    uploadInstead: 'Upload file',
    offline: 'Offline. The file is sent when you reconnect.',
    recipients: 'Your own card is sent to: {{names}}',
    unsupported:
        'Cards are read in the Tachomira app for Android and iPhone, through a USB reader. Here you can upload a file from another download tool.',
    intro: {
        title: 'Three steps to your hours',
        next: 'Ready for the next card',
        ready: 'Ready to read',
        text: 'Take the card out of the tachograph only after your working day. Reading works without a signal.',
    },
    steps: {
        open: 'Step {{number}}',
        done: 'Step {{number}}, done',
        connect: 'Connect the reader',
        connectHint: 'Plug a USB card reader into the phone',
        permissionHint: 'The phone asks for permission when you start',
        connected: 'Reader connected',
        insert: 'Insert the card',
        insertHint: 'Chip first, all the way in',
        inserted: 'Card inserted',
        startHint: 'The screen stays on while reading',
    },
    generations: {
        1: 'First-generation card',
        '2v1': 'Smart card, version 1',
        '2v2': 'Smart card, version 2',
    },
    progress: {
        starting: 'Waking the card',
        saving: 'Saving the file',
        leaveCard: 'Leave the card in the reader',
        block: 'Block {{index}} of {{total}} · leave the card in the reader',
    },
    blocks: {
        details: 'Reading the card’s details',
        events: 'Reading events',
        faults: 'Reading faults',
        activity: 'Reading activities',
        vehicleUses: 'Reading vehicles used',
        places: 'Reading places',
        positions: 'Reading positions',
        borderCrossings: 'Reading border crossings',
        loadOperations: 'Reading loads',
    },
    done: {
        title: 'Card read',
        openAnalysis: 'Open analysis',
        added: 'Card read and uploaded',
        waiting: 'Card read and saved on this device',
        duplicate: 'Already uploaded',
        dateMoved: 'Already uploaded. The download date has moved to today.',
    },
    soFar: {
        title: 'Read so far',
        sent: 'Sent',
        waiting: 'Queued',
        refused: 'Refused',
    },
    warnings: {
        not_marked:
            'The file is saved and counts as a download. Only the date of this download could not be written to the card.',
        corrupt_data:
            'The file is saved, but the card reports that some of its data is damaged. If it does so again, ask for a replacement card.',
    },
    failed: 'The card was not downloaded',
    errors: {
        NoReader: {
            title: 'No reader detected',
            advice: 'Plug the reader firmly into the phone. Some phones need OTG switched on in their settings.',
        },
        PermissionDenied: {
            title: 'USB permission denied',
            advice: 'Tachomira needs your permission to use the reader. Allow it when the phone asks.',
        },
        CardRemoved: {
            title: 'Card removed',
            advice: 'Nothing was saved, and the card is unchanged. Put it back and leave it in until the read ends.',
        },
        Unreadable: {
            title: 'Card unreadable',
            advice: 'Wipe the chip with a dry cloth and check that it faces the right way. If that does not help, try another reader.',
        },
        no_card: {
            title: 'No card in the reader',
            advice: 'Push the card in all the way, chip first.',
        },
        unsupported_reader: {
            title: 'This reader is not supported',
            advice: 'Use a standard USB smart-card reader, sold as CCID or PC/SC.',
        },
        not_a_tachograph_card: {
            title: 'This is not a tachograph card',
            advice: INSERT_DRIVER_CARD,
        },
        workshop_card: {
            title: 'This is a workshop card',
            advice: INSERT_DRIVER_CARD,
        },
        control_card: {
            title: 'This is a control card',
            advice: INSERT_DRIVER_CARD,
        },
        company_card: {
            title: 'This is a company card',
            advice: INSERT_DRIVER_CARD,
        },
        card_mismatch: {
            title: 'Not allowed',
            advice: 'This is not the card that your company has for you. If it is yours, ask your manager to correct your card number.',
        },
    },
    queue: {
        title_one: '{{count}} file not sent yet',
        title_other: '{{count}} files not sent yet',
        sending_one: 'Sending {{count}} file…',
        sending_other: 'Sending {{count}} files…',
        offline_one: '{{count}} file is queued. It is sent when you reconnect.',
        offline_other:
            '{{count}} files are queued. They are sent when you reconnect.',
        retrying_one:
            '{{count}} file is queued. It is sent as soon as the server answers.',
        retrying_other:
            '{{count}} files are queued. They are sent as soon as the server answers.',
        refused_one: '{{count}} file was refused.',
        refused_other: '{{count}} files were refused.',
        note: 'Sending carries on by itself whenever the app is open and can reach the server.',
        since: 'Queued since {{time}}',
        forCompany: 'For {{name}}',
        sendNow: 'Send now',
        resend: 'Send again: {{name}}',
        discard: 'Discard',
        discardFile: 'Discard: {{name}}',
        discardAll: 'Discard all',
        discardRefused: 'Discard refused files',
        discardTitle_one: 'Discard {{count}} file?',
        discardTitle_other: 'Discard {{count}} files?',
        discardWarning_one:
            'Your company has not received this file, and will not get it.',
        discardWarning_other:
            'Your company has not received these files, and will not get them.',
    },
};
