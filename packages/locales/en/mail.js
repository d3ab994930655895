export default {
    reset: {
        subject: 'Your Tachomira reset code',
        intro: 'To choose a new password, enter this code:',
        validity:
            'It works once, within {{minutes}} minutes. If you did not ask for it, ignore this e-mail and nothing will change.',
    },
    digest: {
        subject_one: 'A tachograph deadline needs attention',
        subject_other: '{{count}} tachograph deadlines need attention',
        greeting: 'Hello {{name}},',
        line: '- {{name}}: {{text}}',
        open: 'Open Tachomira: {{url}}',
        footer: 'You can turn these reminders off in Settings, under Notifications.',
    },
};
