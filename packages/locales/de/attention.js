export default {
    verdict: {
        overdue_one: '{{count}} Frist überschritten',
        overdue_other: '{{count}} Fristen überschritten',
        dueSoon_one: '{{count}} bald fällig',
        dueSoon_other: '{{count}} bald fällig',
        drivers_one: '{{count}} Fahrer',
        drivers_other: '{{count}} Fahrer',
        vehicles_one: '{{count}} Fahrzeug',
        vehicles_other: '{{count}} Fahrzeuge',
        clear: 'Alles in Ordnung',
        empty: 'Fristen erscheinen mit dem ersten Fahrer oder Fahrzeug.',
    },
    tones: { bad: 'Jetzt handeln', soon: 'Bald ansehen' },
    next: 'Nächste Fristen',
    andMore: '{{names}} und {{number}} weitere',
    kinds: {
        card_download_overdue: 'Karten-Downloads überfällig',
        vu_download_overdue: 'Fahrzeug-Downloads überfällig',
        calibration_overdue: 'Kalibrierungen überfällig',
        open_infractions: 'Fahrer mit offenen Verstößen',
        files_not_valid: 'Dateien ohne gültige Signatur',
        files_deleted: 'Von Fahrern gelöschte Dateien',
        card_download_due_soon: 'Karten-Downloads bald fällig',
        vu_download_due_soon: 'Fahrzeug-Downloads bald fällig',
        calibration_due_soon: 'Kalibrierungen bald fällig',
        card_expiry: 'Zu erneuernde Karten',
        missing_days: 'Fahrzeuge mit fehlenden Tagen',
        remote_silent: 'Inaktive Remote-Quellen',
        files_failed: 'Nicht lesbare Dateien',
        files_unassigned: 'Nicht zugeordnete Dateien',
    },
    files: {
        untrusted:
            'Datei vom {{date}} hat keine gültige Signatur. Wiederholen Sie den Download.',
        failed: 'Datei vom {{date}} war nicht lesbar',
        unassigned: 'Datei vom {{date}} ist noch nicht zugeordnet',
        deleted: '{{name}} hat am {{date}} eine Datei gelöscht',
    },
    remote: {
        since: 'Remote-Quelle hat seit {{date}} nichts gesendet',
        never: 'Remote-Quelle hat noch nie eine Datei gesendet',
    },
    steps: {
        title: 'Erste Schritte',
        upload: {
            title: 'Vorhandene Dateien hochladen',
            text: 'Einzelne Dateien oder ein ganzes ZIP-Archiv. Fahrer und Fahrzeuge lassen sich daraus anlegen, ganz ohne Tippen.',
        },
        driver: {
            title: 'Fahrer einladen',
            text: 'Mit einem Code lesen Fahrer ihre Karte selbst aus und sehen ihre Zeiten.',
        },
        vehicle: {
            title: 'Fahrzeug anlegen',
            text: 'Sie werden erinnert, bevor Download und Kalibrierung fällig sind.',
        },
    },
};
