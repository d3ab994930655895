export default {
    name: 'Imię i nazwisko',
    email: 'E-mail',
    password: 'Hasło',
    newPassword: 'Nowe hasło',
    passwordHint: 'Co najmniej {{length}} znaków.',
    pitch: {
        title: 'Twój tachograf prostym językiem',
        timeLeft: 'Sprawdź, ile jeszcze możesz jechać',
        infractions: 'Wykryj naruszenia przed kontrolą',
        deadlines: 'Pilnuj odczytów i kalibracji',
    },
    signIn: {
        title: 'Zaloguj się',
        message:
            'Czas prowadzenia pojazdu, naruszenia i terminy prosto z tachografu.',
        submit: 'Zaloguj się',
        forgot: 'Nie pamiętasz hasła?',
        newHere: 'Nie masz konta?',
        expired: 'Sesja wygasła. Zaloguj się ponownie, aby kontynuować.',
    },
    register: {
        title: 'Utwórz konto',
        message: 'Dla kierowców i menedżerów flot.',
        submit: 'Utwórz konto',
    },
    reset: {
        title: 'Zresetuj hasło',
        message: 'Wyślemy Ci e-mailem kod, z którym ustawisz nowe hasło.',
        send: 'Wyślij kod',
        sentTitle: 'Sprawdź pocztę',
        sent: 'Jeśli istnieje konto z adresem {{email}}, kod jest już w drodze. Jest ważny przez 30 minut.',
        code: 'Kod',
        submit: 'Zapisz i zaloguj się',
        sendAgain: 'Wyślij nowy kod',
        sentAgain: 'Nowy kod jest w drodze',
    },
    onboarding: {
        title: 'Jak chcesz używać aplikacji Tachomira?',
        message:
            'Później w Ustawieniach możesz tworzyć inne firmy lub do nich dołączać.',
        lostCompany:
            'Nie należysz już do firmy {{company}}. Jej menedżer może zaprosić Cię ponownie.',
        signedInAs: 'Zalogowano jako {{email}}',
    },
    solo: {
        title: 'Korzystaj samodzielnie',
        summary: 'Jeżdżę i pilnuję własnej karty.',
    },
    join: {
        title: 'Dołącz z kodem zaproszenia',
        summary: 'Moja firma używa już aplikacji Tachomira.',
        code: 'Kod zaproszenia',
        hint: 'Poproś o niego menedżera. Kod ma {{length}} znaków.',
        submit: 'Dołącz do firmy',
        done: 'Dołączono do firmy {{company}}',
    },
    create: {
        title: 'Utwórz firmę',
        summary: 'Zarządzam kierowcami i pojazdami.',
        zoneHint: '{{zone}}. Strefę czasową zmienisz w Ustawieniach.',
        submit: 'Utwórz firmę',
    },
};
