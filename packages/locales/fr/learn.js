export default {
    title: 'Leçons',
    eyebrow: 'Deux minutes par leçon',
    position: 'Leçon {{number}} sur {{total}}',
    progress: '{{done}} sur {{total}}',
    done: 'Terminée',
    next: 'Leçon suivante',
    sources: {
        regulation: 'Règlement {{act}}, art. {{parts}}',
        directive: 'Directive {{act}}, art. {{parts}}',
        annex: 'Règlement {{act}}, annexe IC, {{parts}}',
    },
    reminder: {
        title: 'Téléchargez et analysez à temps',
        cardPeriod: 'Tous les 28 jours',
        vehiclePeriod: 'Tous les 3 mois',
        penalty:
            'Manquer l’une de ces échéances entraîne une lourde sanction. Pour un véhicule, la loi autorise 90 jours au plus.',
    },
    verdicts: { lawful: 'Conforme', infraction: 'Infraction', gap: 'Lacune' },
    quiz: {
        title: 'Testez-vous',
        right: 'Bonne réponse',
        wrong: 'Pas tout à fait. Essayez une autre réponse.',
    },
    about: {
        card: 'Leçon\u00a0: la carte',
        'driving-limits': 'Leçon\u00a0: la conduite',
        breaks: 'Leçon\u00a0: les pauses',
        rest: 'Leçon\u00a0: le repos',
        'manual-entries': 'Leçon\u00a0: la saisie manuelle',
        'ferry-and-crew': 'Leçon\u00a0: l’équipage',
    },
    lessons: {
        'driving-limits': {
            title: 'Les durées de conduite',
            summary: 'Les limites sur un jour, une semaine et deux semaines',
            figures: {
                day: 'Jour',
                week: 'Semaine',
                fortnight: '2\u00a0semaines',
            },
            sections: {
                scope: {
                    title: 'Qui est concerné',
                    text: 'Les véhicules de marchandises dont la masse maximale autorisée dépasse 3,5 t, remorque comprise. En transport international et en cabotage, le seuil descend à 2,5 t.\nLes véhicules prévus pour plus de neuf personnes, conducteur compris, sont aussi concernés. Certaines activités sont exemptées, et les règles nationales peuvent aller plus loin.',
                },
                day: {
                    title: 'Neuf heures par jour',
                    text: 'Additionnez toute la conduite entre deux temps de repos journaliers. Rien ne repart de zéro à minuit. Deux fois par semaine, vous pouvez conduire jusqu’à 10 heures.',
                },
                week: {
                    title: 'Les semaines vont par deux',
                    text: 'Une semaine va du lundi 00:00 au dimanche 24:00. Conduisez au plus 56 heures sur une semaine, et 90 sur deux semaines consécutives.',
                },
                work: {
                    title: 'Le temps de travail a ses propres limites',
                    text: 'La conduite et les autres tâches ne peuvent pas dépasser ensemble 60 heures sur une semaine, ni 48 en moyenne sur quatre mois. Si vous travaillez de nuit, la limite est de 10 heures sur 24. Les règles nationales varient.',
                },
            },
            questions: {
                fortnight: {
                    text: 'Vous avez conduit 56 heures la semaine dernière. Combien de temps pouvez-vous conduire cette semaine\u00a0?',
                    a: '56 heures',
                    b: '45 heures',
                    c: '34 heures',
                    why: 'Deux semaines consécutives permettent 90 heures, et 56 sont déjà utilisées.',
                },
            },
        },
        breaks: {
            title: 'Les pauses',
            summary: 'Quand s’arrêter et comment fractionner la pause',
            figures: { driving: 'Conduite', whole: 'Pause' },
            sections: {
                whole: {
                    title: 'Arrêtez-vous 45 minutes',
                    text: 'Après 4 h 30 min de conduite au plus, faites une pause de 45 minutes ou commencez un repos. N’effectuez aucun travail pendant ce temps. Le décompte repart ensuite de zéro.',
                },
                split: {
                    title: 'Ou 15 minutes, puis 30',
                    text: 'Vous pouvez fractionner la pause en deux, dans cet ordre uniquement. La seconde partie commence au plus tard après 4 h 30 min de conduite cumulée.\nEn transport occasionnel de voyageurs, il suffit de deux parties d’au moins 15 minutes qui en totalisent 45.',
                },
                work: {
                    title: 'Le travail aussi impose des pauses',
                    text: 'Vous ne pouvez pas travailler plus de 6 heures sans pause, conduite comprise. Une journée de 6 à 9 heures de travail exige 30 minutes de pause, et une journée plus longue, 45. Chaque pause doit durer au moins 15 minutes.',
                },
            },
            questions: {
                second: {
                    text: 'Vous avez fait une pause de 25 minutes. Combien de temps doit durer la seconde partie\u00a0?',
                    a: '20 minutes',
                    b: '30 minutes',
                    c: '45 minutes',
                    why: 'En transport de marchandises, la seconde partie dure au moins 30 minutes, même si la première a été prolongée.',
                },
            },
        },
        rest: {
            title: 'Repos journalier et hebdomadaire',
            summary: 'Combien de temps se reposer, et quand',
            figures: { daily: 'Journalier', weekly: 'Hebdomadaire' },
            sections: {
                daily: {
                    title: 'Onze heures sur 24',
                    text: 'Les 24 heures commencent à la fin de votre dernier repos journalier ou hebdomadaire, et seul le repos pris dans ce délai compte.\nLe temps de repos journalier normal peut se prendre en deux tranches\u00a0: 3 heures, puis 9. Entre deux repos hebdomadaires, vous avez droit à trois repos réduits de 9 heures.',
                },
                weekly: {
                    title: 'Un repos hebdomadaire sous six jours',
                    text: 'Commencez-le au plus tard six périodes de 24 heures après la fin du précédent. Un repos hebdomadaire normal dure au moins 45 heures et ne peut pas être pris dans le véhicule. S’il vous faut un hébergement, votre employeur le paie.',
                },
                reduced: {
                    title: 'Un repos réduit se compense',
                    text: 'Deux semaines consécutives exigent toujours deux repos hebdomadaires, dont un peut être réduit à 24 heures. Ajoutez les heures manquantes, en un seul bloc, à un repos d’au moins 9 heures avant la fin de la troisième semaine qui suit.',
                },
            },
            questions: {
                latest: {
                    text: 'Votre journée commence à 06:00 et il ne vous reste aucune réduction. À quelle heure au plus tard doit commencer un repos journalier ininterrompu\u00a0?',
                    a: '19:00',
                    b: '21:00',
                    c: '24:00',
                    why: 'Les 11 heures doivent être prises en entier avant 06:00 le lendemain.',
                },
                owed: {
                    text: 'Vous réduisez votre repos hebdomadaire à 30 heures. Que devez-vous compenser\u00a0?',
                    a: 'Rien',
                    b: '15 heures, en plusieurs fois si je veux',
                    c: '15 heures en un seul bloc',
                    why: 'Il manquait 15 heures pour arriver à 45, et la compensation se prend en bloc.',
                },
            },
        },
        card: {
            title: 'Votre carte de conducteur',
            summary: 'Utilisation, téléchargement et perte',
            sections: {
                use: {
                    title: 'Une seule carte, la vôtre',
                    text: 'Insérez-la dès la prise en charge du véhicule et laissez-la en place jusqu’à la fin de votre journée de travail. N’utilisez jamais celle d’une autre personne, ni une carte défectueuse ou expirée.',
                },
                country: {
                    title: 'Saisissez le pays',
                    text: 'Saisissez-le ou confirmez-le au début et à la fin de votre journée de travail.\nAprès une frontière, arrêtez-vous au point d’arrêt le plus proche possible et saisissez le nouveau pays. Un tachygraphe intelligent de version 2 enregistre seul le passage.',
                },
                download: {
                    title: 'Téléchargez-la tous les 28 jours',
                    text: 'Une carte pleine écrase ses jours les plus anciens. Le téléchargement fait une copie et n’efface rien. L’entreprise doit conserver les fichiers au moins 12 mois.',
                },
                renew: {
                    title: 'Renouvelez-la à l’avance',
                    text: 'Une carte est valable cinq ans au plus. Demandez la suivante au moins 15 jours ouvrables avant son expiration.',
                },
                lost: {
                    title: 'Perdue, volée ou défectueuse',
                    text: 'Déclarez la perte ou le vol aux autorités, et restituez une carte défectueuse. Demandez-en une nouvelle sous 7 jours calendaires.',
                },
                without: {
                    title: 'En attendant la nouvelle',
                    text: 'Avec une preuve de la perte, du vol ou de la panne, vous pouvez conduire 15 jours calendaires, et au-delà seulement pour rentrer au dépôt. Cela ne vaut pas pour une carte expirée.\nFaites une sortie imprimée au début et à la fin de chaque trajet. Ajoutez-y votre nom, votre numéro de carte ou de permis et les périodes manquantes, puis signez-la.',
                },
            },
            questions: {
                lost: {
                    text: 'Votre carte tombe en panne en cours de route. Pouvez-vous continuer\u00a0?',
                    a: 'Non, pas avant d’avoir une nouvelle carte',
                    b: 'Oui, 15 jours, avec des sorties imprimées signées',
                    c: 'Oui, avec la carte d’une autre personne',
                    why: 'Les sorties imprimées remplacent la carte. Demandez-en une nouvelle sous 7 jours.',
                },
            },
        },
        modes: {
            title: 'Les quatre modes',
            summary: 'Conduite, travail, disponibilité et repos',
            sections: {
                driving: {
                    title: 'Conduite',
                    text: 'Elle s’enregistre toute seule quand le véhicule roule. C’est vous qui réglez les trois autres modes\u00a0: vérifiez l’écran à chaque arrêt.',
                },
                work: {
                    title: 'Autre tâche',
                    text: 'Chargement, vérifications, plein de carburant, formalités et tout travail pour un autre employeur. Le tachygraphe passe dans ce mode quand le véhicule s’arrête.',
                },
                available: {
                    title: 'Disponibilité',
                    text: 'Une attente dont vous connaissez la durée à l’avance, ou le temps passé à côté du conducteur pendant que le véhicule roule. Une attente de durée inconnue est du travail.\nSi vous conduisez en solo, Tachomira ne compte jamais la disponibilité comme une pause.',
                },
                rest: {
                    title: 'Pause ou repos',
                    text: 'Du temps qui n’appartient qu’à vous. Les congés annuels et les congés de maladie relèvent aussi de ce symbole.',
                },
            },
            questions: {
                loading: {
                    text: 'Vous surveillez le chargement de votre remorque. Quel est le bon mode\u00a0?',
                    a: 'Autre tâche',
                    b: 'Disponibilité',
                    c: 'Pause ou repos',
                    why: 'Surveiller un chargement est du travail, même sans rien soulever.',
                },
            },
        },
        'manual-entries': {
            title: 'La saisie manuelle',
            summary: 'Justifier le temps passé carte retirée',
            sections: {
                gap: {
                    title: 'Une lacune n’est pas du repos',
                    text: 'Hors du tachygraphe, votre carte n’enregistre rien. Vous devez saisir ce temps vous-même, sinon vous ne pourrez pas prouver votre repos.',
                },
                enter: {
                    title: 'Comblez-la en insérant la carte',
                    text: 'Le tachygraphe indique quand la carte a été retirée et propose une saisie manuelle. Acceptez, saisissez chaque période de repos, de travail ou de disponibilité jusqu’à maintenant, puis confirmez avant de partir.',
                },
                missed: {
                    title: 'En cas d’oubli',
                    text: 'Vous ne pouvez pas ajouter la saisie à la carte plus tard, et un agent peut voir dans cette lacune une infraction.\nPour justifier la période, faites une sortie imprimée avant de partir, notez-y ce que vous avez fait et quand, puis signez-la. Gardez-la avec vous 56 jours.',
                },
            },
            questions: {
                holiday: {
                    text: 'Vous rentrez d’une semaine de congé. Que saisissez-vous\u00a0?',
                    a: 'Rien',
                    b: 'Disponibilité',
                    c: 'Repos',
                    why: 'Les congés se saisissent comme du repos. Sans saisie, la semaine reste inconnue.',
                },
            },
        },
        'ferry-and-crew': {
            title: 'Ferry et conduite en équipage',
            summary: 'Deux cas où le repos suit d’autres règles',
            sections: {
                ferry: {
                    title: 'En ferry ou en train',
                    text: 'Vous pouvez interrompre deux fois un repos journalier normal ou un repos hebdomadaire réduit, pendant une heure au total, mais jamais un repos journalier réduit. Il vous faut une cabine couchette ou une couchette. Activez le symbole ferry/train en plus du repos.\nPour interrompre un repos hebdomadaire normal, il faut une cabine couchette et un trajet d’une durée prévue d’au moins 8 heures.',
                },
                crew: {
                    title: 'À deux conducteurs',
                    text: 'Chaque conducteur doit prendre 9 heures de repos sur une période de 30 heures, véhicule à l’arrêt. Passé la première heure, les deux doivent être à bord pendant toute la conduite.\nVous pouvez faire une pause de 45 minutes pendant que l’autre conduit, à condition de ne pas l’aider. À chaque relais, changez les cartes de lecteur.',
                },
            },
            questions: {
                moves: {
                    text: 'Pendant un repos en ferry, vous déplacez le camion trois fois, 5 minutes à chaque fois. Est-ce autorisé\u00a0?',
                    a: 'Oui, cela fait moins d’une heure',
                    b: 'Non, deux fois au maximum',
                    c: 'Non, un repos ne s’interrompt jamais',
                    why: 'Les deux limites s’appliquent\u00a0: deux interruptions et une heure au total.',
                },
            },
        },
        roadside: {
            title: 'Un contrôle routier',
            summary: 'Que présenter et comment s’expliquer',
            sections: {
                show: {
                    title: 'Ce qu’il faut avoir avec vous',
                    text: 'Votre carte de conducteur, ainsi que tous les enregistrements manuels, sorties imprimées et feuilles d’enregistrement du jour et des 56 jours précédents. Gardez du papier de rechange pour l’imprimante.',
                },
                explain: {
                    title: 'Si vous avez dû dépasser une limite',
                    text: 'Si la sécurité routière le permet, vous pouvez dépasser une limite pour atteindre un point d’arrêt approprié, mais seulement autant que l’exige la sécurité des personnes, du véhicule ou du chargement.\nNotez le motif sur une sortie imprimée dès votre arrivée. L’infraction reste enregistrée, et l’agent évalue votre note.',
                },
                app: {
                    title: 'Vérifiez d’abord vous-même',
                    text: '«\u00a0Contrôle routier\u00a0», sur l’accueil, montre vos infractions et vos lacunes, même hors ligne, et dans la langue de l’agent. Cet écran ne remplace ni votre carte ni les sorties imprimées.',
                },
            },
            questions: {
                note: {
                    text: 'Un accident bloque la route et vous atteignez une aire avec 20 minutes de retard. Quand notez-vous le motif\u00a0?',
                    a: 'Dès que je m’arrête',
                    b: 'En fin de semaine',
                    c: 'Quand un agent le demande',
                    why: 'Le motif doit être noté au plus tard à l’arrivée au point d’arrêt.',
                },
            },
        },
    },
    examples: {
        extendedDay:
            '10 heures de conduite, pour la première fois cette semaine.',
        thirdExtension:
            'La même journée, pour la troisième fois cette semaine.',
        wholeBreak:
            '4 h 30 min de conduite, une pause de 45 minutes, puis la conduite reprend.',
        splitBreak: '15 minutes, puis 30. Le décompte repart de zéro.',
        splitReversed: '30 minutes, puis 15. Le décompte continue.',
        fullRest: 'Travail de 06:00 à 19:00, puis 11 heures de repos.',
        lateRest:
            'Travail de 06:00 à 22:00. Le repos dure 11 heures, mais seules 8 tombent dans les 24.',
        stopOnRest: 'Un arrêt de 45 minutes en mode repos.',
        stopOnWork:
            'Le même arrêt laissé sur «\u00a0autre tâche\u00a0» n’est pas une pause.',
        nightUnknown:
            'La carte a été retirée pour la nuit et rien n’a été saisi.',
        nightEntered: 'La même nuit, saisie comme repos le lendemain matin.',
        ferryRest:
            '11 heures de repos en trois parties, avec 20 minutes pour embarquer et 20 pour débarquer.',
        crewDay:
            'Les relais d’un conducteur sur un service de 18 heures, puis 9 heures de repos.',
        blockedRoad:
            'La route était bloquée et la pause a commencé 20 minutes trop tard.',
    },
};
