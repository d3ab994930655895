export default {
    driver: 'Fahrer',
    add: 'Fahrer einladen',
    edit: 'Fahrer bearbeiten',
    saved: 'Änderungen gespeichert',
    search: 'Name oder Kartennummer',
    actionsFor: 'Aktionen: {{name}}',
    uploadFiles: 'Hochladen',
    downloaded: 'Ausgelesen am {{date}}',
    lastDownload: 'Letzter Download',
    recordedUntil: 'Aufgezeichnet bis {{time}}',
    openInfractions_one: '{{count}} offener Verstoß',
    openInfractions_other: '{{count}} offene Verstöße',
    olderInfractions:
        'Offene Verstöße reichen bis zum {{date}} zurück, also vor die angezeigten Tage.',
    whatGoes: 'Was entfällt',
    whatStays: 'Was bleibt',
    showAll: 'Alle anzeigen',
    filters: {
        all: 'Alle',
        overdue: 'Überfällig',
        due_soon: 'Bald fällig',
        infractions: 'Verstöße',
        missing_days: 'Tage fehlen',
        expiring: 'Zu erneuernde Karten',
        left: 'Ausgeschiedene Fahrer',
        deleted: 'Gelöschte Fahrzeuge',
    },
    none: {
        overdue: 'Nichts ist überfällig',
        due_soon: 'In den nächsten 7 Tagen ist nichts fällig',
        infractions: 'Keine offenen Verstöße',
        missing_days: 'Es fehlen keine Tage',
        expiring: 'Keine Karte läuft bald ab',
        left: 'Niemand ist ausgeschieden',
        deleted: 'Keine gelöschten Fahrzeuge',
    },
    due: {
        card_download: {
            on: 'Karten-Download fällig am {{date}}',
            missing: 'Karte nie ausgelesen',
        },
        card_expiry: {
            on: 'Karte gültig bis {{date}}',
            past: 'Karte am {{date}} abgelaufen',
        },
        vu_download: {
            on: 'Download fällig am {{date}}',
            missing: 'Nie ausgelesen',
        },
        calibration: {
            on: 'Kalibrierung fällig am {{date}}',
            missing: 'Kein Kalibrierdatum',
        },
        day90: 'Tag 90: {{date}}',
    },
    empty: {
        title: 'Noch keine Fahrer',
        text: 'Laden Sie Fahrer ein oder laden Sie vorhandene Kartendateien hoch. Namen und Kartennummern werden aus den Dateien übernommen.',
    },
    noMatch: {
        title: 'Kein Fahrer gefunden',
        text: 'Versuchen Sie es mit einem Teil des Namens oder der Kartennummer oder mit einem anderen Filter.',
    },
    form: {
        name: 'Vor- und Nachname',
        cardNumber: 'Kartennummer',
        cardHint:
            'Optional. Sie steht in Feld 5b der Karte und ordnet Dateien dieser Person zu.',
        international: 'Internationaler Güterverkehr',
        internationalHint:
            'Erlaubt zwei reduzierte wöchentliche Ruhezeiten in Folge. Sie dürfen weder im Land des Unternehmens noch im Wohnsitzland des Fahrers beginnen. Davon geht die Analyse aus.',
    },
    invite: {
        title: 'Einladungscode',
        create: 'Einladungscode erstellen',
        existing: 'Schon in Ihrer Flotte',
        notJoined: 'Noch nicht beigetreten',
        joined: '{{name}} ist beigetreten und braucht keinen Code.',
        none: 'Diese Person hat keinen gültigen Code. Mit einem Code kann sie beitreten, ihre Karte selbst auslesen und ihre Zeiten sehen.',
        validUntil: 'Einmal verwendbar, bis {{date}}',
        how: 'Die Person erstellt ein Konto und tritt mit diesem Code bei. Die Dateien zählen auch ohne Beitritt.',
        share: 'Einladung teilen',
        copy: 'Einladung kopieren',
        message:
            '{{company}} lädt Sie zu Tachomira ein.\n\nErstellen Sie unter {{url}} ein Konto und treten Sie mit diesem Einladungscode bei: {{code}}\n\nDer Code gilt bis zum {{date}} und ist nur einmal verwendbar.',
        replace: 'Code ersetzen',
        replaceTitle: 'Diesen Code ersetzen?',
        replaceText:
            '{{code}} wird sofort ungültig. Der neue Code gilt 14 Tage.',
    },
    card: {
        title: 'Fahrerkarte',
        duty: 'Eine Karte muss mindestens alle 28 Tage ausgelesen werden. Nutzen Sie einen Kartenleser oder laden Sie die Datei hoch. Beigetretene Fahrer können beides am eigenen Telefon tun.',
        validUntil: 'Gültig bis',
        renew: 'Die neue Karte muss der Fahrer spätestens 15 Arbeitstage vor Ablauf beantragen. Lesen Sie die alte Karte ein letztes Mal aus.',
        expired:
            'Mit einer abgelaufenen Karte darf nicht gefahren werden. Lesen Sie die neue Karte aus oder laden Sie ihre Datei hoch, dann entfällt dieser Hinweis.',
    },
    timeLeft: {
        title: 'Restzeiten',
        about: 'Lenk- und Ruhezeit',
        summary: '{{duration}} Lenkzeit, Stand {{time}}',
        resting: 'Ruht (Stand {{time}}), darf ab {{resume}} fahren',
        note: 'Diese Werte gelten für das Ende der Aufzeichnung. Was danach geschah, ist nicht mitgezählt.',
    },
    retire: {
        action: 'Austritt vermerken',
        title: '{{name}} als ausgeschieden markieren?',
        goes: 'Der Eintrag in der Liste, Fristen und Erinnerungen, der Einladungscode und der Zugang als Fahrer.',
        stays: 'Dateien, Tätigkeiten und Verstöße, denn Aufzeichnungen müssen 12 Monate aufbewahrt werden. Sie können die Person jederzeit zurückholen.',
        done: '{{name}} ist als ausgeschieden markiert',
    },
    retired: {
        count_one: '{{count}} ausgeschiedener Fahrer',
        count_other: '{{count}} ausgeschiedene Fahrer',
        since: 'Ausgeschieden am {{date}}',
    },
    restore: {
        action: 'Zurückholen',
        text: 'Die Dateien bleiben erhalten, und es laufen keine Fristen.',
        done: '{{name}} gehört wieder zur Flotte',
    },
};
