export default {
    reset: {
        subject: 'Tachomira: Ihr Code für ein neues Passwort',
        intro: 'Geben Sie diesen Code ein, um ein neues Passwort zu wählen:',
        validity:
            'Er ist {{minutes}} Minuten gültig und nur einmal verwendbar. Falls Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail. Es ändert sich dann nichts.',
    },
    digest: {
        subject_one: 'Erinnerung an eine Fahrtenschreiber-Frist',
        subject_other: 'Erinnerung an {{count}} Fahrtenschreiber-Fristen',
        greeting: 'Guten Tag, {{name}}!',
        line: '- {{name}}: {{text}}',
        open: 'Tachomira öffnen: {{url}}',
        footer: 'Sie können diese Erinnerungen in den Einstellungen unter „Mitteilungen“ ausschalten.',
    },
};
