export default {
    tab: 'Zdarzenia',
    groups: {
        tampering: 'Możliwa manipulacja',
        overspeed: 'Przekroczenia prędkości',
        event: 'Inne zdarzenia',
        fault: 'Usterki',
    },
    types: {
        power_cut: {
            title: 'Przerwa w zasilaniu',
            text: 'Tachograf lub czujnik ruchu nie miał zasilania, więc jazda mogła się nie zapisać. Powodem bywa rozładowany lub odłączony akumulator, ale też wyjęty bezpiecznik. Zapytaj o przyczynę i zachowaj ewentualną fakturę za naprawę.',
        },
        motion_conflict: {
            title: 'Konflikt ruchu pojazdu',
            text: 'Czujnik ruchu i drugie źródło podawały sprzeczne dane o ruchu pojazdu. Powodem bywa holowanie lub przeprawa bez symbolu „prom/pociąg”, ale też magnes na czujniku. Zapytaj o przyczynę, a jeśli to się powtórzy, zleć sprawdzenie czujnika.',
        },
        motion_data_error: {
            title: 'Utrata sygnału czujnika ruchu',
            text: 'Sygnał z czujnika ruchu zanikł lub był niewiarygodny. Powodem bywa zużyty przewód, ale też odłączenie czujnika. Zleć warsztatowi sprawdzenie przewodu i plomb.',
        },
        gnss_anomaly: {
            title: 'Niewiarygodny sygnał satelitarny',
            text: 'Tachograf wykrył zagłuszony lub fałszywy sygnał satelitarny. Przyczyna może leżeć poza pojazdem albo w urządzeniu na pokładzie. Zapytaj kierowcę, gdzie to się stało.',
        },
        unit_security: {
            title: 'Naruszenie zabezpieczeń tachografu',
            text: 'Tachograf wykrył coś, co może być próbą manipulacji. Powodem bywa też wadliwa karta lub część. Zleć sprawdzenie zatwierdzonemu warsztatowi.',
        },
        sensor_security: {
            title: 'Naruszenie zabezpieczeń czujnika ruchu',
            text: 'Czujnik ruchu zgłosił coś, co może być próbą manipulacji. Zleć zatwierdzonemu warsztatowi sprawdzenie czujnika i plomb.',
        },
        overspeed: {
            title: 'Przekroczenie prędkości',
            text: 'Pojazd przez ponad minutę jechał szybciej, niż pozwala limit ustawiony w tachografie. Porozmawiaj z kierowcą, a jeśli zdarza się to na płaskiej drodze, zleć sprawdzenie ogranicznika prędkości.',
        },
        driving_without_card: {
            title: 'Jazda bez właściwej karty',
            text: 'Pojazd poruszał się bez ważnej karty kierowcy w gnieździe kierowcy albo w drugim gnieździe była karta, z którą nie wolno jechać.',
        },
        insertion_while_driving: {
            title: 'Włożenie karty podczas jazdy',
            text: 'Kartę włożono, gdy pojazd już jechał. Musi być w tachografie, zanim pojazd ruszy.',
        },
        invalid_card: {
            title: 'Włożenie nieważnej karty',
            text: 'Tachograf odrzucił kartę przeterminowaną, jeszcze nieważną, zastąpioną nową lub uszkodzoną. Sprawdź daty na karcie i wyczyść chip.',
        },
        card_conflict: {
            title: 'Konflikt kart',
            text: 'W gniazdach były dwie karty, których nie wolno używać razem, na przykład karta kierowcy i karta warsztatowa.',
        },
        card_not_closed: {
            title: 'Nieprawidłowe wyjęcie karty',
            text: 'Kartę wyjęto, zanim tachograf skończył zapisywać na niej dane. Sprawdź, czy w zapisie kierowcy nie ma w tym czasie luki.',
        },
        time_overlap: {
            title: 'Różny czas w dwóch tachografach',
            text: 'Godzina włożenia karty jest wcześniejsza niż jej ostatniego wyjęcia. Jeden z dwóch tachografów ma błędny czas, który może ustawić warsztat.',
        },
        time_conflict: {
            title: 'Błędny czas w tachografie',
            text: 'Zegar tachografu odbiegał od czasu satelitarnego. Jeśli to się powtórzy, zleć sprawdzenie warsztatowi.',
        },
        no_position: {
            title: 'Brak pozycji satelitarnej',
            text: 'Tachograf przez ponad trzy godziny jazdy nie znał pozycji. Sprawdź, czy nic nie zasłania urządzenia ani anteny.',
        },
        gnss_error: {
            title: 'Odbiornik satelitarny nie odpowiadał',
            text: 'Przez ponad 20 minut jazdy tachograf nie mógł połączyć się z odbiornikiem satelitarnym. Zleć warsztatowi sprawdzenie połączenia.',
        },
        radio_error: {
            title: 'Moduł zdalnej kontroli nie odpowiadał',
            text: 'Tachograf nie mógł połączyć się z modułem radiowym, przez który służby sprawdzają przejeżdżające pojazdy. Zleć warsztatowi sprawdzenie połączenia.',
        },
        unit_fault: {
            title: 'Usterka tachografu',
            text: 'Część tachografu przestała działać. Niesprawny tachograf trzeba jak najszybciej naprawić w zatwierdzonym warsztacie, a jeśli pojazd nie może wrócić w ciągu tygodnia – w trasie. Do tego czasu kierowca notuje odręcznie to, co się nie zapisuje.',
        },
        card_fault: {
            title: 'Usterka karty',
            text: 'Karta przestała działać podczas używania. Jeśli wadliwa jest sama karta, kierowca musi w ciągu 7 dni złożyć wniosek o nową, a do jej otrzymania robić wydruki.',
        },
        other: {
            title: 'Zdarzenie niestandardowe',
            text: 'Warsztat może sprawdzić ten kod w instrukcji producenta.',
        },
    },
    codes: {
        x11: 'Nie rozpoznano czujnika ruchu',
        x12: 'Nie potwierdzono autentyczności karty',
        x13: 'Zamiana czujnika ruchu',
        x17: 'Otwarcie obudowy tachografu',
        x24: 'Otwarcie obudowy czujnika ruchu',
        x31: 'Usterka wewnętrzna tachografu',
        x32: 'Usterka drukarki',
        x33: 'Usterka wyświetlacza',
        x34: 'Usterka odczytu danych',
        x35: 'Usterka czujnika ruchu',
    },
    speed: '{{speed}}\u00a0km/h',
    seconds: '{{seconds}}\u00a0s',
    notEnded: 'Nie zapisano końca',
    facts: {
        lasted: 'Czas trwania',
        topSpeed: 'Prędkość maks.',
        averageSpeed: 'Prędkość średnia',
        code: 'Kod dla warsztatu',
    },
    noCard: 'Bez włożonej karty',
    more: 'Pokaż więcej zdarzeń',
    showAll: 'Pokaż wszystkie zdarzenia',
    showingAll: 'To zdarzenia ze wszystkich dni.',
    showRange: 'Tylko wybrane dni',
    empty: {
        title: 'Brak zdarzeń i usterek',
        range: 'W plikach nie ma zdarzeń, usterek ani przekroczeń prędkości z tych dni.',
        all: 'W plikach nie ma żadnych zdarzeń, usterek ani przekroczeń prędkości.',
    },
};
