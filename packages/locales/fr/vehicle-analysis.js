export default {
    title: 'Analyse du véhicule',
    toExplain: 'À justifier',
    km: '{{km}}\u00a0km',
    distance: 'Distance',
    withoutCard: 'Sans carte',
    withoutCardFor: '{{duration}} sans carte',
    drivers: {
        title: 'Qui a conduit',
        tab: 'Conducteurs',
        none: 'Aucune carte n’a été insérée ces jours-là',
        stranger: 'Hors flotte',
        workshop: 'Carte d’atelier',
        unnamed: 'Carte sans nom',
        coDriver: 'Lecteur du second conducteur',
    },
    kinds: {
        driving: {
            group: 'Conduite sans carte',
            text: 'Le véhicule a roulé sans carte dans le lecteur du conducteur\u00a0: cette période n’est enregistrée au nom de personne. Un contrôleur demandera qui a conduit, et pourquoi.',
        },
        card: {
            group: 'Cartes hors flotte',
            text: 'Cette carte a servi dans le véhicule, mais n’appartient à aucun de vos conducteurs. Ajoutez ce conducteur pour faire vérifier ses heures, ou notez pourquoi il n’est pas de votre flotte.',
        },
        distance: {
            group: 'Kilomètres qu’aucune carte ne justifie',
            title: '{{distance}} sans conduite enregistrée',
            text: 'Le compteur a avancé sans carte insérée ni conduite enregistrée. Cela arrive après de nombreuses manœuvres de moins d’une minute, ou quand un atelier règle le compteur. Une manipulation est aussi possible.',
        },
        missing_days: {
            title: '{{distance}} sur des jours sans fichier',
            text: 'Le compteur a avancé pendant des jours qui ne figurent dans aucun fichier de ce véhicule. Téléchargez ces jours depuis le tachygraphe pour voir qui a conduit.',
        },
    },
    outOfScope:
        'Le tachygraphe était réglé sur «\u00a0hors champ\u00a0», pour une conduite non soumise aux règles, par exemple sur un terrain privé. Aucune carte n’est requise, mais un contrôleur peut demander de quoi il s’agissait.',
    yardMoves_one: '{{count}} courte manœuvre',
    yardMoves_other: '{{count}} courtes manœuvres',
    cardBefore: 'Carte précédente',
    cardAfter: 'Carte suivante',
    noReason: 'Motif à noter',
    addDriver: 'Ajouter à la flotte',
    addDriverNamed: 'Ajouter à la flotte\u00a0: {{name}}',
    added: '{{name}} fait maintenant partie de la flotte',
    note: {
        add: 'Noter le motif',
        another: 'Ajouter une note',
        reason: 'Motif',
        hint: 'Qui a conduit, et tout document qui le prouve.',
        deleteMessage: 'Ce que le tachygraphe a enregistré est conservé.',
    },
    reasons: {
        yard: 'Dépôt ou terrain privé',
        workshop: 'Atelier ou essai routier',
        out_of_scope: 'Trajet exempté',
        card_problem: 'Carte perdue ou défectueuse',
        card_forgotten: 'Carte non insérée',
        outside_driver: 'Conducteur externe',
        hired_out: 'Véhicule loué à un tiers',
        other: 'Autre motif',
    },
    empty: {
        noData: 'Pas encore de données du véhicule',
        noDataMessage:
            'Importez un fichier du tachygraphe de ce véhicule pour voir qui l’a conduit, et sur quelle distance.',
        questions: 'Rien à justifier',
        questionsMessage:
            'Toute la conduite enregistrée ces jours-là s’est faite avec une carte, et tous les conducteurs sont dans la flotte.',
    },
};
