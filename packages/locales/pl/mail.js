export default {
    reset: {
        subject: 'Tachomira: kod do zresetowania hasła',
        intro: 'Aby ustawić nowe hasło, wpisz ten kod:',
        validity:
            'Kod jest jednorazowy i ważny przez {{minutes}} min. Jeśli to nie Twoja prośba, zignoruj tę wiadomość. Nic się nie zmieni.',
    },
    digest: {
        subject_one: 'Tachograf: jeden termin wymaga uwagi',
        subject_few: 'Tachograf: {{count}} terminy wymagają uwagi',
        subject_many: 'Tachograf: {{count}} terminów wymaga uwagi',
        subject_other: 'Tachograf: {{count}} terminu wymaga uwagi',
        greeting: 'Dzień dobry! Oto terminy dla konta „{{name}}”.',
        line: '- {{name}}: {{text}}',
        open: 'Otwórz aplikację Tachomira: {{url}}',
        footer: 'Te przypomnienia wyłączysz w Ustawieniach, w sekcji „Powiadomienia”.',
    },
};
