export default {
    groups: { account: 'Compte', company: 'Entreprise' },
    version: 'Tachomira {{version}}',
    offline:
        'Hors ligne. Vous pourrez modifier les réglages au retour de la connexion.',
    roles: {
        manager: 'Gestionnaire',
        driver: 'Conducteur',
        both: 'Gestionnaire et conducteur',
    },
    profile: {
        title: 'Profil',
        changeName: 'Changer de nom',
        changePassword: 'Changer de mot de passe',
        passwordNote: 'Vous déconnecte de vos autres appareils',
        currentPassword: 'Mot de passe actuel',
        passwordChanged: 'Mot de passe changé',
    },
    notifications: {
        title: 'Notifications',
        summary: 'Rappels et alertes',
        channel: 'Rappels et alertes',
        deadlines: 'Rappels d’échéances',
        email: 'Par e-mail',
        emailNote: 'Un message par jour au plus, le matin',
        device: 'Par notification',
        deviceNote: 'Arrive même sans réseau',
        browserNote:
            'Dans un navigateur, seulement si l’application est ouverte',
        schedule:
            'Les rappels arrivent 7 jours avant, 1 jour avant et le jour même, puis chaque lundi tant que dure le retard.',
        remindOf: 'Objet des rappels',
        kinds: {
            card_download: 'Téléchargement de la carte',
            vu_download: 'Téléchargement du véhicule',
            calibration: 'Étalonnage du tachygraphe',
        },
        intervals: {
            card_download: 'Tous les 28 jours',
            vu_download: 'Tous les 3 mois',
            calibration: 'Tous les 2 ans',
        },
        onTheRoad: 'Sur la route',
        breaks: 'Alertes de pause et de repos',
        breaksNote:
            '30 et 5 minutes avant, tant que le décompte continue sur l’accueil',
        notAllowedYet: 'Cet appareil n’affiche pas encore les notifications.',
        allow: 'Autoriser',
        blocked:
            'Les notifications de Tachomira sont désactivées sur ce téléphone.',
        openSettings: 'Réglages du téléphone',
        blockedInBrowser:
            'Ce navigateur n’affiche pas les notifications de Tachomira. Vous pouvez les autoriser dans ses paramètres de site.',
        needsHttps:
            'Un navigateur n’affiche les notifications que si l’adresse commence par https. La personne qui gère le serveur peut le configurer.',
    },
    reminder: {
        more_one: '{{count}} autre échéance demande votre attention.',
        more_other: '{{count}} autres échéances demandent votre attention.',
    },
    language: {
        title: 'Langue',
        note: 'Les e-mails et les notifications utilisent aussi cette langue.',
    },
    companies: {
        title: 'Vos entreprises',
        summary: 'Changer, rejoindre ou créer',
        note: 'Les entreprises ne partagent rien. Votre carte est envoyée à chaque entreprise pour laquelle vous conduisez.',
    },
    company: {
        title: 'Fiche de l’entreprise',
        name: 'Nom de l’entreprise',
        rename: 'Renommer l’entreprise',
        country: 'Pays',
        timeZone: 'Fuseau horaire',
        zoneNote:
            'Les jours de l’analyse et les échéances suivent ce fuseau horaire.',
        yourRole: 'Votre rôle',
    },
    alsoDrive: {
        title: 'Je conduis aussi',
        summary: 'Voir votre durée de conduite sur l’accueil',
        message:
            'Vous apparaissez dans Flotte avec votre propre échéance de carte, et l’accueil affiche votre temps restant.',
        which: 'Figurez-vous parmi ces conducteurs\u00a0?',
        newDriver: 'Non, créer une nouvelle fiche',
        confirm: 'M’ajouter à la flotte',
    },
    leave: {
        title: 'Quitter l’entreprise',
        question: 'Quitter {{company}}\u00a0?',
        message:
            'Vous n’y aurez plus accès, et il vous faudra un nouveau code d’invitation pour revenir. L’entreprise conserve vos fichiers.',
    },
    deleteCompany: {
        title: 'Supprimer l’entreprise',
        question: 'Supprimer {{company}}\u00a0?',
        message:
            'Tous ses conducteurs, véhicules, fichiers et infractions sont supprimés, et tous les membres perdent leur accès.',
        duty: 'La loi vous impose de conserver les fichiers de tachygraphe au moins 12 mois. Exportez-les d’abord.',
        understood: 'Je comprends que cette action est irréversible',
        done: 'L’entreprise {{company}} a été supprimée',
        export: 'Exporter les fichiers',
    },
    members: {
        title: 'Membres',
        summary: 'Qui a accès, et avec quel rôle',
        note: 'Les membres sont les personnes qui ont un compte. Les conducteurs qui n’utilisent pas l’application sont dans Flotte.',
        you: '{{name}} (vous)',
        role: 'Rôle',
        rights: {
            manager: 'Voit et modifie tout dans l’entreprise',
            driver: 'Ne voit que sa carte et ses infractions',
        },
        codesReplaced:
            'Quand un gestionnaire est retiré ou devient conducteur, tous les codes d’invitation inutilisés cessent de fonctionner. De nouveaux codes sont créés, à transmettre aux conducteurs invités.',
        remove: 'Retirer de l’entreprise',
        removeQuestion: 'Retirer {{name}}\u00a0?',
        removeMessage:
            'Cette personne n’aura plus accès à l’entreprise. Ses fichiers et infractions sont conservés.',
        removeConfirm: 'Retirer',
    },
    invites: {
        title: 'Codes d’invitation',
        summary: 'Pour les conducteurs et les autres gestionnaires',
        note: 'Un code est valable 14 jours et ne sert qu’une fois.',
        managersNote:
            'Quiconque saisit un code de gestionnaire peut tout voir et tout modifier dans l’entreprise.',
        inviteManager: 'Inviter un gestionnaire',
        validUntil: 'Valable jusqu’au {{date}}',
        withdraw: 'Retirer le code',
        withdrawQuestion: 'Retirer {{code}}\u00a0?',
        withdrawMessage:
            'Plus personne ne pourra rejoindre l’entreprise avec ce code.',
        driversNote:
            'Les conducteurs figurent ici, chacun avec son code, jusqu’à ce qu’ils vous rejoignent. Ajoutez-en dans Flotte.',
        openFleet: 'Voir la flotte',
        noCode: 'Aucun code valide',
    },
    rules: {
        title: 'Règles',
        summary: 'Gravité et temps de travail',
        note: 'Une modification s’applique aussi aux jours passés. Les infractions sont recalculées en arrière-plan, et celles déjà traitées le restent.',
        workingTime: 'Temps de travail',
        checkWorkingTime: 'Vérifier le temps de travail',
        workingTimeNote:
            'Pauses de travail, durée hebdomadaire et travail de nuit, selon la directive 2002/15',
        night: { start: 'Début de nuit', end: 'Fin de nuit' },
        severity: 'Gravité',
        presets: {
            bands: {
                title: 'Seuils de l’entreprise',
                summary: 'Selon l’écart à la limite, comme défini ci-dessous',
            },
            eu: {
                title: 'Barème de l’UE',
                summary:
                    'Les catégories des autorités de contrôle. Les règles hors barème gardent leurs seuils',
            },
        },
        bands: 'Seuils de gravité',
        band: 'Mineure jusqu’à {{minor}} · grave jusqu’à {{serious}}',
        bandHelp:
            'L’écart maximal à la limite, en minutes, pour chaque niveau. Au-delà, l’infraction est très grave.',
        upTo: {
            minor: 'Mineure jusqu’à (min)',
            serious: 'Grave jusqu’à (min)',
        },
        useDefault: 'Utiliser les seuils standard',
    },
    signOut: {
        title: 'Se déconnecter',
        question: 'Se déconnecter\u00a0?',
        message:
            'Les données enregistrées et les rappels sont effacés de cet appareil.',
        unsent_one:
            'Il reste sur cet appareil et sera envoyé à votre prochaine connexion ici.',
        unsent_other:
            'Ils restent sur cet appareil et seront envoyés à votre prochaine connexion ici.',
    },
    deleteAccount: {
        title: 'Supprimer le compte',
        message:
            'Votre compte est supprimé et vous quittez toutes vos entreprises. L’entreprise conserve les fichiers de tachygraphe et les infractions jusqu’à ce qu’un gestionnaire les supprime.',
        lastManager:
            'Personne d’autre que vous ne la gère. Que doit-elle devenir\u00a0?',
        handOver: {
            title: 'La confier à un membre',
            summary:
                'Cette personne en devient gestionnaire, et tout est conservé',
            outcome:
                '{{name}} devient gestionnaire de l’entreprise {{company}}.',
        },
        erase: {
            title: 'La supprimer avec toutes ses données',
            summary:
                'Exportez d’abord les fichiers\u00a0: ils doivent être conservés 12 mois',
            outcome:
                'L’entreprise {{company}} est supprimée, avec tous ses conducteurs, véhicules et fichiers.',
        },
        leave: {
            title: 'La laisser sans gestionnaire',
            summary:
                'Ses données restent, mais personne ne peut la gérer ni la supprimer',
            outcome:
                '{{company}} reste sans gestionnaire et n’accepte plus les fichiers des sources distantes.',
        },
        chooseHeir: 'Qui prend le relais\u00a0?',
        noHeir: 'Il n’y a aucun autre membre à choisir. Invitez d’abord quelqu’un, dans Codes d’invitation.',
        submit: 'Supprimer mon compte',
        question: 'Supprimer votre compte\u00a0?',
        warning:
            'Toutes vos sessions sont fermées. Cette action est irréversible.',
        done: 'Votre compte a été supprimé',
    },
    people: {
        manager: 'Gestionnaires',
        driver: 'Conducteurs',
    },
};
