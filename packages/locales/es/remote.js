export default {
    title: 'Fuentes remotas',
    summary: 'Archivos que llegan solos',
    note: 'Los archivos de una fuente se asignan y analizan como los demás. Si una fuente pasa una semana sin enviar nada, aparece en Inicio.',
    empty: {
        title: 'Aún no hay fuentes remotas',
        text: 'Si un equipo telemático descarga tus vehículos y tarjetas, su portal puede reenviar aquí los archivos. Añade una fuente para obtener sus datos de acceso.',
    },
    add: 'Añadir fuente',
    name: 'Nombre',
    nameHint: 'El portal o script que enviará los archivos',
    rename: 'Renombrar',
    state: {
        receiving: 'Activa',
        waiting: 'En espera',
        silent: 'Inactiva',
        failing: 'Con errores',
    },
    lastDelivery: 'Último envío: {{time}}',
    noDelivery: 'Aún no ha enviado nada',
    silentAdvice:
        'Hace una semana que no llega nada. Comprueba en el portal que el reenvío está activado y que sus datos coinciden con estos.',
    failures: {
        title: 'Errores recientes',
        count_one: '{{count}} error reciente',
        count_other: '{{count}} errores recientes',
        when_one: '{{time}}',
        when_other: '{{count}} veces, la última el {{time}}',
        otherFile:
            'No es un archivo de tacógrafo. Configura el portal para que reenvíe solo descargas de tarjetas y vehículos, sin comprimir.',
    },
    created: {
        title: 'Copia ahora la clave secreta',
        text: 'No se volverá a mostrar. Quien la tenga podrá enviar archivos a tu empresa como {{name}}, y nada más.',
        done: 'He guardado la clave',
    },
    secret: 'Clave secreta',
    sftp: {
        title: 'Para un portal: SFTP',
        text: 'Pega estos datos en sus ajustes de reenvío de archivos. La contraseña es la clave secreta. No hace falta indicar carpeta.',
        host: 'Dirección',
        port: 'Puerto',
        username: 'Usuario',
        fingerprint: 'Huella de la clave del servidor',
        off: 'SFTP está desactivado en este servidor. Quien lo administre puede activarlo con el ajuste SFTP_PORT.',
    },
    https: {
        title: 'Para un script: HTTPS',
        text: 'Sustituye {{file}} por tu archivo.',
        textWithoutSecret:
            'Sustituye {{secret}} por la clave secreta y {{file}} por tu archivo.',
        command: 'Comando',
    },
    lostSecret: 'Si pierdes la clave secreta, revoca esta fuente y añade otra.',
    revoke: {
        action: 'Revocar',
        question: '¿Revocar {{name}}?',
        message:
            'Su clave secreta deja de funcionar al instante y no se puede recuperar. Los archivos que envió se conservan.',
        confirm: 'Revocar fuente',
    },
};
