export default {
    vehicle: 'Vehículo',
    add: 'Añadir vehículo',
    edit: 'Editar vehículo',
    search: 'Matrícula, bastidor o n.º de serie',
    details: 'Detalles',
    plate: 'Matrícula',
    vin: 'Bastidor (VIN)',
    serial: 'Número de serie del tacógrafo',
    lastCalibration: 'Último calibrado',
    unknown: 'Aún no consta',
    empty: {
        title: 'Aún no hay vehículos',
        text: 'Añade un vehículo o sube los archivos de vehículo que ya tienes. La matrícula, el bastidor y el calibrado se toman de los archivos.',
    },
    noMatch: {
        title: 'Ningún vehículo coincide',
        text: 'Prueba con parte de la matrícula o del bastidor, o con otro filtro.',
    },
    form: {
        vinHint: '17 caracteres, campo E del permiso de circulación.',
        serialHint: 'Opcional. Se rellena con el primer archivo.',
        calibrationHint:
            'La fecha de la placa del taller. Si la dejas vacía, se rellena con el primer archivo.',
        calibrationInFiles:
            'Los archivos del vehículo indican el {{date}}. Cuenta la fecha más reciente.',
    },
    download: {
        title: 'Descarga del vehículo',
        duty: 'El tacógrafo debe descargarse al menos cada 3 meses. Inserta la tarjeta de empresa, descarga todos los días transcurridos desde la última vez y sube el archivo.',
    },
    calibration: {
        title: 'Registrar un calibrado',
        duty: 'Un taller autorizado debe revisar y calibrar el tacógrafo cada 2 años. Introduce la fecha cuando esté hecho.',
    },
    missing: {
        title: 'Días que faltan',
        count_one: 'Falta {{count}} día',
        count_other: 'Faltan {{count}} días',
        days_one: '{{count}} día',
        days_other: '{{count}} días',
        between: 'Entre los archivos de este vehículo',
        remedy: 'Estos días no están en ningún archivo. Descárgalos del tacógrafo, que guarda alrededor de un año, y sube el archivo. Las fechas van en UTC, como en el tacógrafo.',
    },
    retire: {
        action: 'Eliminar vehículo',
        title: '¿Eliminar {{name}}?',
        goes: 'Su lugar en la lista, sus plazos de descarga y calibrado, y sus recordatorios.',
        stays: 'Sus archivos y las actividades de los conductores que contienen, porque la ley exige conservar los registros 12 meses. Puedes reactivarlo cuando quieras.',
        done: 'Se ha eliminado {{name}}',
    },
    retired: {
        count_one: '{{count}} vehículo eliminado',
        count_other: '{{count}} vehículos eliminados',
        since: 'Eliminado el {{date}}',
    },
};
