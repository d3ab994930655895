export default {
    verdict: {
        overdue_one: '{{count}} plazo vencido',
        overdue_other: '{{count}} plazos vencidos',
        dueSoon_one: '{{count}} vence pronto',
        dueSoon_other: '{{count}} vencen pronto',
        drivers_one: '{{count}} conductor',
        drivers_other: '{{count}} conductores',
        vehicles_one: '{{count}} vehículo',
        vehicles_other: '{{count}} vehículos',
        clear: 'Todo en orden',
        empty: 'Los plazos empiezan con tu primer conductor o vehículo.',
    },
    tones: { bad: 'Urgente', soon: 'Revisar pronto' },
    next: 'Próximos plazos',
    andMore: '{{names}} y {{number}} más',
    kinds: {
        card_download_overdue: 'Descargas de tarjeta vencidas',
        vu_download_overdue: 'Descargas de vehículo vencidas',
        calibration_overdue: 'Calibrados vencidos',
        open_infractions: 'Conductores con infracciones sin revisar',
        files_not_valid: 'Archivos sin firma válida',
        files_deleted: 'Archivos eliminados por conductores',
        card_download_due_soon: 'Descargas de tarjeta por vencer',
        vu_download_due_soon: 'Descargas de vehículo por vencer',
        calibration_due_soon: 'Calibrados por vencer',
        card_expiry: 'Tarjetas por renovar',
        missing_days: 'Vehículos a los que faltan días',
        remote_silent: 'Fuentes remotas inactivas',
        files_failed: 'Archivos que no se han podido leer',
        files_unassigned: 'Archivos sin asignar',
    },
    files: {
        untrusted:
            'El archivo del {{date}} no tiene firma válida. Vuelve a descargarlo.',
        failed: 'No se ha podido leer el archivo del {{date}}',
        unassigned: 'El archivo del {{date}} sigue sin asignar',
        deleted: '{{name}} eliminó un archivo el {{date}}',
    },
    remote: {
        since: 'La fuente remota no envía nada desde el {{date}}',
        never: 'La fuente remota nunca ha enviado un archivo',
    },
    steps: {
        title: 'Primeros pasos',
        upload: {
            title: 'Sube los archivos que ya tienes',
            text: 'Archivos sueltos o un ZIP entero. Con ellos puedes crear conductores y vehículos sin escribir nada.',
        },
        driver: {
            title: 'Invita a un conductor',
            text: 'Con un código, podrá leer su tarjeta y ver sus horas.',
        },
        vehicle: {
            title: 'Añade un vehículo',
            text: 'Te avisamos antes de que venzan su descarga y su calibrado.',
        },
    },
};
