export default {
    title: 'Análisis del vehículo',
    toExplain: 'Por aclarar',
    km: '{{km}}\u00a0km',
    distance: 'Distancia',
    withoutCard: 'Sin tarjeta',
    withoutCardFor: '{{duration}} sin tarjeta',
    drivers: {
        title: 'Quién condujo',
        tab: 'Conductores',
        none: 'No se insertó ninguna tarjeta en estos días',
        stranger: 'No es de la flota',
        workshop: 'Tarjeta de taller',
        unnamed: 'Tarjeta sin nombre',
        coDriver: 'Ranura del segundo conductor',
    },
    kinds: {
        driving: {
            group: 'Conducción sin tarjeta',
            text: 'El vehículo circuló sin tarjeta en la ranura del conductor, así que este tiempo no figura en el registro de nadie. La inspección preguntará quién condujo y por qué.',
        },
        card: {
            group: 'Tarjetas ajenas a la flota',
            text: 'Esta tarjeta se usó en el vehículo, pero no es de ninguno de tus conductores. Añade a su titular para comprobar sus horas, o anota por qué no es de tu flota.',
        },
        distance: {
            group: 'Kilómetros que ninguna tarjeta justifica',
            title: '{{distance}} sin conducción registrada',
            text: 'El cuentakilómetros avanzó sin tarjeta insertada y sin conducción registrada. Ocurre con muchas maniobras de menos de un minuto, o cuando un taller ajusta el cuentakilómetros. También puede ser una manipulación.',
        },
        missing_days: {
            title: '{{distance}} en días sin archivo',
            text: 'El cuentakilómetros avanzó en días que no están en ningún archivo de este vehículo. Descarga esos días del tacógrafo para ver quién condujo.',
        },
    },
    outOfScope:
        'El tacógrafo estaba en «fuera de ámbito», para la conducción a la que no se aplican las normas, como en un recinto privado. No hace falta tarjeta, pero la inspección puede preguntar el motivo.',
    yardMoves_one: '{{count}} maniobra corta',
    yardMoves_other: '{{count}} maniobras cortas',
    cardBefore: 'Tarjeta anterior',
    cardAfter: 'Tarjeta siguiente',
    noReason: 'Falta el motivo',
    addDriver: 'Añadir conductor',
    addDriverNamed: 'Añadir conductor: {{name}}',
    added: '{{name}} ya está en la flota',
    note: {
        add: 'Anotar el motivo',
        another: 'Añadir otra nota',
        reason: 'Motivo',
        hint: 'Quién condujo y qué documento lo acredita, si lo hay.',
        deleteMessage: 'Lo que registró el tacógrafo se conserva.',
    },
    reasons: {
        yard: 'Base o recinto privado',
        workshop: 'Taller o prueba en carretera',
        out_of_scope: 'Trayecto exento',
        card_problem: 'Tarjeta perdida o defectuosa',
        card_forgotten: 'Tarjeta sin insertar',
        outside_driver: 'Conductor externo',
        hired_out: 'Vehículo alquilado a terceros',
        other: 'Otro motivo',
    },
    empty: {
        noData: 'Aún no hay datos del vehículo',
        noDataMessage:
            'Sube una descarga del tacógrafo de este vehículo para ver quién lo condujo y qué distancia recorrió.',
        questions: 'Nada que aclarar',
        questionsMessage:
            'Toda la conducción registrada en estos días se hizo con tarjeta, y todos los conductores están en la flota.',
    },
};
