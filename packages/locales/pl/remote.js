export default {
    title: 'Źródła zdalne',
    summary: 'Pliki, które przychodzą same',
    note: 'Pliki ze źródła są przypisywane i analizowane jak wszystkie inne. Źródło, które przez tydzień nic nie prześle, pojawi się na ekranie Start.',
    empty: {
        title: 'Nie ma jeszcze źródeł zdalnych',
        text: 'Jeśli urządzenie telematyczne odczytuje Twoje tachografy i karty, jego portal może przekazywać pliki tutaj. Dodaj źródło, aby dostać dla niego dane logowania.',
    },
    add: 'Dodaj źródło',
    name: 'Nazwa',
    nameHint: 'Portal lub skrypt, który będzie przesyłać pliki',
    rename: 'Zmień nazwę',
    state: {
        receiving: 'Aktywne',
        waiting: 'Oczekuje',
        silent: 'Nieaktywne',
        failing: 'Błędy',
    },
    lastDelivery: 'Ostatni plik: {{time}}',
    noDelivery: 'Nic jeszcze nie dotarło',
    silentAdvice:
        'Od tygodnia nic nie dotarło. Sprawdź w portalu, czy przekazywanie jest włączone i czy dane zgadzają się z podanymi tutaj.',
    failures: {
        title: 'Ostatnie błędy',
        count_one: 'Ostatnio {{count}} błąd',
        count_few: 'Ostatnio {{count}} błędy',
        count_many: 'Ostatnio {{count}} błędów',
        count_other: 'Ostatnio {{count}} błędu',
        when_one: '{{time}}',
        when_few: '{{count}} razy, ostatnio {{time}}',
        when_many: '{{count}} razy, ostatnio {{time}}',
        when_other: '{{count}} raza, ostatnio {{time}}',
        otherFile:
            'To nie jest plik z tachografu. Ustaw portal tak, aby przesyłał tylko nieskompresowane pliki kart i pojazdów.',
    },
    created: {
        title: 'Skopiuj klucz teraz',
        text: 'Nie zostanie pokazany ponownie. Kto go ma, może przesyłać pliki do Twojej firmy jako {{name}} i nic poza tym.',
        done: 'Klucz jest zapisany',
    },
    secret: 'Tajny klucz',
    sftp: {
        title: 'Dla portalu: SFTP',
        text: 'Wklej te dane w jego ustawieniach przekazywania plików. Hasłem jest tajny klucz. Folder nie jest potrzebny.',
        host: 'Adres',
        port: 'Port',
        username: 'Nazwa użytkownika',
        fingerprint: 'Odcisk klucza hosta',
        off: 'SFTP jest wyłączone na tym serwerze. Administrator serwera może je włączyć ustawieniem SFTP_PORT.',
    },
    https: {
        title: 'Dla skryptu: HTTPS',
        text: 'W miejsce {{file}} wstaw swój plik.',
        textWithoutSecret:
            'W miejsce {{secret}} wstaw klucz, a w miejsce {{file}} swój plik.',
        command: 'Polecenie',
    },
    lostSecret: 'W razie utraty klucza unieważnij to źródło i dodaj nowe.',
    revoke: {
        action: 'Unieważnij',
        question: 'Unieważnić źródło {{name}}?',
        message:
            'Jego klucz od razu przestanie działać i nie da się go przywrócić. Przesłane pliki zostaną.',
        confirm: 'Unieważnij',
    },
};
