export default {
    groups: { account: 'Account', company: 'Company' },
    version: 'Tachomira {{version}}',
    offline: 'Offline. You can change settings once you reconnect.',
    roles: { manager: 'Manager', driver: 'Driver', both: 'Manager and driver' },
    profile: {
        title: 'Profile',
        changeName: 'Change name',
        changePassword: 'Change password',
        passwordNote: 'Signs you out on your other devices',
        currentPassword: 'Current password',
        passwordChanged: 'Password changed',
    },
    notifications: {
        title: 'Notifications',
        summary: 'Reminders and alerts',
        channel: 'Reminders and alerts',
        deadlines: 'Deadline reminders',
        email: 'By e-mail',
        emailNote: 'One message a day at most, in the morning',
        device: 'As a notification',
        deviceNote: 'Arrives even with no signal',
        browserNote: 'In a browser, only while Tachomira is open',
        schedule:
            'Reminders come 7 days before, 1 day before and on the day, then each Monday while overdue.',
        remindOf: 'Remind me of',
        kinds: {
            card_download: 'Driver card download',
            vu_download: 'Vehicle download',
            calibration: 'Tachograph calibration',
        },
        intervals: {
            card_download: 'Due every 28 days',
            vu_download: 'Due every 3 months',
            calibration: 'Due every 2 years',
        },
        onTheRoad: 'On the road',
        breaks: 'Break and rest alerts',
        breaksNote: '30 and 5 minutes ahead, while you keep counting on Home',
        notAllowedYet: 'This device does not show notifications yet.',
        allow: 'Allow',
        blocked: 'Notifications are turned off for Tachomira on this phone.',
        openSettings: 'Open phone settings',
        blockedInBrowser:
            'This browser does not show notifications for Tachomira. You can allow them in its site settings.',
        needsHttps:
            'A browser shows notifications only for an address that starts with https. Whoever runs the server can set that up.',
    },
    reminder: {
        more_one: '{{count}} more deadline needs attention.',
        more_other: '{{count}} more deadlines need attention.',
    },
    language: {
        title: 'Language',
        note: 'E-mails and notifications use this language too.',
    },
    companies: {
        title: 'Your companies',
        summary: 'Switch, join or create',
        note: 'Companies share nothing. Your own card is sent to each company that you drive for.',
    },
    company: {
        title: 'Company details',
        name: 'Company name',
        rename: 'Rename the company',
        country: 'Country',
        timeZone: 'Time zone',
        zoneNote: 'Days in Analysis and due dates follow this time zone.',
        yourRole: 'Your role',
    },
    alsoDrive: {
        title: 'I also drive',
        summary: 'See your own driving time on Home',
        message:
            'You appear in Fleet with a card deadline of your own, and Home shows your time left.',
        which: 'Are you one of these drivers?',
        newDriver: 'No, add me as a new driver',
        confirm: 'Add me as a driver',
    },
    leave: {
        title: 'Leave company',
        question: 'Leave {{company}}?',
        message:
            'You lose access to it, and need a new invite code to come back. Your files stay with the company.',
    },
    deleteCompany: {
        title: 'Delete company',
        question: 'Delete {{company}}?',
        message:
            'All its drivers, vehicles, files and infractions are erased, and every member loses access.',
        duty: 'The law requires you to keep tachograph files for at least 12 months. Export them first.',
        understood: 'I understand that this cannot be undone',
        done: '{{company}} has been deleted',
        export: 'Export files',
    },
    members: {
        title: 'Members',
        summary: 'Who has access, and their roles',
        note: 'Members are the people with an account. Drivers who do not use the app are in Fleet.',
        you: '{{name}} (you)',
        role: 'Role',
        rights: {
            manager: 'Sees and changes everything in the company',
            driver: 'Sees only their own card and infractions',
        },
        codesReplaced:
            'When a manager is removed or made a driver, all unused invite codes stop working. Invited drivers get new codes for you to share.',
        remove: 'Remove from company',
        removeQuestion: 'Remove {{name}}?',
        removeMessage:
            'They lose access to the company. Their files and infractions stay.',
        removeConfirm: 'Remove',
    },
    invites: {
        title: 'Invite codes',
        summary: 'For drivers and other managers',
        note: 'A code works once, and for 14 days.',
        managersNote:
            'Whoever joins with a manager’s code can see and change everything in the company.',
        inviteManager: 'Invite a manager',
        validUntil: 'Valid until {{date}}',
        withdraw: 'Withdraw code',
        withdrawQuestion: 'Withdraw {{code}}?',
        withdrawMessage: 'Nobody will be able to join with this code.',
        driversNote:
            'Drivers show here until they join, each with a code of their own. Add new ones in Fleet.',
        openFleet: 'Open Fleet',
        noCode: 'No valid code',
    },
    rules: {
        title: 'Rules',
        summary: 'Severity and working time',
        note: 'A change applies to past days too. Infractions are worked out again in the background, and keep their reviews.',
        workingTime: 'Working time',
        checkWorkingTime: 'Check working time',
        workingTimeNote:
            'Breaks from work, weekly hours and night work, under Directive 2002/15',
        night: { start: 'Night starts', end: 'Night ends' },
        severity: 'Severity',
        presets: {
            bands: {
                title: 'Company bands',
                summary: 'By how far a limit was missed, as set below',
            },
            eu: {
                title: 'EU table',
                summary:
                    'The categories that enforcers use. Rules outside the table keep their bands',
            },
        },
        bands: 'Severity bands',
        band: 'Minor up to {{minor}} · serious up to {{serious}}',
        bandHelp:
            'By how many minutes the limit may be missed in each grade. Anything beyond is very serious.',
        upTo: {
            minor: 'Minor up to (minutes)',
            serious: 'Serious up to (minutes)',
        },
        useDefault: 'Use the standard bands',
    },
    signOut: {
        title: 'Sign out',
        question: 'Sign out?',
        message: 'Saved data and reminders are removed from this device.',
        unsent_one:
            'It stays on this device, and is sent when you sign in here again.',
        unsent_other:
            'They stay on this device, and are sent when you sign in here again.',
    },
    deleteAccount: {
        title: 'Delete account',
        message:
            'This removes your account and your place in every company. Tachograph files and infractions stay with the company until a manager deletes them.',
        lastManager: 'You are its only manager. What should become of it?',
        handOver: {
            title: 'Hand it to a member',
            summary: 'They become its manager, and everything stays',
            outcome: '{{name}} becomes the manager of {{company}}.',
        },
        erase: {
            title: 'Delete it with all its data',
            summary: 'Export the files first: they must be kept for 12 months',
            outcome:
                '{{company}} is erased, with all its drivers, vehicles and files.',
        },
        leave: {
            title: 'Leave it without a manager',
            summary: 'Its data stays, but nobody can manage or delete it',
            outcome:
                '{{company}} is left without a manager, and takes no more files from remote sources.',
        },
        chooseHeir: 'Who takes over?',
        noHeir: 'There is no other member to choose. Invite someone first, under Invite codes.',
        submit: 'Delete my account',
        question: 'Delete your account?',
        warning: 'You are signed out everywhere. This cannot be undone.',
        done: 'Your account has been deleted',
    },
    people: {
        manager: 'Managers',
        driver: 'Drivers',
    },
};
