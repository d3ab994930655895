// A date may end in a full stop ("8. Apr."), so no German sentence ends with one.
export default {
    card_download: {
        missing: 'Karten-Download überfällig. Es liegt noch keiner vor.',
        overdue: 'Karten-Download überfällig. Er war am {{date}} fällig.',
        today: 'Karten-Download heute fällig.',
        ahead_one: 'Karten-Download morgen fällig ({{date}}).',
        ahead_other: 'Karten-Download in {{count}} Tagen fällig ({{date}}).',
    },
    vu_download: {
        missing: 'Fahrzeug-Download überfällig. Es liegt noch keiner vor.',
        overdue: 'Fahrzeug-Download überfällig. Er war am {{date}} fällig.',
        today: 'Fahrzeug-Download heute fällig.',
        ahead_one: 'Fahrzeug-Download morgen fällig ({{date}}).',
        ahead_other: 'Fahrzeug-Download in {{count}} Tagen fällig ({{date}}).',
    },
    calibration: {
        missing: 'Kalibrierung überfällig. Es ist kein Kalibrierdatum bekannt.',
        overdue: 'Kalibrierung überfällig. Sie war am {{date}} fällig.',
        today: 'Kalibrierung heute fällig.',
        ahead_one: 'Kalibrierung morgen fällig ({{date}}).',
        ahead_other: 'Kalibrierung in {{count}} Tagen fällig ({{date}}).',
    },
    day90: 'Gesetzlich sind nur 90 Tage erlaubt (letzter Tag: {{date}}).',
};
