export default {
    driver: 'Conductor',
    add: 'Invitar conductor',
    edit: 'Editar conductor',
    saved: 'Cambios guardados',
    search: 'Nombre o número de tarjeta',
    actionsFor: 'Acciones: {{name}}',
    uploadFiles: 'Subir archivos',
    downloaded: 'Descarga: {{date}}',
    lastDownload: 'Última descarga',
    recordedUntil: 'Registrado hasta el {{time}}',
    openInfractions_one: '{{count}} infracción sin revisar',
    openInfractions_other: '{{count}} infracciones sin revisar',
    olderInfractions:
        'Hay infracciones sin revisar desde el {{date}}, antes de los días mostrados.',
    whatGoes: 'Qué se quita',
    whatStays: 'Qué se conserva',
    showAll: 'Ver todo',
    filters: {
        all: 'Todos',
        overdue: 'Vencidos',
        due_soon: 'Por vencer',
        infractions: 'Infracciones',
        missing_days: 'Faltan días',
        expiring: 'Tarjetas por renovar',
        left: 'Dados de baja',
        deleted: 'Vehículos eliminados',
    },
    none: {
        overdue: 'Ningún plazo vencido',
        due_soon: 'Nada vence en los próximos 7 días',
        infractions: 'No hay infracciones sin revisar',
        missing_days: 'No falta ningún día',
        expiring: 'Ninguna tarjeta caduca pronto',
        left: 'Ningún conductor dado de baja',
        deleted: 'Ningún vehículo eliminado',
    },
    due: {
        card_download: {
            on: 'Plazo de descarga de la tarjeta: {{date}}',
            missing: 'Tarjeta nunca descargada',
        },
        card_expiry: {
            on: 'La tarjeta caduca el {{date}}',
            past: 'La tarjeta caducó el {{date}}',
        },
        vu_download: {
            on: 'Plazo de descarga: {{date}}',
            missing: 'Nunca descargado',
        },
        calibration: {
            on: 'Plazo de calibrado: {{date}}',
            missing: 'Sin fecha de calibrado',
        },
        day90: 'Día 90: {{date}}',
    },
    empty: {
        title: 'Aún no hay conductores',
        text: 'Invita a un conductor o sube los archivos de tarjeta que ya tienes. Los nombres y números de tarjeta se toman de los archivos.',
    },
    noMatch: {
        title: 'Ningún conductor coincide',
        text: 'Prueba con parte del nombre o del número de tarjeta, o con otro filtro.',
    },
    form: {
        name: 'Nombre y apellidos',
        cardNumber: 'Número de tarjeta',
        cardHint:
            'Opcional. Es el campo 5b de la tarjeta y sirve para asignarle sus archivos.',
        international: 'Transporte internacional de mercancías',
        internationalHint:
            'Permite dos descansos semanales reducidos seguidos. Ambos deben empezar fuera del país de la empresa y del de residencia del conductor, y el análisis supone que así fue.',
    },
    invite: {
        title: 'Código de invitación',
        create: 'Crear código',
        existing: 'Ya en tu flota',
        notJoined: 'Aún no se ha unido',
        joined: '{{name}} ya se ha unido y no necesita código.',
        none: 'Este conductor no tiene un código válido. Con uno podrá unirse, leer su tarjeta y ver sus horas.',
        validUntil: 'Un solo uso, hasta el {{date}}',
        how: 'El conductor crea una cuenta y se une con este código. Sus archivos cuentan aunque nunca lo haga.',
        share: 'Compartir invitación',
        copy: 'Copiar invitación',
        message:
            '{{company}} te invita a Tachomira.\n\nCrea una cuenta en {{url}} y únete con este código de invitación: {{code}}\n\nEl código sirve una sola vez, hasta el {{date}}.',
        replace: 'Cambiar código',
        replaceTitle: '¿Cambiar este código?',
        replaceText:
            '{{code}} deja de funcionar al instante. El nuevo código dura 14 días.',
    },
    card: {
        title: 'Tarjeta de conductor',
        duty: 'La tarjeta debe descargarse al menos cada 28 días. Léela con un lector de tarjetas o sube su archivo. Quien ya se ha unido puede hacer ambas cosas desde su móvil.',
        validUntil: 'Válida hasta',
        renew: 'El conductor debe solicitar una tarjeta nueva al menos 15 días hábiles antes de que caduque esta. Descarga la antigua por última vez.',
        expired:
            'No se puede conducir con una tarjeta caducada. Lee o sube la tarjeta nueva y este aviso desaparecerá.',
    },
    timeLeft: {
        title: 'Tiempo restante',
        about: 'Conducción y descanso',
        summary: '{{duration}} de conducción (último dato: {{time}})',
        resting: 'En descanso ({{time}}). Puede volver a conducir: {{resume}}',
        note: 'Estas cifras corresponden al último registro. No incluyen lo ocurrido después.',
    },
    retire: {
        action: 'Dar de baja',
        title: '¿Dar de baja a {{name}}?',
        goes: 'Su lugar en la lista, sus plazos y recordatorios, su código de invitación y su acceso como conductor.',
        stays: 'Sus archivos, actividades e infracciones, porque la ley exige conservar los registros 12 meses. Puedes reactivar su ficha cuando quieras.',
        done: 'Se ha dado de baja a {{name}}',
    },
    retired: {
        count_one: '{{count}} conductor dado de baja',
        count_other: '{{count}} conductores dados de baja',
        since: 'Dejó la flota el {{date}}',
    },
    restore: {
        action: 'Reactivar',
        text: 'Los archivos se conservan y no corre ningún plazo.',
        done: '{{name}} vuelve a estar en la flota',
    },
};
