export default {
    title: 'Belehrung über Verstöße',
    short: 'Belehrung',
    list: 'Belehrungen',
    card: 'Karte {{cardNumber}}',
    issued: 'Erstellt am {{date}} von {{name}}',
    unverified:
        'Einige dieser Tage stammen aus einer nicht verifizierten Datei.',
    declaration:
        'Ich habe diese Belehrung gelesen und wurde an die Vorschriften zu Lenkzeiten, Fahrtunterbrechungen und Ruhezeiten erinnert. Die Bestätigung bedeutet nicht, dass ich dem Inhalt zustimme.',
    comment: 'Fahrerkommentar',
    acknowledgedBy: 'In der App bestätigt von {{name}} am {{time}}',
    signedBy: 'Unterschrift auf Papier vermerkt von {{name}} am {{time}}',
    status: {
        waiting: 'Offen',
        acknowledged: 'Bestätigt',
        signed: 'Unterschrieben',
    },
    waiting: 'Noch nicht bestätigt',
    notice_one: 'Eine Belehrung zu lesen',
    notice_other: '{{count}} Belehrungen zu lesen',
    own: 'Meine Belehrungen',
    empty: {
        message:
            'Belehrungen erscheinen hier, sobald die Fuhrparkleitung sie erstellt hat.',
        all: 'Keine Belehrungen',
        waiting: 'Keine Belehrung ist offen',
        answered: 'Noch keine Belehrung bestätigt',
    },
    acknowledge: {
        action: 'Bestätigen',
        title: 'Kenntnisnahme bestätigen',
        comment: 'Ihr Kommentar (optional)',
        hint: 'Er bleibt auf der Belehrung und lässt sich später nicht ändern.',
        submit: 'Ich habe sie gelesen',
    },
    language: 'Sprache dieser Belehrung',
    download: 'PDF herunterladen',
    paper: {
        action: 'Auf Papier unterschrieben',
        title: 'Liegt die Unterschrift vor?',
        message:
            'Bewahren Sie den unterschriebenen Ausdruck für Betriebskontrollen auf. Der Vermerk lässt sich nicht rückgängig machen.',
        confirm: 'Ja, vermerken',
    },
    withdraw: {
        action: 'Zurückziehen',
        title: 'Belehrung zurückziehen?',
        message:
            'Die betroffene Person sieht sie dann nicht mehr. Die Verstöße bleiben, und Sie können eine neue erstellen.',
    },
    issue: {
        text: 'Der Nachweis, dass Verstöße mit den Fahrern besprochen wurden. Diese bestätigen in der App oder unterschreiben einen Ausdruck.',
        unstated_one: '{{count}} Verstoß noch ohne Belehrung',
        unstated_other: '{{count}} Verstöße noch ohne Belehrung',
        allStated: 'Kein Verstoß ohne Belehrung',
        action_one: '{{count}} Belehrung erstellen',
        action_other: '{{count}} Belehrungen erstellen',
        single: 'Belehrung erstellen',
        progress: 'Belehrungen werden erstellt',
        done_one: '{{count}} Belehrung erstellt',
        done_other: '{{count}} Belehrungen erstellt',
        answered: '{{answered}} von {{issued}} bestätigt',
        confirm: 'Erstellen',
        message:
            'Wer einen Verstoß ohne Belehrung hat, erhält eine für diese Tage ({{dates}}). Fahrer mit der App sehen sie sofort.',
    },
    pdf: {
        acknowledgement: 'Kenntnisnahme',
        driverSignature: 'Datum und Unterschrift Fahrer/in',
        companySignature: 'Datum und Unterschrift Unternehmen',
        page: 'Seite {{page}} von {{pages}}',
    },
    search: 'Name des Fahrers',
    filters: {
        all: 'Alle',
        waiting: 'Offen',
        answered: 'Bestätigt',
    },
};
