export default {
    vehicle: 'Fahrzeug',
    add: 'Fahrzeug anlegen',
    edit: 'Fahrzeug bearbeiten',
    search: 'Kennzeichen, FIN, Seriennr.',
    details: 'Details',
    plate: 'Kennzeichen',
    vin: 'FIN',
    serial: 'Seriennr. des Fahrtenschreibers',
    lastCalibration: 'Letzte Kalibrierung',
    unknown: 'Noch unbekannt',
    empty: {
        title: 'Noch keine Fahrzeuge',
        text: 'Legen Sie ein Fahrzeug an oder laden Sie vorhandene Fahrzeugdateien hoch. Kennzeichen, FIN und Kalibrierung werden aus den Dateien übernommen.',
    },
    noMatch: {
        title: 'Kein Fahrzeug gefunden',
        text: 'Versuchen Sie es mit einem Teil des Kennzeichens oder der FIN oder mit einem anderen Filter.',
    },
    form: {
        vinHint: '17 Zeichen, Feld E der Zulassungsbescheinigung.',
        serialHint: 'Optional. Wird aus der ersten Datei übernommen.',
        calibrationHint:
            'Das Datum auf dem Einbauschild der Werkstatt. Bleibt es leer, wird es aus der ersten Datei übernommen.',
        calibrationInFiles:
            'Die Fahrzeugdateien geben den {{date}} an. Das spätere Datum zählt.',
    },
    download: {
        title: 'Fahrzeug-Download',
        duty: 'Der Fahrtenschreiber muss mindestens alle 3 Monate ausgelesen werden. Stecken Sie die Unternehmenskarte, lesen Sie alle Tage seit dem letzten Mal aus und laden Sie die Datei hoch.',
    },
    calibration: {
        title: 'Kalibrierung eintragen',
        duty: 'Eine zugelassene Werkstatt muss den Fahrtenschreiber alle 2 Jahre prüfen und kalibrieren. Tragen Sie danach das Datum ein.',
    },
    missing: {
        title: 'Fehlende Tage',
        count_one: '{{count}} Tag fehlt',
        count_other: '{{count}} Tage fehlen',
        days_one: '{{count}} Tag',
        days_other: '{{count}} Tage',
        between: 'Zwischen den Dateien dieses Fahrzeugs',
        remedy: 'Diese Tage stehen in keiner Datei. Lesen Sie sie aus dem Fahrtenschreiber aus, der etwa ein Jahr speichert, und laden Sie die Datei hoch. Die Datumsangaben sind in UTC, wie im Fahrtenschreiber.',
    },
    retire: {
        action: 'Fahrzeug löschen',
        title: '{{name}} löschen?',
        goes: 'Der Eintrag in der Liste, die Fristen für Download und Kalibrierung und die Erinnerungen daran.',
        stays: 'Die Dateien und die Tätigkeiten der Fahrer darin, denn Aufzeichnungen müssen 12 Monate aufbewahrt werden. Sie können das Fahrzeug jederzeit zurückholen.',
        done: '{{name}} ist gelöscht',
    },
    retired: {
        count_one: '{{count}} gelöschtes Fahrzeug',
        count_other: '{{count}} gelöschte Fahrzeuge',
        since: 'Gelöscht am {{date}}',
    },
};
