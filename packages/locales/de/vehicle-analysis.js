export default {
    title: 'Fahrzeuganalyse',
    toExplain: 'Zu klären',
    km: '{{km}}\u00a0km',
    distance: 'Strecke',
    withoutCard: 'Ohne Karte',
    withoutCardFor: '{{duration}} ohne Karte',
    drivers: {
        title: 'Wer gefahren ist',
        tab: 'Fahrer',
        none: 'An diesen Tagen steckte keine Karte',
        stranger: 'Nicht in der Flotte',
        workshop: 'Werkstattkarte',
        unnamed: 'Karte ohne Namen',
        coDriver: 'Steckplatz des Beifahrers',
    },
    kinds: {
        driving: {
            group: 'Fahrten ohne Karte',
            text: 'Das Fahrzeug wurde ohne Karte im Fahrersteckplatz gefahren, daher ist diese Zeit bei niemandem aufgezeichnet. Bei einer Kontrolle wird gefragt, wer gefahren ist und warum.',
        },
        card: {
            group: 'Karten außerhalb der Flotte',
            text: 'Diese Karte wurde im Fahrzeug benutzt, gehört aber keinem Ihrer Fahrer. Legen Sie die Person an, damit ihre Zeiten geprüft werden, oder notieren Sie, warum sie nicht zur Flotte gehört.',
        },
        distance: {
            group: 'Kilometer ohne Kartennachweis',
            title: '{{distance}} ohne aufgezeichnete Lenkzeit',
            text: 'Der Kilometerstand stieg, obwohl keine Karte steckte und keine Lenkzeit aufgezeichnet wurde. Ursache können viele Bewegungen unter einer Minute sein oder eine Werkstatt, die den Kilometerstand einstellt. Auch Manipulation ist möglich.',
        },
        missing_days: {
            title: '{{distance}} an Tagen ohne Datei',
            text: 'Der Kilometerstand stieg an Tagen, die in keiner Datei dieses Fahrzeugs stehen. Lesen Sie diese Tage aus dem Fahrtenschreiber aus, um zu sehen, wer gefahren ist.',
        },
    },
    outOfScope:
        'Der Fahrtenschreiber stand auf „OUT“, also auf Fahrten, für die die Regeln nicht gelten, etwa auf Privatgelände. Dafür ist keine Karte nötig, aber bei einer Kontrolle kann danach gefragt werden.',
    yardMoves_one: '{{count}} kurze Rangierfahrt',
    yardMoves_other: '{{count}} kurze Rangierfahrten',
    cardBefore: 'Karte davor',
    cardAfter: 'Karte danach',
    noReason: 'Grund fehlt',
    addDriver: 'Anlegen',
    addDriverNamed: 'Als Fahrer anlegen: {{name}}',
    added: '{{name}} gehört jetzt zur Flotte',
    note: {
        add: 'Grund notieren',
        another: 'Weitere Notiz',
        reason: 'Grund',
        hint: 'Wer gefahren ist und welche Belege es gibt.',
        deleteMessage:
            'Die Aufzeichnung des Fahrtenschreibers bleibt erhalten.',
    },
    reasons: {
        yard: 'Hof oder Privatgelände',
        workshop: 'Werkstatt oder Probefahrt',
        out_of_scope: 'Ausgenommene Fahrt',
        card_problem: 'Karte verloren oder defekt',
        card_forgotten: 'Karte nicht gesteckt',
        outside_driver: 'Externer Fahrer',
        hired_out: 'Fahrzeug vermietet',
        other: 'Sonstiges',
    },
    empty: {
        noData: 'Noch keine Fahrzeugdaten',
        noDataMessage:
            'Laden Sie eine Datei aus dem Fahrtenschreiber dieses Fahrzeugs hoch, um zu sehen, wer wie weit gefahren ist.',
        questions: 'Nichts zu klären',
        questionsMessage:
            'Alle an diesen Tagen aufgezeichneten Fahrten erfolgten mit Karte, und alle Fahrer gehören zur Flotte.',
    },
};
