export default {
    title: 'Control en carretera',
    cardRead: 'Lectura: {{time}}',
    cardReadToday: 'Lectura: hoy, {{time}}',
    language: 'Idioma para el agente',
    recent: 'Hoy y los 28 días anteriores',
    earlier: 'Los 28 días previos',
    officerMayCheck: 'Un agente puede revisar 56 días.',
    verdict: {
        pass: 'Sin infracciones',
        cannot_tell: 'No concluyente',
        infractions_one: '{{count}} infracción',
        infractions_other: '{{count}} infracciones',
    },
    holdsUntil: 'Con datos hasta el {{time}}',
    causes: {
        stale: {
            title: 'Nada registrado desde el {{time}}',
            advice: 'Lee la tarjeta para poner al día el registro. Debe seguir en el tacógrafo hasta el final de la jornada.',
        },
        unverified: {
            title: 'Datos de un archivo sin verificar',
            advice: 'Sus firmas no son válidas o no se pueden comprobar. Vuelve a leer la tarjeta.',
        },
        missing_days: {
            title_one: '{{count}} día sin registro',
            title_other: '{{count}} días sin registro',
            advice: 'Ten a mano impresiones, hojas de registro o un certificado de actividades para los días que no estén en la tarjeta.',
        },
        unconfirmed: {
            title: 'Un hueco puede ocultar una infracción',
            advice: 'Ten a mano una impresión o un certificado de actividades que justifique ese tiempo.',
        },
    },
    days: {
        ok: 'Sin infracción',
        infraction: 'Infracción',
        gap: 'Hueco',
        no_record: 'Sin registro',
    },
    moreGaps_one: 'Ver {{count}} hueco más',
    moreGaps_other: 'Ver {{count}} huecos más',
    cardNumber: 'Tarjeta {{number}}',
    zone: '{{zone}}',
    labelled: '{{label}}: {{value}}',
    share: 'Compartir resumen',
    shareFailed: 'No se ha podido compartir el resumen. Inténtalo de nuevo.',
    summary: {
        made: 'Comprobado el {{time}}',
        recordedUntil: 'Registrado hasta el {{time}}',
        source: 'Elaborado por Tachomira con datos descargados del tacógrafo. El registro con validez legal es el de la tarjeta de conductor y el tacógrafo.',
    },
};
