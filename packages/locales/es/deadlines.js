export default {
    card_download: {
        missing: 'Descarga de la tarjeta vencida. No consta ninguna descarga.',
        overdue: 'La descarga de la tarjeta venció el {{date}}.',
        today: 'La descarga de la tarjeta vence hoy.',
        ahead_one: 'La descarga de la tarjeta vence mañana, {{date}}.',
        ahead_other:
            'La descarga de la tarjeta vence en {{count}} días, el {{date}}.',
    },
    vu_download: {
        missing: 'Descarga del vehículo vencida. No consta ninguna descarga.',
        overdue: 'La descarga del vehículo venció el {{date}}.',
        today: 'La descarga del vehículo vence hoy.',
        ahead_one: 'La descarga del vehículo vence mañana, {{date}}.',
        ahead_other:
            'La descarga del vehículo vence en {{count}} días, el {{date}}.',
    },
    calibration: {
        missing: 'Calibrado vencido. No consta ninguna fecha de calibrado.',
        overdue: 'El calibrado venció el {{date}}.',
        today: 'El calibrado vence hoy.',
        ahead_one: 'El calibrado vence mañana, {{date}}.',
        ahead_other: 'El calibrado vence en {{count}} días, el {{date}}.',
    },
    day90: 'La ley solo permite 90 días, que se cumplen el {{date}}.',
};
