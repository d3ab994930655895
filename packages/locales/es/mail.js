export default {
    reset: {
        subject: 'Tu código para restablecer la contraseña de Tachomira',
        intro: 'Para elegir una nueva contraseña, introduce este código:',
        validity:
            'Sirve una sola vez y caduca en {{minutes}} minutos. Si no lo has pedido, ignora este correo y no cambiará nada.',
    },
    digest: {
        subject_one: 'Un plazo del tacógrafo requiere tu atención',
        subject_other: '{{count}} plazos del tacógrafo requieren tu atención',
        greeting: 'Hola, {{name}}:',
        line: '- {{name}}: {{text}}',
        open: 'Abre Tachomira: {{url}}',
        footer: 'Puedes desactivar estos recordatorios en Ajustes, en el apartado Notificaciones.',
    },
};
