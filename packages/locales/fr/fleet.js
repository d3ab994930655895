export default {
    driver: 'Conducteur',
    add: 'Inviter',
    edit: 'Modifier la fiche',
    saved: 'Modifications enregistrées',
    search: 'Nom ou numéro de carte',
    actionsFor: 'Actions\u00a0: {{name}}',
    uploadFiles: 'Importer',
    downloaded: 'Téléchargé le {{date}}',
    lastDownload: 'Dernier téléchargement',
    recordedUntil: 'Enregistré jusqu’au {{time}}',
    openInfractions_one: '{{count}} infraction à traiter',
    openInfractions_other: '{{count}} infractions à traiter',
    olderInfractions:
        'Des infractions à traiter remontent au {{date}}, avant les jours affichés.',
    whatGoes: 'Ce qui disparaît',
    whatStays: 'Ce qui reste',
    showAll: 'Tout voir',
    filters: {
        all: 'Tous',
        overdue: 'En retard',
        due_soon: 'Bientôt',
        infractions: 'Infractions',
        missing_days: 'Jours manquants',
        expiring: 'Cartes à renouveler',
        left: 'Anciens conducteurs',
        deleted: 'Véhicules supprimés',
    },
    none: {
        overdue: 'Rien en retard',
        due_soon: 'Aucune échéance dans les 7 prochains jours',
        infractions: 'Aucune infraction à traiter',
        missing_days: 'Aucun jour manquant',
        expiring: 'Aucune carte n’expire bientôt',
        left: 'Aucun ancien conducteur',
        deleted: 'Aucun véhicule supprimé',
    },
    due: {
        card_download: {
            on: 'Carte à télécharger pour le {{date}}',
            missing: 'Carte jamais téléchargée',
        },
        card_expiry: {
            on: 'La carte expire le {{date}}',
            past: 'Carte expirée le {{date}}',
        },
        vu_download: {
            on: 'À télécharger pour le {{date}}',
            missing: 'Jamais téléchargé',
        },
        calibration: {
            on: 'À étalonner pour le {{date}}',
            missing: 'Aucune date d’étalonnage',
        },
        day90: '90e jour\u00a0: {{date}}',
    },
    empty: {
        title: 'Pas encore de conducteurs',
        text: 'Invitez un conducteur ou importez vos fichiers de carte existants. Les noms et numéros de carte sont repris des fichiers.',
    },
    noMatch: {
        title: 'Aucun conducteur trouvé',
        text: 'Essayez une partie du nom ou du numéro de carte, ou un autre filtre.',
    },
    form: {
        name: 'Nom complet',
        cardNumber: 'Numéro de carte',
        cardHint:
            'Facultatif. Il figure au champ 5b de la carte et sert à attribuer les fichiers à ce conducteur.',
        international: 'Transport international de marchandises',
        internationalHint:
            'Autorise deux repos hebdomadaires réduits consécutifs. Tous deux doivent commencer hors du pays de l’entreprise et du pays de résidence du conducteur, ce que l’analyse suppose.',
    },
    invite: {
        title: 'Code d’invitation',
        create: 'Créer un code',
        existing: 'Déjà dans votre flotte',
        notJoined: 'Pas encore membre',
        joined: '{{name}} est déjà membre et n’a pas besoin de code.',
        none: 'Ce conducteur n’a pas de code valide. Un code lui permet de rejoindre l’entreprise pour lire sa carte et voir ses heures.',
        validUntil: 'Utilisable une fois, jusqu’au {{date}}',
        how: 'Le conducteur crée un compte et rejoint l’entreprise avec ce code. Ses fichiers comptent même sans cela.',
        share: 'Partager l’invitation',
        copy: 'Copier l’invitation',
        message:
            '{{company}} vous invite sur Tachomira.\n\nCréez un compte sur {{url}} et rejoignez l’entreprise avec ce code d’invitation\u00a0: {{code}}\n\nIl est valable jusqu’au {{date}} et ne sert qu’une fois.',
        replace: 'Remplacer le code',
        replaceTitle: 'Remplacer ce code\u00a0?',
        replaceText:
            '{{code}} cesse aussitôt de fonctionner. Le nouveau code est valable 14 jours.',
    },
    card: {
        title: 'Carte de conducteur',
        duty: 'Une carte doit être téléchargée au moins tous les 28 jours. Lisez-la avec un lecteur de carte ou importez son fichier. Un conducteur déjà membre peut faire l’un ou l’autre sur son téléphone.',
        validUntil: 'Valable jusqu’au',
        renew: 'Le conducteur doit demander une nouvelle carte au moins 15 jours ouvrables avant l’expiration de celle-ci. Téléchargez l’ancienne une dernière fois.',
        expired:
            'Il est interdit de conduire avec une carte expirée. Lisez la nouvelle carte ou importez son fichier, et cet avertissement disparaîtra.',
    },
    timeLeft: {
        title: 'Temps restant',
        about: 'Conduite et repos',
        summary: '{{duration}} de conduite (dernière donnée\u00a0: {{time}})',
        resting: 'En repos ({{time}}). Reprise possible\u00a0: {{resume}}',
        note: 'Ces chiffres valent au dernier enregistrement. Ce qui s’est passé depuis n’est pas compté.',
    },
    retire: {
        action: 'Noter le départ',
        title: '{{name}} quitte la flotte\u00a0?',
        goes: 'Sa place dans la liste, ses échéances et rappels, son code d’invitation et son accès en tant que conducteur.',
        stays: 'Ses fichiers, activités et infractions, car la loi impose de conserver 12 mois de données. Sa réintégration reste possible à tout moment.',
        done: '{{name}} a quitté la flotte',
    },
    retired: {
        count_one: '{{count}} ancien conducteur',
        count_other: '{{count}} anciens conducteurs',
        since: 'Départ le {{date}}',
    },
    restore: {
        action: 'Réintégrer',
        text: 'Les fichiers sont conservés et aucune échéance ne court.',
        done: '{{name}} est de retour dans la flotte',
    },
};
