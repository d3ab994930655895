const INSERT_DRIVER_CARD =
    'Odczytać można tylko kartę kierowcy. Włóż ją i spróbuj ponownie.';

export default {
    eyebrow: 'Karta kierowcy',
    title: 'Odczyt karty',
    start: 'Rozpocznij',
    allowUsb: 'Zezwól na dostęp USB',
    uploadInstead: 'Prześlij plik',
    offline: 'Brak sieci. Plik zostanie przesłany po odzyskaniu połączenia.',
    recipients: 'Odbiorcy danych z Twojej karty: {{names}}',
    unsupported:
        'Karty odczytuje się czytnikiem USB w aplikacji Tachomira na Androida i iPhone’a. Tutaj możesz przesłać plik z innego urządzenia do odczytu.',
    intro: {
        title: 'Twoje godziny w trzech krokach',
        next: 'Gotowe na następną kartę',
        ready: 'Gotowe do odczytu',
        text: 'Wyjmuj kartę z tachografu dopiero po zakończeniu dnia pracy. Odczyt działa bez zasięgu.',
    },
    steps: {
        open: 'Krok {{number}}',
        done: 'Krok {{number}}, wykonany',
        connect: 'Podłącz czytnik',
        connectHint: 'Podłącz czytnik kart USB do telefonu',
        permissionHint: 'Po rozpoczęciu telefon poprosi o zgodę',
        connected: 'Czytnik podłączony',
        insert: 'Włóż kartę',
        insertHint: 'Chipem do przodu, do oporu',
        inserted: 'Karta włożona',
        startHint: 'Podczas odczytu ekran nie gaśnie',
    },
    generations: {
        1: 'Karta pierwszej generacji',
        '2v1': 'Karta inteligentna, wersja 1',
        '2v2': 'Karta inteligentna, wersja 2',
    },
    progress: {
        starting: 'Łączenie z kartą',
        saving: 'Zapisywanie pliku',
        leaveCard: 'Nie wyjmuj karty z czytnika',
        block: 'Blok {{index}} z {{total}} · nie wyjmuj karty z czytnika',
    },
    blocks: {
        details: 'Odczyt danych karty',
        events: 'Odczyt zdarzeń',
        faults: 'Odczyt usterek',
        activity: 'Odczyt czynności',
        vehicleUses: 'Odczyt używanych pojazdów',
        places: 'Odczyt miejsc',
        positions: 'Odczyt pozycji',
        borderCrossings: 'Odczyt przekroczeń granic',
        loadOperations: 'Odczyt załadunków',
    },
    done: {
        title: 'Karta odczytana',
        openAnalysis: 'Otwórz analizę',
        added: 'Karta odczytana, plik przesłany',
        waiting: 'Karta odczytana, plik zapisany na tym urządzeniu',
        duplicate: 'Już przesłano',
        dateMoved: 'Już przesłano. Datę odczytu zmieniono na dzisiejszą.',
    },
    soFar: {
        title: 'Odczytane do tej pory',
        sent: 'Przesłano',
        waiting: 'W kolejce',
        refused: 'Nie przyjęto',
    },
    warnings: {
        not_marked:
            'Plik jest zapisany i liczy się jako odczyt. Nie udało się tylko zapisać daty tego odczytu na karcie.',
        corrupt_data:
            'Plik jest zapisany, ale karta zgłasza uszkodzenie części danych. Jeśli to się powtórzy, złóż wniosek o wymianę karty.',
    },
    failed: 'Nie odczytano karty',
    errors: {
        NoReader: {
            title: 'Nie wykryto czytnika',
            advice: 'Dociśnij wtyczkę czytnika w telefonie. W niektórych telefonach trzeba włączyć OTG w ustawieniach.',
        },
        PermissionDenied: {
            title: 'Odmowa dostępu do USB',
            advice: 'Tachomira potrzebuje Twojej zgody na użycie czytnika. Udziel jej, gdy telefon zapyta.',
        },
        CardRemoved: {
            title: 'Wyjęto kartę',
            advice: 'Nic nie zapisano, a karta pozostała bez zmian. Włóż ją ponownie i nie wyjmuj do końca odczytu.',
        },
        Unreadable: {
            title: 'Karta nieczytelna',
            advice: 'Przetrzyj chip suchą ściereczką i sprawdź, czy karta jest włożona właściwą stroną. Jeśli to nie pomoże, użyj innego czytnika.',
        },
        no_card: {
            title: 'Brak karty w czytniku',
            advice: 'Wsuń kartę do oporu, chipem do przodu.',
        },
        unsupported_reader: {
            title: 'Ten czytnik nie jest obsługiwany',
            advice: 'Użyj standardowego czytnika kart chipowych USB, oznaczonego jako CCID lub PC/SC.',
        },
        not_a_tachograph_card: {
            title: 'To nie jest karta do tachografu',
            advice: INSERT_DRIVER_CARD,
        },
        workshop_card: {
            title: 'To karta warsztatowa',
            advice: INSERT_DRIVER_CARD,
        },
        control_card: {
            title: 'To karta kontrolna',
            advice: INSERT_DRIVER_CARD,
        },
        company_card: {
            title: 'To karta przedsiębiorstwa',
            advice: INSERT_DRIVER_CARD,
        },
        card_mismatch: {
            title: 'Brak uprawnień',
            advice: 'Firma ma w Twoich danych inną kartę. Jeśli ta należy do Ciebie, poproś menedżera o poprawienie numeru karty.',
        },
    },
    queue: {
        title_one: '{{count}} plik do przesłania',
        title_few: '{{count}} pliki do przesłania',
        title_many: '{{count}} plików do przesłania',
        title_other: '{{count}} pliku do przesłania',
        sending_one: 'Przesyłanie {{count}} pliku…',
        sending_few: 'Przesyłanie {{count}} plików…',
        sending_many: 'Przesyłanie {{count}} plików…',
        sending_other: 'Przesyłanie {{count}} pliku…',
        offline_one:
            '{{count}} plik w kolejce. Przesyłanie ruszy po odzyskaniu połączenia.',
        offline_few:
            '{{count}} pliki w kolejce. Przesyłanie ruszy po odzyskaniu połączenia.',
        offline_many:
            '{{count}} plików w kolejce. Przesyłanie ruszy po odzyskaniu połączenia.',
        offline_other:
            '{{count}} pliku w kolejce. Przesyłanie ruszy po odzyskaniu połączenia.',
        retrying_one:
            '{{count}} plik w kolejce. Przesyłanie ruszy, gdy tylko serwer odpowie.',
        retrying_few:
            '{{count}} pliki w kolejce. Przesyłanie ruszy, gdy tylko serwer odpowie.',
        retrying_many:
            '{{count}} plików w kolejce. Przesyłanie ruszy, gdy tylko serwer odpowie.',
        retrying_other:
            '{{count}} pliku w kolejce. Przesyłanie ruszy, gdy tylko serwer odpowie.',
        refused_one: 'Nie przyjęto {{count}} pliku.',
        refused_few: 'Nie przyjęto {{count}} plików.',
        refused_many: 'Nie przyjęto {{count}} plików.',
        refused_other: 'Nie przyjęto {{count}} pliku.',
        note: 'Przesyłanie wznawia się samo, gdy aplikacja jest otwarta, a serwer dostępny.',
        since: 'W kolejce od {{time}}',
        forCompany: 'Dla firmy {{name}}',
        sendNow: 'Prześlij teraz',
        resend: 'Prześlij ponownie: {{name}}',
        discard: 'Odrzuć',
        discardFile: 'Odrzuć: {{name}}',
        discardAll: 'Odrzuć wszystkie',
        discardRefused: 'Odrzuć nieprzyjęte pliki',
        discardTitle_one: 'Odrzucić {{count}} plik?',
        discardTitle_few: 'Odrzucić {{count}} pliki?',
        discardTitle_many: 'Odrzucić {{count}} plików?',
        discardTitle_other: 'Odrzucić {{count}} pliku?',
        discardWarning_one:
            'Twoja firma nie otrzymała tego pliku i już go nie dostanie.',
        discardWarning_few:
            'Twoja firma nie otrzymała tych plików i już ich nie dostanie.',
        discardWarning_many:
            'Twoja firma nie otrzymała tych plików i już ich nie dostanie.',
        discardWarning_other:
            'Twoja firma nie otrzymała tych plików i już ich nie dostanie.',
    },
};
