export default {
    groups: { account: 'Cuenta', company: 'Empresa' },
    version: 'Tachomira {{version}}',
    offline: 'Sin conexión. Podrás cambiar los ajustes cuando la recuperes.',
    roles: {
        manager: 'Gestor',
        driver: 'Conductor',
        both: 'Gestor y conductor',
    },
    profile: {
        title: 'Perfil',
        changeName: 'Cambiar nombre',
        changePassword: 'Cambiar contraseña',
        passwordNote: 'Cierra la sesión en tus otros dispositivos',
        currentPassword: 'Contraseña actual',
        passwordChanged: 'Contraseña cambiada',
    },
    notifications: {
        title: 'Notificaciones',
        summary: 'Recordatorios y alertas',
        channel: 'Recordatorios y alertas',
        deadlines: 'Recordatorios de plazos',
        email: 'Por correo',
        emailNote: 'Un mensaje al día como máximo, por la mañana',
        device: 'Como notificación',
        deviceNote: 'Llega incluso sin cobertura',
        browserNote: 'En el navegador, solo mientras tengas abierta Tachomira',
        schedule:
            'Los recordatorios llegan 7 días antes, 1 día antes y el mismo día; después, cada lunes mientras el plazo siga vencido.',
        remindOf: 'Recordarme',
        kinds: {
            card_download: 'Descarga de tarjeta',
            vu_download: 'Descarga del vehículo',
            calibration: 'Calibrado del tacógrafo',
        },
        intervals: {
            card_download: 'Cada 28 días',
            vu_download: 'Cada 3 meses',
            calibration: 'Cada 2 años',
        },
        onTheRoad: 'En ruta',
        breaks: 'Alertas de pausa y descanso',
        breaksNote: '30 y 5 minutos antes, mientras sigas contando en Inicio',
        notAllowedYet: 'Este dispositivo aún no muestra notificaciones.',
        allow: 'Permitir',
        blocked:
            'Las notificaciones de Tachomira están desactivadas en este móvil.',
        openSettings: 'Abrir ajustes del móvil',
        blockedInBrowser:
            'Este navegador no muestra las notificaciones de Tachomira. Puedes permitirlas en su configuración de sitios.',
        needsHttps:
            'Un navegador solo muestra notificaciones si la dirección empieza por https. Puede configurarlo quien administre el servidor.',
    },
    reminder: {
        more_one: '{{count}} plazo más requiere tu atención.',
        more_other: '{{count}} plazos más requieren tu atención.',
    },
    language: {
        title: 'Idioma',
        note: 'Los correos y las notificaciones también usan este idioma.',
    },
    companies: {
        title: 'Tus empresas',
        summary: 'Cambiar, unirse o crear',
        note: 'Las empresas no comparten nada. Tu tarjeta se envía a cada empresa para la que conduces.',
    },
    company: {
        title: 'Datos de la empresa',
        name: 'Nombre de la empresa',
        rename: 'Renombrar la empresa',
        country: 'País',
        timeZone: 'Zona horaria',
        zoneNote:
            'Los días del análisis y los plazos siguen esta zona horaria.',
        yourRole: 'Tu rol',
    },
    alsoDrive: {
        title: 'Yo también conduzco',
        summary: 'Mira tu tiempo de conducción en Inicio',
        message:
            'Aparecerás en Flota con tu propio plazo de tarjeta, e Inicio mostrará tu tiempo restante.',
        which: '¿Estás en esta lista de conductores?',
        newDriver: 'No, crear una ficha nueva',
        confirm: 'Añadirme a la flota',
    },
    leave: {
        title: 'Salir de la empresa',
        question: '¿Salir de {{company}}?',
        message:
            'Perderás el acceso y necesitarás otro código de invitación para volver. Tus archivos se quedan en la empresa.',
    },
    deleteCompany: {
        title: 'Eliminar empresa',
        question: '¿Eliminar {{company}}?',
        message:
            'Se eliminan todos sus conductores, vehículos, archivos e infracciones, y todos los miembros pierden el acceso.',
        duty: 'La ley te obliga a conservar los archivos de tacógrafo al menos 12 meses. Expórtalos antes.',
        understood: 'Entiendo que no se puede deshacer',
        done: 'Se ha eliminado {{company}}',
        export: 'Exportar archivos',
    },
    members: {
        title: 'Miembros',
        summary: 'Quién tiene acceso y con qué rol',
        note: 'Los miembros son las personas con cuenta. Los conductores que no usan la app están en Flota.',
        you: '{{name}} (tú)',
        role: 'Rol',
        rights: {
            manager: 'Ve y modifica todo en la empresa',
            driver: 'Solo ve su tarjeta y sus infracciones',
        },
        codesReplaced:
            'Al quitar a un gestor o pasarlo a conductor, todos los códigos de invitación sin usar dejan de funcionar. Se crean códigos nuevos para que los compartas con los conductores invitados.',
        remove: 'Quitar de la empresa',
        removeQuestion: '¿Quitar a {{name}}?',
        removeMessage:
            'Perderá el acceso a la empresa. Sus archivos e infracciones se conservan.',
        removeConfirm: 'Quitar',
    },
    invites: {
        title: 'Códigos de invitación',
        summary: 'Para conductores y otros gestores',
        note: 'Un código sirve una sola vez y dura 14 días.',
        managersNote:
            'Quien se una con un código de gestor podrá ver y modificar todo en la empresa.',
        inviteManager: 'Invitar a un gestor',
        validUntil: 'Válido hasta el {{date}}',
        withdraw: 'Anular código',
        withdrawQuestion: '¿Anular {{code}}?',
        withdrawMessage: 'Nadie podrá unirse con este código.',
        driversNote:
            'Los conductores aparecen aquí hasta que se unen, cada uno con su código. Añade otros en Flota.',
        openFleet: 'Ir a Flota',
        noCode: 'Sin código válido',
    },
    rules: {
        title: 'Normas',
        summary: 'Gravedad y tiempo de trabajo',
        note: 'Los cambios se aplican también a los días pasados. Las infracciones se recalculan en segundo plano y conservan sus revisiones.',
        workingTime: 'Tiempo de trabajo',
        checkWorkingTime: 'Comprobar el tiempo de trabajo',
        workingTimeNote:
            'Pausas de trabajo, horas semanales y trabajo nocturno, según la Directiva 2002/15',
        night: { start: 'Noche desde', end: 'Noche hasta' },
        severity: 'Gravedad',
        presets: {
            bands: {
                title: 'Tramos de la empresa',
                summary: 'Según el margen de incumplimiento fijado abajo',
            },
            eu: {
                title: 'Baremo de la UE',
                summary:
                    'Las categorías que usa la inspección. Las normas que no figuran en el baremo mantienen sus tramos',
            },
        },
        bands: 'Tramos de gravedad',
        band: 'Leve hasta {{minor}} · grave hasta {{serious}}',
        bandHelp:
            'Por cuántos minutos puede incumplirse el límite en cada grado. Por encima, es muy grave.',
        upTo: {
            minor: 'Leve hasta (minutos)',
            serious: 'Grave hasta (minutos)',
        },
        useDefault: 'Usar los tramos estándar',
    },
    signOut: {
        title: 'Cerrar sesión',
        question: '¿Cerrar sesión?',
        message:
            'Los datos guardados y los recordatorios se borran de este dispositivo.',
        unsent_one:
            'Se queda en este dispositivo y se enviará cuando vuelvas a iniciar sesión aquí.',
        unsent_other:
            'Se quedan en este dispositivo y se enviarán cuando vuelvas a iniciar sesión aquí.',
    },
    deleteAccount: {
        title: 'Eliminar cuenta',
        message:
            'Se elimina tu cuenta y sales de todas tus empresas. Los archivos de tacógrafo y las infracciones se quedan en la empresa hasta que un gestor los elimine.',
        lastManager: 'Solo tú la gestionas. ¿Qué quieres hacer con ella?',
        handOver: {
            title: 'Cederla a un miembro',
            summary: 'Pasará a gestionarla y se conservará todo',
            outcome: '{{name}} pasa a gestionar {{company}}.',
        },
        erase: {
            title: 'Eliminarla con todos sus datos',
            summary: 'Exporta antes los archivos: deben conservarse 12 meses',
            outcome:
                'Se elimina {{company}}, con todos sus conductores, vehículos y archivos.',
        },
        leave: {
            title: 'Dejarla sin gestor',
            summary:
                'Sus datos se conservan, pero nadie podrá gestionarla ni eliminarla',
            outcome:
                '{{company}} se queda sin gestor y deja de aceptar archivos de fuentes remotas.',
        },
        chooseHeir: '¿Quién toma el relevo?',
        noHeir: 'No hay otro miembro al que elegir. Invita antes a alguien en Códigos de invitación.',
        submit: 'Eliminar mi cuenta',
        question: '¿Eliminar tu cuenta?',
        warning:
            'Se cerrará tu sesión en todos los dispositivos. No se puede deshacer.',
        done: 'Tu cuenta se ha eliminado',
    },
    people: {
        manager: 'Gestores',
        driver: 'Conductores',
    },
};
