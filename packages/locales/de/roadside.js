export default {
    title: 'Straßenkontrolle',
    cardRead: 'Download: {{time}}',
    cardReadToday: 'Download heute, {{time}}',
    language: 'Sprache für die Kontrolle',
    recent: 'Heute und die vorherigen 28\u00a0Tage',
    earlier: 'Die 28 Tage davor',
    officerMayCheck: 'Bei einer Kontrolle können 56 Tage geprüft werden.',
    verdict: {
        pass: 'Keine Verstöße',
        cannot_tell: 'Unklar',
        infractions_one: '{{count}} Verstoß',
        infractions_other: '{{count}} Verstöße',
    },
    holdsUntil: 'Stand: {{time}}',
    causes: {
        stale: {
            title: 'Keine Aufzeichnung seit {{time}}',
            advice: 'Lesen Sie die Karte aus, um die Aufzeichnung zu aktualisieren. Bis zum Ende des Arbeitstags muss sie im Gerät bleiben.',
        },
        unverified: {
            title: 'Daten aus einer nicht verifizierten Datei',
            advice: 'Die Signaturen sind ungültig oder nicht prüfbar. Lesen Sie die Karte erneut aus.',
        },
        missing_days: {
            title_one: '{{count}} Tag ohne Aufzeichnung',
            title_other: '{{count}} Tage ohne Aufzeichnung',
            advice: 'Halten Sie für Tage, die auf der Karte fehlen, Ausdrucke, Schaublätter oder eine Bescheinigung bereit.',
        },
        unconfirmed: {
            title: 'Eine Lücke kann einen Verstoß verbergen',
            advice: 'Halten Sie einen Ausdruck oder eine Bescheinigung als Nachweis für diese Zeit bereit.',
        },
    },
    days: {
        ok: 'Kein Verstoß',
        infraction: 'Verstoß',
        gap: 'Lücke',
        no_record: 'Keine Daten',
    },
    moreGaps_one: '{{count}} weitere Lücke anzeigen',
    moreGaps_other: '{{count}} weitere Lücken anzeigen',
    cardNumber: 'Karte {{number}}',
    zone: 'Zeitangaben: {{zone}}',
    labelled: '{{label}}: {{value}}',
    share: 'Übersicht teilen',
    shareFailed:
        'Die Übersicht konnte nicht geteilt werden. Versuchen Sie es erneut.',
    summary: {
        made: 'Geprüft am {{time}}',
        recordedUntil: 'Aufgezeichnet bis {{time}}',
        source: 'Von Tachomira anhand ausgelesener Daten des Fahrtenschreibers erstellt. Rechtlich maßgeblich sind Fahrerkarte und Fahrtenschreiber.',
    },
};
