const INSERT_DRIVER_CARD =
    'Nur Fahrerkarten können gelesen werden. Stecken Sie eine ein und versuchen Sie es erneut.';

export default {
    eyebrow: 'Fahrerkarte',
    title: 'Karte auslesen',
    start: 'Starten',
    allowUsb: 'USB-Zugriff erlauben',
    uploadInstead: 'Datei hochladen',
    offline: 'Offline. Die Datei wird gesendet, sobald Sie wieder online sind.',
    recipients: 'Ihre eigene Karte wird gesendet an: {{names}}',
    unsupported:
        'Karten lesen Sie mit einem USB-Kartenleser in der Tachomira-App für Android und iPhone aus. Hier können Sie eine Datei aus einem anderen Auslesegerät hochladen.',
    intro: {
        title: 'In drei Schritten zu Ihren Zeiten',
        next: 'Bereit für die nächste Karte',
        ready: 'Bereit zum Auslesen',
        text: 'Nehmen Sie die Karte erst nach Ende des Arbeitstags aus dem Fahrtenschreiber. Das Auslesen geht auch ohne Empfang.',
    },
    steps: {
        open: 'Schritt {{number}}',
        done: 'Schritt {{number}}, erledigt',
        connect: 'Kartenleser anschließen',
        connectHint: 'USB-Kartenleser mit dem Telefon verbinden',
        permissionHint: 'Das Telefon fragt beim Start nach der Berechtigung',
        connected: 'Kartenleser angeschlossen',
        insert: 'Karte einstecken',
        insertHint: 'Chip voran, bis zum Anschlag',
        inserted: 'Karte eingesteckt',
        startHint: 'Der Bildschirm bleibt beim Auslesen an',
    },
    generations: {
        1: 'Karte der ersten Generation',
        '2v1': 'Intelligente Karte, Version 1',
        '2v2': 'Intelligente Karte, Version 2',
    },
    progress: {
        starting: 'Karte wird aktiviert',
        saving: 'Datei wird gespeichert',
        leaveCard: 'Karte im Kartenleser lassen',
        block: 'Block {{index}} von {{total}} · Karte im Kartenleser lassen',
    },
    blocks: {
        details: 'Kartendaten werden gelesen',
        events: 'Ereignisse werden gelesen',
        faults: 'Störungen werden gelesen',
        activity: 'Tätigkeiten werden gelesen',
        vehicleUses: 'Benutzte Fahrzeuge werden gelesen',
        places: 'Orte werden gelesen',
        positions: 'Positionen werden gelesen',
        borderCrossings: 'Grenzübertritte werden gelesen',
        loadOperations: 'Ladevorgänge werden gelesen',
    },
    done: {
        title: 'Karte ausgelesen',
        openAnalysis: 'Zur Analyse',
        added: 'Karte ausgelesen und hochgeladen',
        waiting: 'Karte ausgelesen und auf diesem Gerät gespeichert',
        duplicate: 'Bereits hochgeladen',
        dateMoved:
            'Bereits hochgeladen. Das Download-Datum wurde auf heute gesetzt.',
    },
    soFar: {
        title: 'Bisher ausgelesen',
        sent: 'Gesendet',
        waiting: 'Wartet',
        refused: 'Abgelehnt',
    },
    warnings: {
        not_marked:
            'Die Datei ist gespeichert und zählt als Download. Nur das Download-Datum konnte nicht auf die Karte geschrieben werden.',
        corrupt_data:
            'Die Datei ist gespeichert, aber die Karte meldet teilweise beschädigte Daten. Kommt das wieder vor, beantragen Sie eine Ersatzkarte.',
    },
    failed: 'Die Karte wurde nicht ausgelesen',
    errors: {
        NoReader: {
            title: 'Kein Kartenleser erkannt',
            advice: 'Stecken Sie den Kartenleser fest am Telefon ein. Bei manchen Telefonen muss OTG in den Einstellungen eingeschaltet sein.',
        },
        PermissionDenied: {
            title: 'USB-Zugriff verweigert',
            advice: 'Tachomira braucht Ihre Erlaubnis, um den Kartenleser zu nutzen. Stimmen Sie zu, wenn das Telefon fragt.',
        },
        CardRemoved: {
            title: 'Karte entnommen',
            advice: 'Nichts wurde gespeichert, die Karte ist unverändert. Stecken Sie sie wieder ein und lassen Sie sie bis zum Ende stecken.',
        },
        Unreadable: {
            title: 'Karte nicht lesbar',
            advice: 'Wischen Sie den Chip mit einem trockenen Tuch ab und prüfen Sie, ob die Karte richtig herum steckt. Hilft das nicht, versuchen Sie einen anderen Kartenleser.',
        },
        no_card: {
            title: 'Keine Karte im Kartenleser',
            advice: 'Schieben Sie die Karte mit dem Chip voran ganz hinein.',
        },
        unsupported_reader: {
            title: 'Dieser Kartenleser wird nicht unterstützt',
            advice: 'Verwenden Sie einen üblichen USB-Chipkartenleser mit der Angabe CCID oder PC/SC.',
        },
        not_a_tachograph_card: {
            title: 'Das ist keine Fahrtenschreiberkarte',
            advice: INSERT_DRIVER_CARD,
        },
        workshop_card: {
            title: 'Das ist eine Werkstattkarte',
            advice: INSERT_DRIVER_CARD,
        },
        control_card: {
            title: 'Das ist eine Kontrollkarte',
            advice: INSERT_DRIVER_CARD,
        },
        company_card: {
            title: 'Das ist eine Unternehmenskarte',
            advice: INSERT_DRIVER_CARD,
        },
        card_mismatch: {
            title: 'Nicht erlaubt',
            advice: 'Ihr Unternehmen hat für Sie eine andere Karte hinterlegt. Wenn diese Ihnen gehört, lassen Sie Ihre Kartennummer von der Fuhrparkleitung korrigieren.',
        },
    },
    queue: {
        title_one: '{{count}} Datei noch nicht gesendet',
        title_other: '{{count}} Dateien noch nicht gesendet',
        sending_one: '{{count}} Datei wird gesendet …',
        sending_other: '{{count}} Dateien werden gesendet …',
        offline_one:
            '{{count}} Datei wartet und wird gesendet, sobald Sie wieder online sind.',
        offline_other:
            '{{count}} Dateien warten und werden gesendet, sobald Sie wieder online sind.',
        retrying_one:
            '{{count}} Datei wartet und wird gesendet, sobald der Server antwortet.',
        retrying_other:
            '{{count}} Dateien warten und werden gesendet, sobald der Server antwortet.',
        refused_one: '{{count}} Datei wurde abgelehnt.',
        refused_other: '{{count}} Dateien wurden abgelehnt.',
        note: 'Gesendet wird automatisch, sobald die App geöffnet und der Server erreichbar ist.',
        since: 'Wartet seit {{time}}',
        forCompany: 'Für {{name}}',
        sendNow: 'Jetzt senden',
        resend: 'Erneut senden: {{name}}',
        discard: 'Verwerfen',
        discardFile: 'Verwerfen: {{name}}',
        discardAll: 'Alle verwerfen',
        discardRefused: 'Abgelehnte verwerfen',
        discardTitle_one: '{{count}} Datei verwerfen?',
        discardTitle_other: '{{count}} Dateien verwerfen?',
        discardWarning_one:
            'Ihr Unternehmen hat diese Datei nicht erhalten und bekommt sie dann auch nicht.',
        discardWarning_other:
            'Ihr Unternehmen hat diese Dateien nicht erhalten und bekommt sie dann auch nicht.',
    },
};
