export default {
    name: 'Tu nombre',
    email: 'Correo electrónico',
    password: 'Contraseña',
    newPassword: 'Nueva contraseña',
    passwordHint: 'Al menos {{length}} caracteres.',
    pitch: {
        title: 'Tu tacógrafo, fácil de entender',
        timeLeft: 'Mira cuánto puedes conducir todavía',
        infractions: 'Detecta infracciones antes que un agente',
        deadlines: 'Lleva al día descargas y calibrados',
    },
    signIn: {
        title: 'Inicia sesión',
        message:
            'Tiempo de conducción, infracciones y plazos, directamente del tacógrafo.',
        submit: 'Iniciar sesión',
        forgot: '¿Has olvidado la contraseña?',
        newHere: '¿Aún no tienes cuenta?',
        expired:
            'Tu sesión ha terminado. Vuelve a iniciar sesión para continuar.',
    },
    register: {
        title: 'Crear una cuenta',
        message: 'Para quien conduce y para quien gestiona la flota.',
        submit: 'Crear cuenta',
    },
    reset: {
        title: 'Restablece tu contraseña',
        message:
            'Te enviaremos un código por correo para que elijas una nueva.',
        send: 'Enviar código',
        sentTitle: 'Mira tu correo',
        sent: 'Si {{email}} tiene una cuenta, el código va en camino. Es válido durante 30 minutos.',
        code: 'Código',
        submit: 'Guardar e iniciar sesión',
        sendAgain: 'Enviar otro código',
        sentAgain: 'El nuevo código va en camino',
    },
    onboarding: {
        title: '¿Cómo vas a usar Tachomira?',
        message:
            'Más adelante podrás crear otras empresas o unirte a ellas en Ajustes.',
        lostCompany:
            'Ya no perteneces a {{company}}. Su gestor puede volver a invitarte.',
        signedInAs: 'Sesión iniciada como {{email}}',
    },
    solo: {
        title: 'Seguir por mi cuenta',
        summary: 'Conduzco y me ocupo de mi tarjeta.',
    },
    join: {
        title: 'Unirme con un código',
        summary: 'Mi empresa ya usa Tachomira.',
        code: 'Código de invitación',
        hint: 'Pídeselo a tu gestor. Tiene {{length}} caracteres.',
        submit: 'Unirme a la empresa',
        done: 'Te has unido a {{company}}',
    },
    create: {
        title: 'Crear una empresa',
        summary: 'Gestiono conductores y vehículos.',
        zoneHint: '{{zone}}. Puedes cambiar la zona horaria en Ajustes.',
        submit: 'Crear empresa',
    },
};
