export default {
    card_download: {
        missing: 'Odczyt karty po terminie. Nie odnotowano żadnego odczytu.',
        overdue: 'Termin odczytu karty minął {{date}}.',
        today: 'Termin odczytu karty mija dziś.',
        ahead_one: 'Termin odczytu karty mija jutro, {{date}}.',
        ahead_few: 'Termin odczytu karty mija za {{count}} dni, {{date}}.',
        ahead_many: 'Termin odczytu karty mija za {{count}} dni, {{date}}.',
        ahead_other: 'Termin odczytu karty mija za {{count}} dnia, {{date}}.',
    },
    vu_download: {
        missing:
            'Odczyt tachografu po terminie. Nie odnotowano żadnego odczytu.',
        overdue: 'Termin odczytu tachografu minął {{date}}.',
        today: 'Termin odczytu tachografu mija dziś.',
        ahead_one: 'Termin odczytu tachografu mija jutro, {{date}}.',
        ahead_few: 'Termin odczytu tachografu mija za {{count}} dni, {{date}}.',
        ahead_many:
            'Termin odczytu tachografu mija za {{count}} dni, {{date}}.',
        ahead_other:
            'Termin odczytu tachografu mija za {{count}} dnia, {{date}}.',
    },
    calibration: {
        missing: 'Kalibracja po terminie. Data kalibracji nie jest znana.',
        overdue: 'Termin kalibracji minął {{date}}.',
        today: 'Termin kalibracji mija dziś.',
        ahead_one: 'Termin kalibracji mija jutro, {{date}}.',
        ahead_few: 'Termin kalibracji mija za {{count}} dni, {{date}}.',
        ahead_many: 'Termin kalibracji mija za {{count}} dni, {{date}}.',
        ahead_other: 'Termin kalibracji mija za {{count}} dnia, {{date}}.',
    },
    day90: 'Przepisy dopuszczają tylko 90 dni, a 90. dzień to {{date}}.',
};
