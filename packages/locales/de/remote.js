export default {
    title: 'Remote-Quellen',
    summary: 'Dateien, die von selbst eintreffen',
    note: 'Dateien aus einer Quelle werden wie alle anderen zugeordnet und analysiert. Sendet eine Quelle eine Woche lang nichts, erscheint sie auf der Startseite.',
    empty: {
        title: 'Noch keine Remote-Quellen',
        text: 'Wenn eine Telematikbox Ihre Fahrzeuge und Karten ausliest, kann deren Portal die Dateien hierher weiterleiten. Legen Sie eine Quelle an, um Zugangsdaten dafür zu erhalten.',
    },
    add: 'Quelle anlegen',
    name: 'Name',
    nameHint: 'Das Portal oder Skript, das die Dateien sendet',
    rename: 'Umbenennen',
    state: {
        receiving: 'Aktiv',
        waiting: 'Wartet',
        silent: 'Inaktiv',
        failing: 'Fehler',
    },
    lastDelivery: 'Letzter Eingang {{time}}',
    noDelivery: 'Noch nichts eingegangen',
    silentAdvice:
        'Seit einer Woche ist nichts eingegangen. Prüfen Sie im Portal, ob die Weiterleitung aktiv ist und die Angaben mit diesen übereinstimmen.',
    failures: {
        title: 'Letzte Fehler',
        count_one: 'Zuletzt {{count}} Fehler',
        count_other: 'Zuletzt {{count}} Fehler',
        when_one: '{{time}}',
        when_other: '{{count}}-mal, zuletzt am {{time}}',
        otherFile:
            'Das ist keine Fahrtenschreiber-Datei. Lassen Sie das Portal nur Karten- und Fahrzeug-Downloads weiterleiten, und zwar ungepackt.',
    },
    created: {
        title: 'Schlüssel jetzt kopieren',
        text: 'Er wird nicht noch einmal angezeigt. Wer ihn hat, kann als {{name}} Dateien an Ihr Unternehmen senden, sonst nichts.',
        done: 'Schlüssel ist gespeichert',
    },
    secret: 'Geheimer Schlüssel',
    sftp: {
        title: 'Für ein Portal: SFTP',
        text: 'Fügen Sie diese Angaben in die Einstellungen zur Dateiweiterleitung ein. Das Passwort ist der geheime Schlüssel. Ein Ordner ist nicht nötig.',
        host: 'Adresse',
        port: 'Port',
        username: 'Benutzername',
        fingerprint: 'Fingerabdruck des Host-Keys',
        off: 'SFTP ist auf diesem Server ausgeschaltet. Wer den Server betreibt, kann es mit der Einstellung SFTP_PORT einschalten.',
    },
    https: {
        title: 'Für ein Skript: HTTPS',
        text: 'Ersetzen Sie {{file}} durch Ihre Datei.',
        textWithoutSecret:
            'Ersetzen Sie {{secret}} durch den Schlüssel und {{file}} durch Ihre Datei.',
        command: 'Befehl',
    },
    lostSecret:
        'Ist der Schlüssel verloren, sperren Sie diese Quelle und legen Sie eine neue an.',
    revoke: {
        action: 'Sperren',
        question: '{{name}} sperren?',
        message:
            'Der Schlüssel verfällt sofort und endgültig. Die eingegangenen Dateien bleiben erhalten.',
        confirm: 'Quelle sperren',
    },
};
