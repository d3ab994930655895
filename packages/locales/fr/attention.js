export default {
    verdict: {
        overdue_one: '{{count}} échéance dépassée',
        overdue_other: '{{count}} échéances dépassées',
        dueSoon_one: '{{count}} échéance proche',
        dueSoon_other: '{{count}} échéances proches',
        drivers_one: '{{count}} conducteur',
        drivers_other: '{{count}} conducteurs',
        vehicles_one: '{{count}} véhicule',
        vehicles_other: '{{count}} véhicules',
        clear: 'Tout est en ordre',
        empty: 'Les échéances commencent avec votre premier conducteur ou véhicule.',
    },
    tones: { bad: 'Urgent', soon: 'À voir bientôt' },
    next: 'Prochaines échéances',
    andMore: '{{names}} et {{number}} de plus',
    kinds: {
        card_download_overdue: 'Téléchargements de cartes en retard',
        vu_download_overdue: 'Téléchargements de véhicules en retard',
        calibration_overdue: 'Étalonnages en retard',
        open_infractions: 'Conducteurs avec infractions à traiter',
        files_not_valid: 'Fichiers sans signature valide',
        files_deleted: 'Fichiers supprimés par des conducteurs',
        card_download_due_soon: 'Cartes à télécharger bientôt',
        vu_download_due_soon: 'Véhicules à télécharger bientôt',
        calibration_due_soon: 'Étalonnages à faire bientôt',
        card_expiry: 'Cartes à renouveler',
        missing_days: 'Véhicules avec jours manquants',
        remote_silent: 'Sources distantes inactives',
        files_failed: 'Fichiers illisibles',
        files_unassigned: 'Fichiers non attribués',
    },
    files: {
        untrusted:
            'Le fichier du {{date}} n’a pas de signature valide. Téléchargez-le à nouveau.',
        failed: 'Le fichier du {{date}} n’a pas pu être lu',
        unassigned: 'Le fichier du {{date}} n’est pas encore attribué',
        deleted: '{{name}} a supprimé un fichier le {{date}}',
    },
    remote: {
        since: 'La source distante n’a rien envoyé depuis le {{date}}',
        never: 'La source distante n’a jamais envoyé de fichier',
    },
    steps: {
        title: 'Premiers pas',
        upload: {
            title: 'Importez vos fichiers existants',
            text: 'Des fichiers isolés ou un ZIP entier. Ils permettent de créer conducteurs et véhicules sans rien saisir.',
        },
        driver: {
            title: 'Invitez un conducteur',
            text: 'Un code lui permet de lire sa carte et de voir ses heures.',
        },
        vehicle: {
            title: 'Ajoutez un véhicule',
            text: 'Vous recevez un rappel avant ses échéances de téléchargement et d’étalonnage.',
        },
    },
};
