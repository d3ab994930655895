export default {
    name: 'Votre nom',
    email: 'E-mail',
    password: 'Mot de passe',
    newPassword: 'Nouveau mot de passe',
    passwordHint: 'Au moins {{length}} caractères.',
    pitch: {
        title: 'Votre tachygraphe, en clair',
        timeLeft: 'Voyez combien de temps vous pouvez encore conduire',
        infractions: 'Repérez les infractions avant un contrôle',
        deadlines: 'Suivez téléchargements et étalonnages',
    },
    signIn: {
        title: 'Connexion',
        message:
            'Durée de conduite, infractions et échéances, tout droit du tachygraphe.',
        submit: 'Se connecter',
        forgot: 'Mot de passe oublié\u00a0?',
        newHere: 'Pas encore de compte\u00a0?',
        expired: 'Votre session a pris fin. Reconnectez-vous pour continuer.',
    },
    register: {
        title: 'Créer un compte',
        message: 'Que vous conduisiez ou gériez une flotte.',
        submit: 'Créer un compte',
    },
    reset: {
        title: 'Réinitialiser le mot de passe',
        message:
            'Nous vous enverrons un code par e-mail pour choisir un nouveau mot de passe.',
        send: 'Envoyer le code',
        sentTitle: 'Consultez vos e-mails',
        sent: 'Si un compte existe pour {{email}}, un code est en route. Il est valable 30 minutes.',
        code: 'Code',
        submit: 'Enregistrer et se connecter',
        sendAgain: 'Envoyer un autre code',
        sentAgain: 'Un nouveau code est en route',
    },
    onboarding: {
        title: 'Comment allez-vous utiliser Tachomira\u00a0?',
        message:
            'Vous pourrez rejoindre ou créer d’autres entreprises plus tard, dans Réglages.',
        lostCompany:
            'Vous ne faites plus partie de l’entreprise {{company}}. Son gestionnaire peut vous réinviter.',
        signedInAs: 'Compte utilisé\u00a0: {{email}}',
    },
    solo: {
        title: 'Continuer en solo',
        summary: 'Je conduis et je m’occupe de ma carte.',
    },
    join: {
        title: 'Rejoindre avec un code',
        summary: 'Mon entreprise utilise déjà Tachomira.',
        code: 'Code d’invitation',
        hint: 'Demandez-le à votre gestionnaire. Il compte {{length}} caractères.',
        submit: 'Rejoindre l’entreprise',
        done: 'Vous avez rejoint {{company}}',
    },
    create: {
        title: 'Créer une entreprise',
        summary: 'Je gère des conducteurs et des véhicules.',
        zoneHint:
            '{{zone}}. Vous pouvez changer de fuseau horaire dans Réglages.',
        submit: 'Créer l’entreprise',
    },
};
