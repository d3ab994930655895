export default {
    groups: { account: 'Konto', company: 'Firma' },
    version: 'Tachomira {{version}}',
    offline: 'Brak sieci. Ustawienia zmienisz po odzyskaniu połączenia.',
    roles: {
        manager: 'Menedżer',
        driver: 'Kierowca',
        both: 'Menedżer i kierowca',
    },
    profile: {
        title: 'Profil',
        changeName: 'Zmień imię i nazwisko',
        changePassword: 'Zmień hasło',
        passwordNote: 'Wyloguje Cię z pozostałych urządzeń',
        currentPassword: 'Obecne hasło',
        passwordChanged: 'Zmieniono hasło',
    },
    notifications: {
        title: 'Powiadomienia',
        summary: 'Przypomnienia i alerty',
        channel: 'Przypomnienia i alerty',
        deadlines: 'Przypomnienia o terminach',
        email: 'E-mailem',
        emailNote: 'Najwyżej jedna wiadomość dziennie, rano',
        device: 'Jako powiadomienie',
        deviceNote: 'Dociera nawet bez zasięgu',
        browserNote: 'W przeglądarce tylko wtedy, gdy Tachomira jest otwarta',
        schedule:
            'Przypomnienia przychodzą 7 dni i 1 dzień przed terminem oraz w dniu terminu, a po terminie w każdy poniedziałek.',
        remindOf: 'O czym przypominać',
        kinds: {
            card_download: 'Odczyt karty kierowcy',
            vu_download: 'Odczyt tachografu',
            calibration: 'Kalibracja tachografu',
        },
        intervals: {
            card_download: 'Co 28 dni',
            vu_download: 'Co 3 miesiące',
            calibration: 'Co 2 lata',
        },
        onTheRoad: 'W trasie',
        breaks: 'Alerty o przerwach i odpoczynku',
        breaksNote:
            '30 i 5 minut wcześniej, gdy liczysz dalej na ekranie Start',
        notAllowedYet: 'To urządzenie nie pokazuje jeszcze powiadomień.',
        allow: 'Zezwól',
        blocked:
            'Powiadomienia aplikacji Tachomira są wyłączone w tym telefonie.',
        openSettings: 'Ustawienia telefonu',
        blockedInBrowser:
            'Ta przeglądarka nie pokazuje powiadomień aplikacji Tachomira. Możesz na nie zezwolić w ustawieniach witryny.',
        needsHttps:
            'Przeglądarka pokazuje powiadomienia tylko dla adresu zaczynającego się od https. Może to ustawić administrator serwera.',
    },
    reminder: {
        more_one: 'Jeszcze {{count}} termin wymaga uwagi.',
        more_few: 'Jeszcze {{count}} terminy wymagają uwagi.',
        more_many: 'Jeszcze {{count}} terminów wymaga uwagi.',
        more_other: 'Jeszcze {{count}} terminu wymaga uwagi.',
    },
    language: {
        title: 'Język',
        note: 'W tym języku przychodzą też e-maile i powiadomienia.',
    },
    companies: {
        title: 'Twoje firmy',
        summary: 'Przełącz, dołącz lub utwórz',
        note: 'Firmy nie współdzielą danych. Dane z Twojej karty trafiają do każdej firmy, dla której jeździsz.',
    },
    company: {
        title: 'Dane firmy',
        name: 'Nazwa firmy',
        rename: 'Zmień nazwę firmy',
        country: 'Kraj',
        timeZone: 'Strefa czasowa',
        zoneNote: 'Dni w analizie i terminy są liczone w tej strefie czasowej.',
        yourRole: 'Twoja rola',
    },
    alsoDrive: {
        title: 'Też jeżdżę',
        summary: 'Własny czas jazdy na ekranie Start',
        message:
            'Pojawisz się we Flocie z własnym terminem odczytu karty, a ekran Start pokaże, ile czasu Ci zostało.',
        which: 'Czy jesteś na tej liście kierowców?',
        newDriver: 'Nie, dodaj mnie do listy',
        confirm: 'Dodaj mnie jako kierowcę',
    },
    leave: {
        title: 'Opuść firmę',
        question: 'Opuścić firmę {{company}}?',
        message:
            'Stracisz do niej dostęp, a do powrotu potrzebny będzie nowy kod zaproszenia. Twoje pliki zostaną w firmie.',
    },
    deleteCompany: {
        title: 'Usuń firmę',
        question: 'Usunąć firmę {{company}}?',
        message:
            'Znikną wszyscy jej kierowcy, pojazdy, pliki i naruszenia, a każdy użytkownik straci dostęp.',
        duty: 'Przepisy wymagają przechowywania plików z tachografów przez co najmniej 12 miesięcy. Najpierw je wyeksportuj.',
        understood: 'Rozumiem, że tego nie można cofnąć',
        done: 'Usunięto firmę {{company}}',
        export: 'Eksportuj pliki',
    },
    members: {
        title: 'Użytkownicy',
        summary: 'Kto ma dostęp i w jakiej roli',
        note: 'Użytkownicy to osoby z kontem. Kierowców, którzy nie korzystają z aplikacji, znajdziesz we Flocie.',
        you: '{{name}} (Ty)',
        role: 'Rola',
        rights: {
            manager: 'Widzi i zmienia wszystko w firmie',
            driver: 'Widzi tylko własną kartę i naruszenia',
        },
        codesReplaced:
            'Po usunięciu menedżera lub zmianie jego roli na kierowcę wszystkie niewykorzystane kody zaproszeń przestają działać. Dla zaproszonych kierowców powstają nowe kody, które trzeba im przekazać.',
        remove: 'Usuń z firmy',
        removeQuestion: '{{name}} – usunąć z firmy?',
        removeMessage:
            'Ta osoba straci dostęp do firmy. Jej pliki i naruszenia zostaną.',
        removeConfirm: 'Usuń',
    },
    invites: {
        title: 'Kody zaproszeń',
        summary: 'Dla kierowców i innych menedżerów',
        note: 'Kod jest jednorazowy i ważny przez 14 dni.',
        managersNote:
            'Kto dołączy z kodem menedżera, może widzieć i zmieniać wszystko w firmie.',
        inviteManager: 'Zaproś menedżera',
        validUntil: 'Ważny do {{date}}',
        withdraw: 'Wycofaj kod',
        withdrawQuestion: 'Wycofać kod {{code}}?',
        withdrawMessage: 'Nikt już nie dołączy z tym kodem.',
        driversNote:
            'Kierowcy są tu widoczni, każdy z własnym kodem, dopóki nie dołączą. Nowych dodasz we Flocie.',
        openFleet: 'Otwórz Flotę',
        noCode: 'Brak ważnego kodu',
    },
    rules: {
        title: 'Przepisy',
        summary: 'Waga naruszeń i czas pracy',
        note: 'Zmiana obejmuje też minione dni. Naruszenia są przeliczane w tle, a przejrzane zachowują swój status.',
        workingTime: 'Czas pracy',
        checkWorkingTime: 'Sprawdzaj czas pracy',
        workingTimeNote:
            'Przerwy w pracy, tygodniowy czas pracy i praca w porze nocnej według dyrektywy 2002/15',
        night: { start: 'Pora nocna od', end: 'Pora nocna do' },
        severity: 'Waga naruszeń',
        presets: {
            bands: {
                title: 'Progi firmowe',
                summary: 'Według odchylenia od limitu, jak ustawiono poniżej',
            },
            eu: {
                title: 'Tabela UE',
                summary:
                    'Kategorie stosowane przez służby kontrolne. Przepisy spoza tabeli zachowują swoje progi',
            },
        },
        bands: 'Progi wagi naruszeń',
        band: 'Drobne do {{minor}} · poważne do {{serious}}',
        bandHelp:
            'Ile minut odchylenia od limitu mieści się w każdej kategorii. Większe odchylenie to naruszenie bardzo poważne.',
        upTo: { minor: 'Drobne do (min)', serious: 'Poważne do (min)' },
        useDefault: 'Użyj progów domyślnych',
    },
    signOut: {
        title: 'Wyloguj się',
        question: 'Wylogować się?',
        message: 'Zapisane dane i przypomnienia znikną z tego urządzenia.',
        unsent_one:
            'Zostanie na tym urządzeniu i będzie przesłany, gdy znów się tu zalogujesz.',
        unsent_few:
            'Zostaną na tym urządzeniu i będą przesłane, gdy znów się tu zalogujesz.',
        unsent_many:
            'Zostaną na tym urządzeniu i będą przesłane, gdy znów się tu zalogujesz.',
        unsent_other:
            'Zostaną na tym urządzeniu i będą przesłane, gdy znów się tu zalogujesz.',
    },
    deleteAccount: {
        title: 'Usuń konto',
        message:
            'Usuniesz swoje konto i dostęp do wszystkich firm. Pliki z tachografu i naruszenia zostaną w firmie, dopóki nie usunie ich menedżer.',
        lastManager: 'Tylko Ty zarządzasz tą firmą. Co ma się z nią stać?',
        handOver: {
            title: 'Przekaż ją innej osobie',
            summary: 'Ta osoba zostanie menedżerem i nic nie zniknie',
            outcome: '{{name}} zostanie menedżerem firmy {{company}}.',
        },
        erase: {
            title: 'Usuń ją ze wszystkimi danymi',
            summary:
                'Najpierw wyeksportuj pliki: trzeba je przechowywać przez 12 miesięcy',
            outcome:
                'Firma {{company}} zostanie usunięta ze wszystkimi kierowcami, pojazdami i plikami.',
        },
        leave: {
            title: 'Zostaw ją bez menedżera',
            summary:
                'Dane zostaną, ale nikt nie będzie mógł nimi zarządzać ani ich usunąć',
            outcome:
                'Firma {{company}} zostanie bez menedżera i przestanie przyjmować pliki ze źródeł zdalnych.',
        },
        chooseHeir: 'Kto przejmie firmę?',
        noHeir: 'W firmie nie ma innych użytkowników. Najpierw zaproś kogoś w sekcji „Kody zaproszeń”.',
        submit: 'Usuń moje konto',
        question: 'Usunąć konto?',
        warning:
            'Nastąpi wylogowanie ze wszystkich urządzeń. Tego nie można cofnąć.',
        done: 'Twoje konto zostało usunięte',
    },
    people: {
        manager: 'Menedżerowie',
        driver: 'Kierowcy',
    },
};
