export default {
    vehicle: 'Pojazd',
    add: 'Dodaj pojazd',
    edit: 'Edytuj pojazd',
    search: 'Nr rej., VIN lub nr seryjny',
    details: 'Szczegóły',
    plate: 'Nr rejestracyjny',
    vin: 'VIN',
    serial: 'Numer seryjny tachografu',
    lastCalibration: 'Ostatnia kalibracja',
    unknown: 'Brak danych',
    empty: {
        title: 'Nie ma jeszcze pojazdów',
        text: 'Dodaj pojazd lub prześlij pliki pojazdów, które już masz. Numer rejestracyjny, VIN i kalibracja zostaną uzupełnione z plików.',
    },
    noMatch: {
        title: 'Nie znaleziono pojazdu',
        text: 'Wpisz część numeru rejestracyjnego lub VIN albo zmień filtr.',
    },
    form: {
        vinHint: '17 znaków, pole E w dowodzie rejestracyjnym.',
        serialHint: 'Opcjonalnie. Uzupełni się z pierwszego pliku.',
        calibrationHint:
            'Data z tabliczki pomiarowej warsztatu. Puste pole uzupełni się z pierwszego pliku.',
        calibrationInFiles:
            'Pliki pojazdu podają datę {{date}}. Liczy się późniejsza.',
    },
    download: {
        title: 'Odczyt tachografu',
        duty: 'Tachograf trzeba odczytywać nie rzadziej niż co 3 miesiące. Włóż kartę przedsiębiorstwa, odczytaj wszystkie dni od ostatniego razu i prześlij plik.',
    },
    calibration: {
        title: 'Zapisz kalibrację',
        duty: 'Zatwierdzony warsztat musi co 2 lata wykonać przegląd i kalibrację tachografu. Potem wpisz datę.',
    },
    missing: {
        title: 'Brakujące dni',
        count_one: 'Brakuje {{count}} dnia',
        count_few: 'Brakuje {{count}} dni',
        count_many: 'Brakuje {{count}} dni',
        count_other: 'Brakuje {{count}} dnia',
        days_one: '{{count}} dzień',
        days_few: '{{count}} dni',
        days_many: '{{count}} dni',
        days_other: '{{count}} dnia',
        between: 'Między plikami tego pojazdu',
        remedy: 'Tych dni nie ma w żadnym pliku. Odczytaj je z tachografu, który przechowuje dane z około roku, i prześlij plik. Daty są w UTC, tak jak w tachografie.',
    },
    retire: {
        action: 'Usuń pojazd',
        title: 'Usunąć pojazd {{name}}?',
        goes: 'Miejsce na liście, terminy odczytu i kalibracji oraz przypomnienia o nich.',
        stays: 'Pliki i zapisane w nich czynności kierowców, bo przepisy wymagają przechowywania zapisów przez 12 miesięcy. Pojazd możesz w każdej chwili przywrócić.',
        done: 'Usunięto pojazd {{name}}',
    },
    retired: {
        count_one: '{{count}} usunięty pojazd',
        count_few: '{{count}} usunięte pojazdy',
        count_many: '{{count}} usuniętych pojazdów',
        count_other: '{{count}} usuniętego pojazdu',
        since: 'Usunięto {{date}}',
    },
};
