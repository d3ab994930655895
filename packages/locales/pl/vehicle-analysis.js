export default {
    title: 'Analiza pojazdu',
    toExplain: 'Do wyjaśnienia',
    km: '{{km}}\u00a0km',
    distance: 'Dystans',
    withoutCard: 'Bez karty',
    withoutCardFor: '{{duration}} bez karty',
    drivers: {
        title: 'Kto prowadził',
        tab: 'Kierowcy',
        none: 'W tych dniach nie włożono żadnej karty',
        stranger: 'Spoza floty',
        workshop: 'Karta warsztatowa',
        unnamed: 'Karta bez nazwiska',
        coDriver: 'Gniazdo drugiego kierowcy',
    },
    kinds: {
        driving: {
            group: 'Jazda bez karty',
            text: 'Pojazd jechał bez karty w gnieździe kierowcy, więc tego czasu nie ma w niczyim zapisie. Inspektor zapyta, kto prowadził i dlaczego.',
        },
        card: {
            group: 'Karty spoza floty',
            text: 'Tej karty użyto w pojeździe, ale nie należy do żadnego z Twoich kierowców. Dodaj kierowcę, aby sprawdzać jego godziny, albo zanotuj, dlaczego nie należy do floty.',
        },
        distance: {
            group: 'Kilometry bez pokrycia na kartach',
            title: '{{distance}} bez zapisanej jazdy',
            text: 'Stan licznika wzrósł, choć nie było karty ani zapisu jazdy. Powodem bywa wiele przejazdów krótszych niż minuta albo ustawienie licznika w warsztacie. Możliwa jest też manipulacja.',
        },
        missing_days: {
            title: '{{distance}} w dniach bez pliku',
            text: 'Stan licznika wzrósł w dniach, których nie ma w żadnym pliku tego pojazdu. Odczytaj te dni z tachografu, aby zobaczyć, kto prowadził.',
        },
    },
    outOfScope:
        'Tachograf był w trybie „OUT”, przeznaczonym do jazdy nieobjętej przepisami, na przykład po terenie prywatnym. Karta nie jest wtedy potrzebna, ale inspektor może zapytać o ten przejazd.',
    yardMoves_one: '{{count}} krótki manewr na placu',
    yardMoves_few: '{{count}} krótkie manewry na placu',
    yardMoves_many: '{{count}} krótkich manewrów na placu',
    yardMoves_other: '{{count}} krótkiego manewru na placu',
    cardBefore: 'Poprzednia karta',
    cardAfter: 'Następna karta',
    noReason: 'Brak powodu',
    addDriver: 'Dodaj',
    addDriverNamed: 'Dodaj kierowcę: {{name}}',
    added: '{{name}} jest teraz we flocie',
    note: {
        add: 'Podaj powód',
        another: 'Dodaj notatkę',
        reason: 'Powód',
        hint: 'Kto prowadził i jakie dokumenty to potwierdzają.',
        deleteMessage: 'Zapis tachografu pozostanie.',
    },
    reasons: {
        yard: 'Plac lub teren prywatny',
        workshop: 'Warsztat lub jazda próbna',
        out_of_scope: 'Przewóz wyłączony',
        card_problem: 'Karta zgubiona lub uszkodzona',
        card_forgotten: 'Nie włożono karty',
        outside_driver: 'Kierowca z zewnątrz',
        hired_out: 'Pojazd oddany w najem',
        other: 'Coś innego',
    },
    empty: {
        noData: 'Brak danych pojazdu',
        noDataMessage:
            'Prześlij plik z tachografu tego pojazdu, aby zobaczyć, kto nim jeździł i ile przejechał.',
        questions: 'Nie ma nic do wyjaśnienia',
        questionsMessage:
            'Cała jazda zapisana w tych dniach odbyła się z kartą, a wszyscy kierowcy są we flocie.',
    },
};
