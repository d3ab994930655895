export default {
    reset: {
        subject: 'Ihr Tachomira-Code zum Zurücksetzen',
        intro: 'Geben Sie diesen Code ein, um ein neues Passwort zu wählen:',
        validity:
            'Er gilt einmalig und {{minutes}} Minuten lang. Falls Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail. Es ändert sich dann nichts.',
    },
    digest: {
        subject_one: 'Eine Fahrtenschreiber-Frist ist zu beachten',
        subject_other: '{{count}} Fahrtenschreiber-Fristen sind zu beachten',
        greeting: 'Guten Tag, {{name}}!',
        line: '- {{name}}: {{text}}',
        open: 'Tachomira öffnen: {{url}}',
        footer: 'Sie können diese Erinnerungen in den Einstellungen unter „Mitteilungen“ ausschalten.',
    },
};
