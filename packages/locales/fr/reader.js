const INSERT_DRIVER_CARD =
    'Seules les cartes de conducteur peuvent être lues. Insérez-en une et réessayez.';

export default {
    eyebrow: 'Carte de conducteur',
    title: 'Lire la carte',
    start: 'Démarrer',
    allowUsb: 'Autoriser l’accès USB',
    uploadInstead: 'Importer un fichier',
    offline: 'Hors ligne. Le fichier sera envoyé au retour de la connexion.',
    recipients: 'Votre carte est envoyée à\u00a0: {{names}}',
    unsupported:
        'Les cartes se lisent avec un lecteur USB dans l’application Tachomira pour Android et iPhone. Ici, vous pouvez importer un fichier issu d’un autre outil de téléchargement.',
    intro: {
        title: 'Vos heures en trois étapes',
        next: 'Prêt pour la carte suivante',
        ready: 'Tout est prêt',
        text: 'Ne retirez la carte du tachygraphe qu’à la fin de votre journée de travail. La lecture fonctionne sans réseau.',
    },
    steps: {
        open: 'Étape {{number}}',
        done: 'Étape {{number}}, terminée',
        connect: 'Branchez le lecteur',
        connectHint: 'Reliez un lecteur de carte USB au téléphone',
        permissionHint:
            'Le téléphone demande l’autorisation au début de la lecture',
        connected: 'Lecteur branché',
        insert: 'Insérez la carte',
        insertHint: 'Puce en avant, jusqu’au fond',
        inserted: 'Carte insérée',
        startHint: 'L’écran reste allumé pendant la lecture',
    },
    generations: {
        1: 'Carte de première génération',
        '2v1': 'Carte intelligente, version 1',
        '2v2': 'Carte intelligente, version 2',
    },
    progress: {
        starting: 'Activation de la carte',
        saving: 'Enregistrement du fichier',
        leaveCard: 'Laissez la carte dans le lecteur',
        block: 'Bloc {{index}} sur {{total}} · laissez la carte dans le lecteur',
    },
    blocks: {
        details: 'Lecture des informations de la carte',
        events: 'Lecture des événements',
        faults: 'Lecture des anomalies',
        activity: 'Lecture des activités',
        vehicleUses: 'Lecture des véhicules utilisés',
        places: 'Lecture des lieux',
        positions: 'Lecture des positions',
        borderCrossings: 'Lecture des passages de frontière',
        loadOperations: 'Lecture des chargements',
    },
    done: {
        title: 'Carte lue',
        openAnalysis: 'Voir l’analyse',
        added: 'Carte lue et importée',
        waiting: 'Carte lue et enregistrée sur cet appareil',
        duplicate: 'Déjà importée',
        dateMoved:
            'Déjà importée. La date de téléchargement passe à aujourd’hui.',
    },
    soFar: {
        title: 'Déjà lues',
        sent: 'Envoyée',
        waiting: 'En attente',
        refused: 'Refusée',
    },
    warnings: {
        not_marked:
            'Le fichier est enregistré et compte comme un téléchargement. Seule la date de ce téléchargement n’a pas pu être inscrite sur la carte.',
        corrupt_data:
            'Le fichier est enregistré, mais la carte signale des données endommagées. Si cela se reproduit, demandez une carte de remplacement.',
    },
    failed: 'La carte n’a pas été téléchargée',
    errors: {
        NoReader: {
            title: 'Aucun lecteur détecté',
            advice: 'Branchez bien le lecteur au téléphone. Sur certains téléphones, il faut activer l’OTG dans les réglages.',
        },
        PermissionDenied: {
            title: 'Accès USB refusé',
            advice: 'Tachomira a besoin de votre autorisation pour utiliser le lecteur. Accordez-la quand le téléphone la demande.',
        },
        CardRemoved: {
            title: 'Carte retirée',
            advice: 'Rien n’a été enregistré et la carte est intacte. Réinsérez-la et laissez-la en place jusqu’à la fin de la lecture.',
        },
        Unreadable: {
            title: 'Carte illisible',
            advice: 'Essuyez la puce avec un chiffon sec et vérifiez qu’elle est dans le bon sens. Si cela ne suffit pas, essayez un autre lecteur.',
        },
        no_card: {
            title: 'Aucune carte dans le lecteur',
            advice: 'Insérez la carte jusqu’au fond, puce en avant.',
        },
        unsupported_reader: {
            title: 'Ce lecteur n’est pas compatible',
            advice: 'Utilisez un lecteur de carte à puce USB standard, de type CCID ou PC/SC.',
        },
        not_a_tachograph_card: {
            title: 'Ce n’est pas une carte tachygraphique',
            advice: INSERT_DRIVER_CARD,
        },
        workshop_card: {
            title: 'C’est une carte d’atelier',
            advice: INSERT_DRIVER_CARD,
        },
        control_card: {
            title: 'C’est une carte de contrôleur',
            advice: INSERT_DRIVER_CARD,
        },
        company_card: {
            title: 'C’est une carte d’entreprise',
            advice: INSERT_DRIVER_CARD,
        },
        card_mismatch: {
            title: 'Action non autorisée',
            advice: 'Ce n’est pas la carte que votre entreprise a enregistrée à votre nom. Si c’est bien la vôtre, demandez à votre gestionnaire de corriger votre numéro de carte.',
        },
    },
    queue: {
        title_one: '{{count}} fichier en attente',
        title_other: '{{count}} fichiers en attente',
        sending_one: 'Envoi de {{count}} fichier…',
        sending_other: 'Envoi de {{count}} fichiers…',
        offline_one:
            '{{count}} fichier en attente. Il sera envoyé au retour de la connexion.',
        offline_other:
            '{{count}} fichiers en attente. Ils seront envoyés au retour de la connexion.',
        retrying_one:
            '{{count}} fichier en attente. Il sera envoyé dès que le serveur répondra.',
        retrying_other:
            '{{count}} fichiers en attente. Ils seront envoyés dès que le serveur répondra.',
        refused_one: '{{count}} fichier a été refusé.',
        refused_other: '{{count}} fichiers ont été refusés.',
        note: 'L’envoi reprend tout seul dès que l’application est ouverte et que le serveur est joignable.',
        since: 'En attente depuis le {{time}}',
        forCompany: 'Pour {{name}}',
        sendNow: 'Envoyer',
        resend: 'Renvoyer\u00a0: {{name}}',
        discard: 'Supprimer',
        discardFile: 'Supprimer\u00a0: {{name}}',
        discardAll: 'Tout supprimer',
        discardRefused: 'Supprimer les fichiers refusés',
        discardTitle_one: 'Supprimer {{count}} fichier\u00a0?',
        discardTitle_other: 'Supprimer {{count}} fichiers\u00a0?',
        discardWarning_one:
            'Votre entreprise n’a pas reçu ce fichier et ne le recevra pas.',
        discardWarning_other:
            'Votre entreprise n’a pas reçu ces fichiers et ne les recevra pas.',
    },
};
