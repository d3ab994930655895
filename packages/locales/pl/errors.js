export default {
    required: 'Wypełnij to pole.',
    invalid: 'Nie można użyć tej wartości.',
    invalid_characters: 'Usuń ukryte znaki sterujące lub wpisz tekst ponownie.',
    too_long: 'Ten tekst jest za długi.',
    out_of_range: 'Ta liczba jest poza zakresem.',
    invalid_date: 'Wpisz prawidłową datę.',
    date_in_future: 'To data z przyszłości.',
    invalid_email: 'Wpisz adres e-mail, np. nazwa@example.com.',
    password_too_short: 'Użyj co najmniej 8 znaków.',
    invalid_card_number:
        'Numer karty ma 16 liter i cyfr. To pole 5b na karcie.',
    invalid_vin: 'VIN ma 17 liter i cyfr.',
    invalid_code: 'Kod ma 8 znaków.',
    invalid_country: 'Wybierz kraj.',
    invalid_time_zone: 'Wybierz strefę czasową.',
    bands_out_of_order:
        'Próg naruszeń poważnych nie może być niższy niż drobnych.',
    night_is_empty:
        'Pora nocna musi kończyć się o innej godzinie, niż się zaczyna.',
    invalid_input:
        'Niektórych danych brakuje lub są błędne. Sprawdź je i spróbuj ponownie.',
    bad_request: 'Serwer nie mógł odczytać żądania. Spróbuj ponownie.',
    request_too_large: 'Żądanie jest za duże.',
    unauthorized: 'Sesja wygasła. Zaloguj się ponownie.',
    not_allowed: 'Brak uprawnień',
    not_a_member: 'Brak uprawnień. Nie należysz do tej firmy.',
    company_required: 'Najpierw wybierz firmę.',
    not_found: 'Nie znaleziono tej pozycji. Mogła zostać usunięta.',
    too_many_tries: 'Zbyt wiele prób. Odczekaj chwilę i spróbuj ponownie.',
    unavailable: 'Serwer jest teraz niedostępny. Spróbuj za chwilę.',
    server_error: 'Wystąpił błąd serwera. Spróbuj ponownie.',
    email_taken:
        'Konto z tym adresem już istnieje. Zaloguj się lub zresetuj hasło.',
    wrong_credentials: 'Błędny adres e-mail lub hasło.',
    wrong_password: 'To nie jest Twoje obecne hasło.',
    wrong_reset_code:
        'Kod jest błędny lub wygasł. Sprawdź go albo poproś o nowy.',
    invite_not_found:
        'Kod jest błędny, został użyty lub wygasł. Poproś menedżera o nowy.',
    already_member: 'Należysz już do tej firmy, więc kod nie został użyty.',
    last_manager:
        'Firma musi mieć menedżera. Najpierw nadaj tę rolę innej osobie.',
    driver_has_account: 'Ten kierowca ma już konto w firmie.',
    driver_has_left: 'Ten kierowca już tu nie pracuje. Najpierw go przywróć.',
    card_taken: 'Tę kartę ma już inny kierowca.',
    card_of_left_driver:
        'Ta karta należy do byłego kierowcy. Zamiast dodawać, przywróć go.',
    vin_taken: 'Ten VIN jest już przypisany do innego pojazdu.',

    empty_file:
        'Ten plik jest pusty. Odczytaj ponownie kartę lub tachograf i prześlij nowy plik.',
    not_a_tachograph_file:
        'To nie jest plik z tachografu. Wybierz plik zapisany przez czytnik kart lub urządzenie do odczytu. Jego nazwa zwykle kończy się na .ddd, .tgd, .c1b lub .v1b.',
    file_cut_short:
        'Odczyt został przerwany. Powtórz go i nie wyjmuj karty ani urządzenia do odczytu, dopóki się nie skończy.',
    no_identity:
        'Z pliku nie wynika, z której karty lub pojazdu pochodzi. Powtórz odczyt, zaznaczając wszystkie dane.',
    no_activity_data:
        'Kartę odczytano bez czynności. Powtórz odczyt, zaznaczając wszystkie dane.',
    company_card:
        'Ten plik pochodzi z karty przedsiębiorstwa, na której nie ma czasu jazdy. Użyj karty kierowcy.',
    workshop_card:
        'Ten plik pochodzi z karty warsztatowej. Użyj karty kierowcy.',
    control_card: 'Ten plik pochodzi z karty kontrolnej. Użyj karty kierowcy.',
    too_many_records:
        'Ten plik zawiera więcej, niż mieści karta lub tachograf. Powtórz odczyt, a dla pojazdu wybierz krótszy okres.',
    warnings: {
        cut_short:
            'Odczyt został przerwany, więc brakuje końca pliku. Powtórz odczyt, aby uzyskać resztę.',
        stray_bytes:
            'Urządzenie do odczytu dodało własne bajty. Zostały pominięte.',
        missing_blocks:
            'Części karty nie odczytano, więc może brakować zdarzeń, miejsc lub przepraw promowych. Powtórz odczyt, zaznaczając wszystkie dane.',
        damaged_blocks:
            'Część pliku jest uszkodzona i została pominięta, więc może brakować dni lub zdarzeń. Powtórz odczyt, aby je uzyskać.',
        damaged_days:
            'Niektóre dni w tym pliku są uszkodzone. Czas, którego nie dało się odczytać, jest oznaczony jako nieznany.',
        impossible_dates:
            'Pominięto zapisy z niemożliwymi datami. Jeśli to się powtórzy, zleć sprawdzenie zegara tachografu.',
        mixed_cards:
            'Plik zawiera też dane z innej karty, które pominięto. Odczytaj kartę ponownie.',
    },
    signatureCauses: {
        bad_signature:
            'Dane nie zgadzają się z podpisem. Zostały zmienione lub uszkodzone po odczycie z karty lub tachografu.',
        bad_certificate:
            'Certyfikat w tym pliku jest uszkodzony lub nie został wydany dla tego rodzaju karty lub tachografu.',
        broken_block:
            'Część pliku została zmieniona lub uszkodzona po odczycie z tachografu.',
        unreadable: 'Ten plik nie zawiera niczego, co można sprawdzić.',
        too_many_blocks:
            'Plik obejmuje zbyt wiele dni, by sprawdzić wszystkie. Odczytaj krótszy okres.',
        missing_signatures:
            'Urządzenie do odczytu nie zapisało wszystkich podpisów.',
        missing_blocks: 'Brakuje części danych wymaganych w każdym odczycie.',
        missing_certificates:
            'Urządzenie do odczytu nie zapisało certyfikatów potrzebnych do weryfikacji.',
        unknown_root:
            'Certyfikaty w tym pliku nie prowadzą do żadnego europejskiego klucza głównego znanego aplikacji Tachomira.',
    },

    offline: 'Brak połączenia. Sprawdź sieć i spróbuj ponownie.',
    timeout: 'Serwer zbyt długo nie odpowiadał. Spróbuj ponownie.',
    bad_reply:
        'Ta wersja nie potrafi odczytać odpowiedzi serwera. Zaktualizuj aplikację i spróbuj ponownie.',
    no_server:
        'Ta kompilacja aplikacji nie ma adresu serwera. Zbuduj ją ponownie z ustawionym API_URL.',
    screen_not_loaded:
        'Sprawdź połączenie. Jeśli aplikację właśnie zaktualizowano, odśwież stronę.',
    unexpected: 'Coś poszło nie tak. Spróbuj ponownie.',
    whole_minutes: 'Wpisz pełną liczbę minut.',

    already_uploaded: 'Już przesłano',
    storage_full:
        'Nie udało się zapisać pliku na tym urządzeniu. Zwolnij miejsce i spróbuj ponownie.',
    file_missing:
        'Tego pliku nie ma już na urządzeniu. Ponownie odczytaj kartę lub wybierz plik.',
    card_mismatch:
        'Brak uprawnień: to nie Twoja karta. Jeśli jednak jest Twoja, poproś menedżera o sprawdzenie numeru karty w Twoich danych.',
    checksum_mismatch:
        'Plik zmienił się podczas przesyłania, więc nie został zapisany. Prześlij go ponownie.',
    choose_one_owner:
        'Wybierz kierowcę lub pojazd albo dodaj nową pozycję na podstawie pliku.',
    download_before_record:
        'Data odczytu nie może być wcześniejsza niż najnowszy zapis w pliku.',
    download_in_future: 'Data odczytu nie może wypadać w przyszłości.',
    file_not_parsed:
        'Nie udało się odczytać tego pliku, więc nie można go zmienić. Możesz go usunąć.',
    file_too_large:
        'Ten plik ma ponad 5 MB. Odczytaj krótszy okres i prześlij nowy plik.',
    file_unreadable:
        'Ten plik jest nieczytelny. Odczytaj ponownie kartę lub tachograf.',
    wrong_secret: 'Klucz jest błędny lub jego źródło zostało unieważnione.',
    transfer_broken:
        'Plik nie dotarł w całości, więc nie został zapisany. Prześlij go od początku.',
    too_many_at_once: 'Za dużo plików naraz. Przesyłaj mniej jednocześnie.',
    invalid_path: 'Nazwa pliku lub folderu jest za długa albo niedozwolona.',
    invalid_upload:
        'Prześlij jeden plik jako część „file” formularza multipart.',
    nothing_to_explain:
        'W zapisie pojazdu już tego nie ma, więc notatka nie jest potrzebna.',
    not_a_gap: 'W tym czasie nie ma luki. Mógł ją wypełnić nowszy plik.',
    link_expired:
        'Ten link został użyty lub wygasł. Rozpocznij pobieranie ponownie.',
    too_many_rows:
        'Arkusz mieści do 62\u00a0000 dni kierowców. Wybierz krótszy okres.',
    statement_too_long:
        'Protokół obejmuje najwyżej rok. Wybierz krótszy okres.',
    nothing_recorded: 'W tych dniach nie ma zapisu dla tego kierowcy.',
    no_statements: 'Za te dni nie wystawiono żadnego protokołu.',
    already_acknowledged:
        'Ten protokół został potwierdzony, więc nie można go już zmienić.',
    range_reversed: 'Ostatni dzień nie może wypadać przed pierwszym.',
    range_too_long: 'Wybierz daty odległe najwyżej o 2000 dni.',
    wrong_owner_kind:
        'Plik karty przypisuje się do kierowcy, a plik pojazdu do pojazdu.',
};
