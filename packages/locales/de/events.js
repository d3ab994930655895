export default {
    tab: 'Ereignisse',
    groups: {
        tampering: 'Mögliche Manipulation',
        overspeed: 'Überhöhte Geschwindigkeit',
        event: 'Andere Ereignisse',
        fault: 'Störungen',
    },
    types: {
        power_cut: {
            title: 'Stromversorgung unterbrochen',
            text: 'Der Fahrtenschreiber oder sein Bewegungssensor hatte keinen Strom, daher können Fahrten fehlen. Ursache kann eine leere oder abgeklemmte Batterie sein, aber auch eine gezogene Sicherung. Fragen Sie nach dem Grund und bewahren Sie Reparaturrechnungen auf.',
        },
        motion_conflict: {
            title: 'Datenkonflikt Fahrzeugbewegung',
            text: 'Der Bewegungssensor und eine zweite Quelle meldeten unterschiedliche Bewegungen des Fahrzeugs. Ursache kann das Abschleppen oder eine Überfahrt ohne die Einstellung „Fähre/Zug“ sein, aber auch ein Magnet am Sensor. Fragen Sie nach dem Grund und lassen Sie den Sensor prüfen, wenn es wieder vorkommt.',
        },
        motion_data_error: {
            title: 'Kein Signal vom Bewegungssensor',
            text: 'Das Signal des Bewegungssensors fiel aus oder war nicht verlässlich. Ursache kann ein verschlissenes Kabel sein, aber auch ein abgezogener Sensor. Lassen Sie Kabel und Plomben in einer Werkstatt prüfen.',
        },
        gnss_anomaly: {
            title: 'Satellitensignal nicht verlässlich',
            text: 'Der Fahrtenschreiber hat ein gestörtes oder gefälschtes Satellitensignal erkannt. Die Ursache kann außerhalb des Fahrzeugs liegen oder ein Gerät an Bord sein. Fragen Sie nach, wo es passiert ist.',
        },
        unit_security: {
            title: 'Sicherheitsverletzung am Fahrtenschreiber',
            text: 'Der Fahrtenschreiber hat einen möglichen Manipulationsversuch erkannt. Auch eine defekte Karte oder ein defektes Bauteil kann das auslösen. Lassen Sie ihn in einer zugelassenen Werkstatt prüfen.',
        },
        sensor_security: {
            title: 'Sicherheitsverletzung am Bewegungssensor',
            text: 'Der Bewegungssensor hat einen möglichen Manipulationsversuch gemeldet. Lassen Sie Sensor und Plomben in einer zugelassenen Werkstatt prüfen.',
        },
        overspeed: {
            title: 'Zu schnell gefahren',
            text: 'Das Fahrzeug fuhr länger als eine Minute schneller als die im Fahrtenschreiber eingestellte Grenze. Sprechen Sie den Fahrer darauf an und lassen Sie den Tempobegrenzer prüfen, wenn es auf ebener Strecke vorkommt.',
        },
        driving_without_card: {
            title: 'Lenken ohne geeignete Karte',
            text: 'Das Fahrzeug wurde ohne gültige Fahrerkarte im Steckplatz des Fahrers bewegt, oder im anderen steckte eine Karte, mit der nicht gefahren werden darf.',
        },
        insertion_while_driving: {
            title: 'Karte während der Fahrt gesteckt',
            text: 'Eine Karte wurde erst nach dem Losfahren gesteckt. Sie muss stecken, bevor sich das Fahrzeug bewegt.',
        },
        invalid_card: {
            title: 'Ungültige Karte gesteckt',
            text: 'Der Fahrtenschreiber hat eine abgelaufene, noch nicht gültige, ersetzte oder defekte Karte abgelehnt. Prüfen Sie die Gültigkeit der Karte und reinigen Sie den Chip.',
        },
        card_conflict: {
            title: 'Kartenkonflikt',
            text: 'Es steckten zwei Karten, die nicht zusammen benutzt werden dürfen, etwa eine Fahrerkarte und eine Werkstattkarte.',
        },
        card_not_closed: {
            title: 'Karte nicht richtig entnommen',
            text: 'Die Karte wurde entnommen, bevor der Fahrtenschreiber sie fertig beschrieben hatte. Prüfen Sie, ob die Aufzeichnung des Fahrers zu dieser Zeit eine Lücke hat.',
        },
        time_overlap: {
            title: 'Uhren zweier Fahrtenschreiber weichen ab',
            text: 'Laut Uhrzeit wurde die Karte vor ihrer letzten Entnahme gesteckt. Einer der beiden Fahrtenschreiber geht falsch. Eine Werkstatt kann die Uhr stellen.',
        },
        time_conflict: {
            title: 'Uhr des Fahrtenschreibers geht falsch',
            text: 'Die Uhr des Fahrtenschreibers wich von der Satellitenzeit ab. Lassen Sie sie in einer Werkstatt prüfen, wenn es wieder vorkommt.',
        },
        no_position: {
            title: 'Keine Satellitenposition',
            text: 'Der Fahrtenschreiber hatte während mehr als drei Stunden Lenkzeit keine Position. Prüfen Sie, ob etwas das Gerät oder seine Antenne verdeckt.',
        },
        gnss_error: {
            title: 'Satellitenempfänger antwortete nicht',
            text: 'Der Fahrtenschreiber konnte seinen Satellitenempfänger während der Fahrt über 20 Minuten lang nicht erreichen. Lassen Sie die Verbindung in einer Werkstatt prüfen.',
        },
        radio_error: {
            title: 'Modul zur Fernabfrage antwortete nicht',
            text: 'Der Fahrtenschreiber konnte das Funkmodul nicht erreichen, über das Kontrollbehörden vorbeifahrende Fahrzeuge abfragen. Lassen Sie die Verbindung in einer Werkstatt prüfen.',
        },
        unit_fault: {
            title: 'Störung des Fahrtenschreibers',
            text: 'Ein Teil des Fahrtenschreibers ist ausgefallen. Ein defektes Gerät muss eine zugelassene Werkstatt so bald wie möglich reparieren, und zwar unterwegs, wenn das Fahrzeug nicht binnen einer Woche zurück sein kann. Bis dahin notiert der Fahrer von Hand, was nicht aufgezeichnet wird.',
        },
        card_fault: {
            title: 'Kartenstörung',
            text: 'Eine Karte ist im Betrieb ausgefallen. Ist die Karte selbst defekt, muss der Fahrer innerhalb von 7 Tagen eine neue beantragen und in der Zwischenzeit Ausdrucke erstellen.',
        },
        other: {
            title: 'Ereignis ohne genormte Bedeutung',
            text: 'Eine Werkstatt kann diesen Code im Handbuch des Herstellers nachschlagen.',
        },
    },
    codes: {
        x11: 'Bewegungssensor nicht erkannt',
        x12: 'Karte nicht als echt erkannt',
        x13: 'Bewegungssensor getauscht',
        x17: 'Gehäuse des Fahrtenschreibers geöffnet',
        x24: 'Gehäuse des Bewegungssensors geöffnet',
        x31: 'Interne Störung des Fahrtenschreibers',
        x32: 'Druckerstörung',
        x33: 'Anzeigestörung',
        x34: 'Störung beim Download',
        x35: 'Störung des Bewegungssensors',
    },
    speed: '{{speed}}\u00a0km/h',
    seconds: '{{seconds}}\u00a0s',
    notEnded: 'Kein Ende aufgezeichnet',
    facts: {
        lasted: 'Dauer',
        topSpeed: 'Höchsttempo',
        averageSpeed: 'Mittleres Tempo',
        code: 'Code für die Werkstatt',
    },
    noCard: 'Keine Karte gesteckt',
    more: 'Mehr Ereignisse anzeigen',
    showAll: 'Alle Ereignisse anzeigen',
    showingAll: 'Das sind die Ereignisse aller Tage.',
    showRange: 'Nur gewählte Tage',
    empty: {
        title: 'Keine Ereignisse oder Störungen',
        range: 'Die Dateien enthalten für diese Tage weder Ereignisse noch Störungen oder überhöhte Geschwindigkeit.',
        all: 'Die Dateien enthalten weder Ereignisse noch Störungen oder überhöhte Geschwindigkeit.',
    },
};
