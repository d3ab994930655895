export default {
    groups: { account: 'Konto', company: 'Unternehmen' },
    version: 'Tachomira {{version}}',
    offline: 'Offline. Änderungen sind möglich, sobald Sie wieder online sind.',
    roles: {
        manager: 'Fuhrparkleitung',
        driver: 'Fahrer',
        both: 'Leitung und Fahrer',
    },
    profile: {
        title: 'Profil',
        changeName: 'Namen ändern',
        changePassword: 'Passwort ändern',
        passwordNote: 'Meldet Sie auf Ihren anderen Geräten ab',
        currentPassword: 'Aktuelles Passwort',
        passwordChanged: 'Passwort geändert',
    },
    notifications: {
        title: 'Mitteilungen',
        summary: 'Erinnerungen und Warnungen',
        channel: 'Erinnerungen und Warnungen',
        deadlines: 'Erinnerungen an Fristen',
        email: 'Per E-Mail',
        emailNote: 'Höchstens eine Nachricht am Tag, morgens',
        device: 'Als Mitteilung',
        deviceNote: 'Kommt auch ohne Empfang an',
        browserNote: 'Im Browser nur, solange Tachomira geöffnet ist',
        schedule:
            'Erinnerungen kommen 7 Tage vorher, 1 Tag vorher und am Tag selbst, danach jeden Montag, solange die Frist überschritten ist.',
        remindOf: 'Erinnern an',
        kinds: {
            card_download: 'Karten-Download',
            vu_download: 'Fahrzeug-Download',
            calibration: 'Kalibrierung',
        },
        intervals: {
            card_download: 'Alle 28 Tage fällig',
            vu_download: 'Alle 3 Monate fällig',
            calibration: 'Alle 2 Jahre fällig',
        },
        onTheRoad: 'Unterwegs',
        breaks: 'Warnungen zu Pause und Ruhezeit',
        breaksNote:
            '30 und 5 Minuten vorher, solange Sie auf der Startseite weiterzählen',
        notAllowedYet: 'Dieses Gerät zeigt noch keine Mitteilungen an.',
        allow: 'Erlauben',
        blocked:
            'Mitteilungen von Tachomira sind auf diesem Telefon ausgeschaltet.',
        openSettings: 'Einstellungen öffnen',
        blockedInBrowser:
            'Dieser Browser zeigt keine Mitteilungen von Tachomira an. Sie können sie in seinen Website-Einstellungen erlauben.',
        needsHttps:
            'Ein Browser zeigt Mitteilungen nur bei einer Adresse, die mit https beginnt. Wer den Server betreibt, kann das einrichten.',
    },
    reminder: {
        more_one: '{{count}} weitere Frist ist zu beachten.',
        more_other: '{{count}} weitere Fristen sind zu beachten.',
    },
    language: {
        title: 'Sprache',
        note: 'Diese Sprache gilt auch für E-Mails und Mitteilungen.',
    },
    companies: {
        title: 'Ihre Unternehmen',
        summary: 'Wechseln, beitreten oder anlegen',
        note: 'Unternehmen teilen keine Daten. Ihre eigene Karte wird an jedes Unternehmen gesendet, für das Sie fahren.',
    },
    company: {
        title: 'Unternehmen',
        name: 'Name des Unternehmens',
        rename: 'Unternehmen umbenennen',
        country: 'Land',
        timeZone: 'Zeitzone',
        zoneNote:
            'Fristen und die Tage in der Analyse richten sich nach dieser Zeitzone.',
        yourRole: 'Ihre Rolle',
    },
    alsoDrive: {
        title: 'Ich fahre auch',
        summary: 'Eigene Lenkzeit auf der Startseite sehen',
        message:
            'Sie erscheinen mit eigener Kartenfrist in der Flotte, und die Startseite zeigt Ihre Restzeiten.',
        which: 'Stehen Sie schon in dieser Liste?',
        newDriver: 'Nein, mich neu anlegen',
        confirm: 'Mich als Fahrer anlegen',
    },
    leave: {
        title: 'Unternehmen verlassen',
        question: '{{company}} verlassen?',
        message:
            'Sie verlieren den Zugang und brauchen für die Rückkehr einen neuen Einladungscode. Ihre Dateien bleiben beim Unternehmen.',
    },
    deleteCompany: {
        title: 'Unternehmen löschen',
        question: '{{company}} löschen?',
        message:
            'Alle Fahrer, Fahrzeuge, Dateien und Verstöße werden gelöscht, und alle Mitglieder verlieren den Zugang.',
        duty: 'Sie sind gesetzlich verpflichtet, Fahrtenschreiber-Dateien mindestens 12 Monate aufzubewahren. Exportieren Sie sie vorher.',
        understood: 'Mir ist klar, dass sich das nicht rückgängig machen lässt',
        done: '{{company}} wurde gelöscht',
        export: 'Dateien exportieren',
    },
    members: {
        title: 'Mitglieder',
        summary: 'Wer Zugang hat, mit welcher Rolle',
        note: 'Mitglieder sind Personen mit einem Konto. Fahrer, die die App nicht nutzen, finden Sie unter „Flotte“.',
        you: '{{name}} (Sie)',
        role: 'Rolle',
        rights: {
            manager: 'Sieht und ändert alles im Unternehmen',
            driver: 'Sieht nur die eigene Karte und eigene Verstöße',
        },
        codesReplaced:
            'Wird jemand aus der Fuhrparkleitung entfernt oder zum Fahrer gemacht, verfallen alle ungenutzten Einladungscodes. Eingeladene Fahrer erhalten neue Codes, die Sie weitergeben.',
        remove: 'Mitglied entfernen',
        removeQuestion: '{{name}} entfernen?',
        removeMessage:
            'Die Person verliert den Zugang zum Unternehmen. Dateien und Verstöße bleiben erhalten.',
        removeConfirm: 'Entfernen',
    },
    invites: {
        title: 'Einladungscodes',
        summary: 'Für Fahrer und Fuhrparkleitung',
        note: 'Ein Code gilt 14 Tage und ist nur einmal verwendbar.',
        managersNote:
            'Wer mit einem Code für die Fuhrparkleitung beitritt, kann im Unternehmen alles sehen und ändern.',
        inviteManager: 'In die Leitung einladen',
        validUntil: 'Gültig bis {{date}}',
        withdraw: 'Zurückziehen',
        withdrawQuestion: '{{code}} zurückziehen?',
        withdrawMessage: 'Mit diesem Code kann dann niemand mehr beitreten.',
        driversNote:
            'Fahrer stehen hier mit ihrem eigenen Code, bis sie beitreten. Neue legen Sie unter „Flotte“ an.',
        openFleet: 'Zur Flotte',
        noCode: 'Kein gültiger Code',
    },
    rules: {
        title: 'Regeln',
        summary: 'Schweregrad und Arbeitszeit',
        note: 'Eine Änderung gilt auch für vergangene Tage. Verstöße werden im Hintergrund neu berechnet und behalten ihre Prüfvermerke.',
        workingTime: 'Arbeitszeit',
        checkWorkingTime: 'Arbeitszeit prüfen',
        workingTimeNote:
            'Ruhepausen, wöchentliche Arbeitszeit und Nachtarbeit nach der Richtlinie 2002/15',
        night: { start: 'Nachtzeit ab', end: 'Nachtzeit bis' },
        severity: 'Schweregrad',
        presets: {
            bands: {
                title: 'Eigene Stufen',
                summary:
                    'Nach der Abweichung vom Grenzwert, wie unten festgelegt',
            },
            eu: {
                title: 'EU-Tabelle',
                summary:
                    'Die Kategorien der Kontrollbehörden. Regeln außerhalb der Tabelle behalten ihre Stufen',
            },
        },
        bands: 'Stufen des Schweregrads',
        band: 'Gering bis {{minor}} · schwer bis {{serious}}',
        bandHelp:
            'Um wie viele Minuten der Grenzwert je Stufe verfehlt sein darf. Alles darüber gilt als sehr schwer.',
        upTo: {
            minor: 'Gering bis (Minuten)',
            serious: 'Schwer bis (Minuten)',
        },
        useDefault: 'Standardstufen verwenden',
    },
    signOut: {
        title: 'Abmelden',
        question: 'Abmelden?',
        message:
            'Gespeicherte Daten und Erinnerungen werden von diesem Gerät entfernt.',
        unsent_one:
            'Sie bleibt auf diesem Gerät und wird gesendet, wenn Sie sich hier wieder anmelden.',
        unsent_other:
            'Die Dateien bleiben auf diesem Gerät und werden gesendet, wenn Sie sich hier wieder anmelden.',
    },
    deleteAccount: {
        title: 'Konto löschen',
        message:
            'Ihr Konto und Ihre Mitgliedschaft in allen Unternehmen werden gelöscht. Fahrtenschreiber-Dateien und Verstöße bleiben beim Unternehmen, bis die Fuhrparkleitung sie löscht.',
        lastManager:
            'Nur Sie leiten dieses Unternehmen. Was soll damit geschehen?',
        handOver: {
            title: 'An ein Mitglied übergeben',
            summary:
                'Diese Person übernimmt die Fuhrparkleitung, und alles bleibt erhalten',
            outcome: '{{name}} übernimmt bei {{company}} die Fuhrparkleitung.',
        },
        erase: {
            title: 'Mit allen Daten löschen',
            summary:
                'Dateien vorher exportieren: Die Aufbewahrungspflicht beträgt 12 Monate',
            outcome:
                '{{company}} wird mit allen Fahrern, Fahrzeugen und Dateien gelöscht.',
        },
        leave: {
            title: 'Ohne Fuhrparkleitung lassen',
            summary:
                'Die Daten bleiben, aber niemand kann sie verwalten oder löschen',
            outcome:
                '{{company}} bleibt ohne Fuhrparkleitung und nimmt keine Dateien aus Remote-Quellen mehr an.',
        },
        chooseHeir: 'Wer übernimmt?',
        noHeir: 'Es gibt kein anderes Mitglied. Laden Sie zuerst unter „Einladungscodes“ jemanden ein.',
        submit: 'Mein Konto löschen',
        question: 'Ihr Konto löschen?',
        warning:
            'Sie werden überall abgemeldet. Das lässt sich nicht rückgängig machen.',
        done: 'Ihr Konto wurde gelöscht',
    },
    people: {
        manager: 'Fuhrparkleitung',
        driver: 'Fahrer',
    },
};
