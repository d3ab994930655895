export default {
    reset: {
        subject: 'Votre code de réinitialisation Tachomira',
        intro: 'Pour choisir un nouveau mot de passe, saisissez ce code\u00a0:',
        validity:
            'Il est valable {{minutes}} minutes et ne sert qu’une fois. Si vous ne l’avez pas demandé, ignorez cet e-mail\u00a0: rien ne changera.',
    },
    digest: {
        subject_one: 'Une échéance de tachygraphe demande votre attention',
        subject_other:
            '{{count}} échéances de tachygraphe demandent votre attention',
        greeting: 'Bonjour {{name}},',
        line: '- {{name}}\u00a0: {{text}}',
        open: 'Ouvrir Tachomira\u00a0: {{url}}',
        footer: 'Vous pouvez désactiver ces rappels dans Réglages, à la rubrique Notifications.',
    },
};
