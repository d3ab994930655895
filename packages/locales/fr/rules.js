export default {
    continuous_driving: {
        title: 'Pause prise trop tard',
        short: 'Pause',
        you: 'Vous avez conduit <b>{{measured}}</b> sans pause complète. La limite est de {{limit}}.',
        driver: 'La conduite a duré <b>{{measured}}</b> sans pause complète. La limite est de {{limit}}.',
    },
    daily_driving: {
        title: 'Conduite journalière trop longue',
        short: 'Conduite du jour',
        you: 'Vous avez conduit <b>{{measured}}</b> entre deux repos journaliers. Ce jour-là, la limite était de {{limit}}.',
        driver: 'La conduite a duré <b>{{measured}}</b> entre deux repos journaliers. Ce jour-là, la limite était de {{limit}}.',
    },
    weekly_driving: {
        title: 'Conduite hebdomadaire trop longue',
        short: 'Conduite hebdo',
        you: 'Vous avez conduit <b>{{measured}}</b> en une semaine. La limite est de {{limit}}.',
        driver: 'La conduite a duré <b>{{measured}}</b> en une semaine. La limite est de {{limit}}.',
    },
    fortnightly_driving: {
        title: 'Conduite trop longue sur deux semaines',
        short: 'Conduite 2 semaines',
        you: 'Vous avez conduit <b>{{measured}}</b> en deux semaines consécutives. La limite est de {{limit}}.',
        driver: 'La conduite a duré <b>{{measured}}</b> en deux semaines consécutives. La limite est de {{limit}}.',
    },
    daily_rest: {
        title: 'Repos journalier trop court',
        short: 'Repos journalier',
        you: 'Votre plus long repos sur 24 heures a duré <b>{{measured}}</b>. Il fallait au moins {{limit}}.',
        driver: 'Son plus long repos sur 24 heures a duré <b>{{measured}}</b>. Il fallait au moins {{limit}}.',
    },
    daily_rest_crew: {
        title: 'Repos journalier trop court en équipage',
        short: 'Repos en équipage',
        you: 'Votre plus long repos sur 30 heures a duré <b>{{measured}}</b>. Il fallait au moins {{limit}}.',
        driver: 'Son plus long repos sur 30 heures a duré <b>{{measured}}</b>. Il fallait au moins {{limit}}.',
    },
    weekly_rest_late: {
        title: 'Repos hebdomadaire pris trop tard',
        short: 'Repos hebdo tardif',
        you: 'Vous avez laissé passer <b>{{measured}}</b> entre deux repos hebdomadaires. La limite est de {{limit}}, soit six jours.',
        driver: 'Il s’est écoulé <b>{{measured}}</b> entre deux repos hebdomadaires. La limite est de {{limit}}, soit six jours.',
    },
    weekly_rest_short: {
        title: 'Repos hebdomadaire trop court',
        short: 'Repos hebdo',
        you: 'Votre repos hebdomadaire a duré <b>{{measured}}</b>. Il fallait au moins {{limit}}.',
        driver: 'Son repos hebdomadaire a duré <b>{{measured}}</b>. Il fallait au moins {{limit}}.',
    },
    weekly_rest_two_weeks: {
        title: 'Repos hebdomadaire manquant sur deux semaines',
        short: 'Repos 2 semaines',
        you: 'Sur ces deux semaines, il vous fallait un autre repos hebdomadaire de {{limit}}. Celui qui s’en approche le plus a duré <b>{{measured}}</b>.',
        driver: 'Sur ces deux semaines, il lui fallait un autre repos hebdomadaire de {{limit}}. Celui qui s’en approche le plus a duré <b>{{measured}}</b>.',
    },
    weekly_rest_compensation: {
        title: 'Repos hebdomadaire réduit non compensé',
        short: 'Compensation',
        you: 'Vous avez pris un repos hebdomadaire de <b>{{measured}}</b> au lieu de {{limit}}, sans compenser à temps l’écart de {{difference}}.',
        driver: 'Son repos hebdomadaire a duré <b>{{measured}}</b> au lieu de {{limit}}, et l’écart de {{difference}} n’a pas été compensé à temps.',
    },
    continuous_work: {
        title: 'Travail trop long sans pause',
        short: 'Travail continu',
        you: 'Vous avez travaillé <b>{{measured}}</b> sans pause. La limite est de {{limit}}.',
        driver: 'Le travail a duré <b>{{measured}}</b> sans pause. La limite est de {{limit}}.',
    },
    work_breaks: {
        title: 'Pauses de travail trop courtes',
        short: 'Pauses de travail',
        you: 'Vos pauses ont totalisé <b>{{measured}}</b>. Une journée de travail de cette durée exige {{limit}}.',
        driver: 'Ses pauses ont totalisé <b>{{measured}}</b>. Une journée de travail de cette durée exige {{limit}}.',
    },
    weekly_working_time: {
        title: 'Semaine de travail trop longue',
        short: 'Travail hebdo',
        you: 'Vous avez travaillé <b>{{measured}}</b> en une semaine, conduite comprise. La limite est de {{limit}}.',
        driver: 'Le travail a duré <b>{{measured}}</b> en une semaine, conduite comprise. La limite est de {{limit}}.',
    },
    night_work: {
        title: 'Travail de nuit trop long',
        short: 'Travail de nuit',
        you: 'Vous avez travaillé <b>{{measured}}</b> sur 24 heures comprenant du travail de nuit. La limite est de {{limit}}.',
        driver: 'Le travail a duré <b>{{measured}}</b> sur 24 heures comprenant du travail de nuit. La limite est de {{limit}}.',
    },
    figures: '{{measured}} sur {{limit}}',
    severity: {
        minor: 'Mineure',
        serious: 'Grave',
        very_serious: 'Très grave',
    },
    euCategory: {
        MI: 'mineure',
        SI: 'grave',
        VSI: 'très grave',
        MSI: 'la plus grave',
    },
    source: {
        regulation: 'Règlement 561/2006, article {{article}}.',
        directive: 'Directive 2002/15, article {{article}}.',
        category: 'Catégorie UE\u00a0: {{category}}.',
    },
    periods: {
        driving_day: 'Journée de conduite',
        working_day: 'Journée de travail',
        duty: 'En service',
    },
    reasons: {
        available_not_break:
            'La disponibilité n’est pas comptée comme une pause',
        available_not_rest: 'La disponibilité n’est pas du repos',
        work_not_break: 'Le travail n’est pas une pause',
        out_of_scope: 'La conduite hors champ compte comme du travail',
        not_recorded: 'Rien n’a été enregistré',
        break_too_short: 'Moins de 15 min, donc pas une pause',
        first_part_only: 'Première partie d’une pause, sans 30 min ensuite',
        second_part_too_short: 'La seconde partie d’une pause exige 30 min',
        rest_too_short_to_end_day:
            'Trop court pour clore la journée de conduite',
        ferry_movement: 'Embarquement ou débarquement, en ferry ou en train',
        outside_window: 'Trop tard\u00a0: le délai de la journée était écoulé',
        not_longest_rest: 'Seul le plus long repos ininterrompu compte',
        interrupts_rest: 'Cela a interrompu le repos',
        manual_entry: 'Saisi à la main, et pas comme repos',
        assumed_rest: 'Non enregistré, donc considéré comme du repos',
        too_short_for_weekly_rest: 'Trop court pour un repos hebdomadaire',
        counted_for_other_week: 'Compte pour une autre semaine',
        regular_weekly_rest:
            'Compte, mais deux semaines exigent deux repos hebdomadaires',
        too_short_to_compensate:
            'Trop peu de temps en plus du repos déjà obligatoire',
    },
    notes: {
        no_extension_left:
            'Les deux prolongations à 10 heures de cette semaine-là étaient déjà utilisées.',
        no_reduction_left:
            'Les trois repos journaliers réduits permis depuis le dernier repos hebdomadaire étaient déjà pris.',
        crew_window:
            'En conduite en équipage, le repos journalier doit tenir dans une période de 30 heures.',
        ferry_bunk_assumed:
            'L’analyse suppose une couchette à bord du ferry ou du train, ou une cabine couchette pour un repos hebdomadaire normal.',
        ferry_not_joined:
            'Un repos journalier en ferry ou en train peut être interrompu deux fois, pendant une heure au total, et seulement s’il s’agit d’un repos normal.',
        gaps_assumed_rest:
            'Ce constat vaut même si tout le temps non enregistré était du repos.',
        international_goods:
            'C’est autorisé en transport international de marchandises si les repos réduits ont commencé hors du pays de l’employeur et du pays de résidence du conducteur. Un gestionnaire peut activer cette option dans la fiche du conducteur.',
    },
};
