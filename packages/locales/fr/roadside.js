export default {
    title: 'Contrôle routier',
    cardRead: 'Carte lue le {{time}}',
    cardReadToday: 'Lue ce jour à {{time}}',
    language: 'Langue pour l’agent',
    recent: 'Aujourd’hui et les 28 jours précédents',
    earlier: 'Les 28 jours antérieurs',
    officerMayCheck: 'Un agent peut contrôler 56 jours.',
    verdict: {
        pass: 'Aucune infraction',
        cannot_tell: 'Indéterminé',
        infractions_one: '{{count}} infraction',
        infractions_other: '{{count}} infractions',
    },
    holdsUntil: 'Situation au {{time}}',
    causes: {
        stale: {
            title: 'Rien d’enregistré depuis le {{time}}',
            advice: 'Lisez la carte pour mettre les données à jour. Elle doit rester dans le tachygraphe jusqu’à la fin de la journée de travail.',
        },
        unverified: {
            title: 'Données d’un fichier non vérifié',
            advice: 'Ses signatures sont invalides ou invérifiables. Relisez la carte.',
        },
        missing_days: {
            title_one: '{{count}} jour sans enregistrement',
            title_other: '{{count}} jours sans enregistrement',
            advice: 'Préparez des sorties imprimées, des feuilles d’enregistrement ou une attestation pour les jours absents de la carte.',
        },
        unconfirmed: {
            title: 'Une lacune peut cacher une infraction',
            advice: 'Préparez une sortie imprimée ou une attestation qui justifie cette période.',
        },
    },
    days: {
        ok: 'Sans infraction',
        infraction: 'Infraction',
        gap: 'Lacune',
        no_record: 'Aucune donnée',
    },
    moreGaps_one: 'Voir {{count}} autre lacune',
    moreGaps_other: 'Voir {{count}} autres lacunes',
    cardNumber: 'Carte {{number}}',
    zone: '{{zone}}',
    labelled: '{{label}}\u00a0: {{value}}',
    share: 'Partager le résumé',
    shareFailed: 'Le résumé n’a pas pu être partagé. Réessayez.',
    summary: {
        made: 'Vérifié le {{time}}',
        recordedUntil: 'Enregistré jusqu’au {{time}}',
        source: 'Établi par Tachomira à partir des données téléchargées du tachygraphe. Seuls la carte de conducteur et le tachygraphe font foi.',
    },
};
