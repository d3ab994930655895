const INSERT_DRIVER_CARD =
    'Solo se pueden leer tarjetas de conductor. Inserta una e inténtalo de nuevo.';

export default {
    eyebrow: 'Tarjeta de conductor',
    title: 'Leer tarjeta',
    start: 'Empezar',
    allowUsb: 'Permitir acceso USB',
    uploadInstead: 'Subir archivo',
    offline: 'Sin conexión. El archivo se enviará cuando la recuperes.',
    recipients: 'Tu tarjeta se envía a: {{names}}',
    unsupported:
        'Las tarjetas se leen con un lector USB en la app de Tachomira para Android y iPhone. Aquí puedes subir un archivo de otra herramienta de descarga.',
    intro: {
        title: 'Tus horas en tres pasos',
        next: 'Todo listo para la siguiente tarjeta',
        ready: 'Todo listo para leer',
        text: 'Saca la tarjeta del tacógrafo solo al terminar la jornada. La lectura funciona sin cobertura.',
    },
    steps: {
        open: 'Paso {{number}}',
        done: 'Paso {{number}}, hecho',
        connect: 'Conecta el lector',
        connectHint: 'Enchufa un lector de tarjetas USB al móvil',
        permissionHint: 'El móvil pedirá permiso al empezar',
        connected: 'Lector conectado',
        insert: 'Inserta la tarjeta',
        insertHint: 'Con el chip por delante, hasta el fondo',
        inserted: 'Tarjeta insertada',
        startHint: 'La pantalla no se apaga durante la lectura',
    },
    generations: {
        1: 'Tarjeta de primera generación',
        '2v1': 'Tarjeta inteligente, versión 1',
        '2v2': 'Tarjeta inteligente, versión 2',
    },
    progress: {
        starting: 'Activando la tarjeta',
        saving: 'Guardando el archivo',
        leaveCard: 'Deja la tarjeta en el lector',
        block: 'Bloque {{index}} de {{total}} · deja la tarjeta en el lector',
    },
    blocks: {
        details: 'Leyendo los datos de la tarjeta',
        events: 'Leyendo incidentes',
        faults: 'Leyendo fallos',
        activity: 'Leyendo actividades',
        vehicleUses: 'Leyendo vehículos usados',
        places: 'Leyendo lugares',
        positions: 'Leyendo posiciones',
        borderCrossings: 'Leyendo cruces de frontera',
        loadOperations: 'Leyendo cargas',
    },
    done: {
        title: 'Tarjeta leída',
        openAnalysis: 'Ver análisis',
        added: 'Tarjeta leída y subida',
        waiting: 'Tarjeta leída y guardada en este dispositivo',
        duplicate: 'Ya estaba subida',
        dateMoved: 'Ya estaba subida. La fecha de descarga pasa a ser hoy.',
    },
    soFar: {
        title: 'Leídas hasta ahora',
        sent: 'Enviada',
        waiting: 'En cola',
        refused: 'Rechazada',
    },
    warnings: {
        not_marked:
            'El archivo está guardado y cuenta como descarga. Lo único que no se ha podido hacer es grabar en la tarjeta la fecha de esta descarga.',
        corrupt_data:
            'El archivo está guardado, pero la tarjeta indica que algunos de sus datos están dañados. Si se repite, solicita una tarjeta de sustitución.',
    },
    failed: 'La tarjeta no se ha descargado',
    errors: {
        NoReader: {
            title: 'No se detecta ningún lector',
            advice: 'Enchufa bien el lector al móvil. En algunos móviles hay que activar OTG en los ajustes.',
        },
        PermissionDenied: {
            title: 'Permiso USB denegado',
            advice: 'Tachomira necesita tu permiso para usar el lector. Concédelo cuando el móvil lo pida.',
        },
        CardRemoved: {
            title: 'Tarjeta extraída',
            advice: 'No se ha guardado nada y la tarjeta está intacta. Vuelve a insertarla y déjala dentro hasta que termine la lectura.',
        },
        Unreadable: {
            title: 'Tarjeta ilegible',
            advice: 'Limpia el chip con un paño seco y comprueba que está bien orientado. Si no funciona, prueba con otro lector.',
        },
        no_card: {
            title: 'No hay tarjeta en el lector',
            advice: 'Inserta la tarjeta hasta el fondo, con el chip por delante.',
        },
        unsupported_reader: {
            title: 'Este lector no es compatible',
            advice: 'Usa un lector USB estándar de tarjetas inteligentes, de tipo CCID o PC/SC.',
        },
        not_a_tachograph_card: {
            title: 'No es una tarjeta de tacógrafo',
            advice: INSERT_DRIVER_CARD,
        },
        workshop_card: {
            title: 'Es una tarjeta de taller',
            advice: INSERT_DRIVER_CARD,
        },
        control_card: {
            title: 'Es una tarjeta de control',
            advice: INSERT_DRIVER_CARD,
        },
        company_card: {
            title: 'Es una tarjeta de empresa',
            advice: INSERT_DRIVER_CARD,
        },
        card_mismatch: {
            title: 'No permitido',
            advice: 'No es la tarjeta que tu empresa tiene a tu nombre. Si es tuya, pide a tu gestor que corrija tu número de tarjeta.',
        },
    },
    queue: {
        title_one: '{{count}} archivo sin enviar',
        title_other: '{{count}} archivos sin enviar',
        sending_one: 'Enviando {{count}} archivo…',
        sending_other: 'Enviando {{count}} archivos…',
        offline_one:
            '{{count}} archivo en cola. Se enviará cuando tengas conexión.',
        offline_other:
            '{{count}} archivos en cola. Se enviarán cuando tengas conexión.',
        retrying_one:
            '{{count}} archivo en cola. Se enviará en cuanto responda el servidor.',
        retrying_other:
            '{{count}} archivos en cola. Se enviarán en cuanto responda el servidor.',
        refused_one: '{{count}} archivo rechazado.',
        refused_other: '{{count}} archivos rechazados.',
        note: 'El envío se reanuda automáticamente cuando la app está abierta y conecta con el servidor.',
        since: 'En cola desde el {{time}}',
        forCompany: 'Para {{name}}',
        sendNow: 'Enviar ahora',
        resend: 'Reenviar: {{name}}',
        discard: 'Descartar',
        discardFile: 'Descartar: {{name}}',
        discardAll: 'Descartar todo',
        discardRefused: 'Descartar los rechazados',
        discardTitle_one: '¿Descartar {{count}} archivo?',
        discardTitle_other: '¿Descartar {{count}} archivos?',
        discardWarning_one:
            'Tu empresa no ha recibido este archivo y ya no lo recibirá.',
        discardWarning_other:
            'Tu empresa no ha recibido estos archivos y ya no los recibirá.',
    },
};
