export default {
    name: 'Ihr Name',
    email: 'E-Mail',
    password: 'Passwort',
    newPassword: 'Neues Passwort',
    passwordHint: 'Mindestens {{length}} Zeichen.',
    pitch: {
        title: 'Ihr Fahrtenschreiber im Klartext',
        timeLeft: 'Sehen, wie lange Sie noch fahren dürfen',
        infractions: 'Verstöße vor der Kontrolle finden',
        deadlines: 'Downloads und Kalibrierungen im Blick behalten',
    },
    signIn: {
        title: 'Anmelden',
        message:
            'Lenkzeiten, Verstöße und Fristen, direkt aus dem Fahrtenschreiber.',
        submit: 'Anmelden',
        forgot: 'Passwort vergessen?',
        newHere: 'Neu bei Tachomira?',
        expired:
            'Ihre Sitzung ist abgelaufen. Melden Sie sich erneut an, um fortzufahren.',
    },
    register: {
        title: 'Konto erstellen',
        message: 'Für Fahrer und Fuhrparkleitung.',
        submit: 'Konto erstellen',
    },
    reset: {
        title: 'Passwort zurücksetzen',
        message:
            'Wir senden Ihnen per E-Mail einen Code, mit dem Sie ein neues Passwort wählen.',
        send: 'Code senden',
        sentTitle: 'Prüfen Sie Ihr Postfach',
        sent: 'Falls es zu {{email}} ein Konto gibt, ist ein Code unterwegs. Er gilt 30 Minuten.',
        code: 'Code',
        submit: 'Speichern und anmelden',
        sendAgain: 'Neuen Code senden',
        sentAgain: 'Ein neuer Code ist unterwegs',
    },
    onboarding: {
        title: 'Wie möchten Sie Tachomira nutzen?',
        message:
            'In den Einstellungen können Sie später weitere Unternehmen anlegen oder ihnen beitreten.',
        lostCompany:
            'Sie gehören nicht mehr zu {{company}}. Die Fuhrparkleitung kann Sie erneut einladen.',
        signedInAs: 'Angemeldet als {{email}}',
    },
    solo: {
        title: 'Allein nutzen',
        summary: 'Ich fahre und kümmere mich selbst um meine Karte.',
    },
    join: {
        title: 'Mit Einladungscode beitreten',
        summary: 'Mein Unternehmen nutzt Tachomira schon.',
        code: 'Einladungscode',
        hint: 'Sie erhalten ihn von der Fuhrparkleitung. Er hat {{length}} Zeichen.',
        submit: 'Beitreten',
        done: 'Sie sind {{company}} beigetreten',
    },
    create: {
        title: 'Unternehmen anlegen',
        summary: 'Ich verwalte Fahrer und Fahrzeuge.',
        zoneHint:
            '{{zone}}. Die Zeitzone können Sie in den Einstellungen ändern.',
        submit: 'Unternehmen anlegen',
    },
};
