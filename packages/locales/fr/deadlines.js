// A French date can end in its own full stop ("10 avr."), so none comes last in a sentence.
export default {
    card_download: {
        missing:
            'Téléchargement de la carte en retard. Aucun n’est enregistré.',
        overdue:
            'Téléchargement de la carte en retard. Il était à faire le {{date}} au plus tard.',
        today: 'Carte à télécharger aujourd’hui.',
        ahead_one: 'Carte à télécharger d’ici demain ({{date}}).',
        ahead_other:
            'Carte à télécharger d’ici le {{date}}, dans {{count}} jours.',
    },
    vu_download: {
        missing:
            'Téléchargement du véhicule en retard. Aucun n’est enregistré.',
        overdue:
            'Téléchargement du véhicule en retard. Il était à faire le {{date}} au plus tard.',
        today: 'Véhicule à télécharger aujourd’hui.',
        ahead_one: 'Véhicule à télécharger d’ici demain ({{date}}).',
        ahead_other:
            'Véhicule à télécharger d’ici le {{date}}, dans {{count}} jours.',
    },
    calibration: {
        missing: 'Étalonnage en retard. Aucune date d’étalonnage n’est connue.',
        overdue:
            'Étalonnage en retard. Il était à faire le {{date}} au plus tard.',
        today: 'Étalonnage à faire aujourd’hui.',
        ahead_one: 'Étalonnage à faire d’ici demain ({{date}}).',
        ahead_other:
            'Étalonnage à faire d’ici le {{date}}, dans {{count}} jours.',
    },
    day90: 'La loi n’autorise que 90 jours, soit jusqu’au {{date}} inclus.',
};
