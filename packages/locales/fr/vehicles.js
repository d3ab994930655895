export default {
    vehicle: 'Véhicule',
    add: 'Ajouter',
    edit: 'Modifier le véhicule',
    search: 'Immat., VIN ou n° de série',
    details: 'Détails',
    plate: 'Immatriculation',
    vin: 'VIN',
    serial: 'Numéro de série du tachygraphe',
    lastCalibration: 'Dernier étalonnage',
    unknown: 'Non renseigné',
    empty: {
        title: 'Pas encore de véhicules',
        text: 'Ajoutez un véhicule ou importez vos fichiers de véhicule existants. L’immatriculation, le VIN et l’étalonnage sont repris des fichiers.',
    },
    noMatch: {
        title: 'Aucun véhicule trouvé',
        text: 'Essayez une partie de l’immatriculation ou du VIN, ou un autre filtre.',
    },
    form: {
        vinHint: '17 caractères, champ E du certificat d’immatriculation.',
        serialHint: 'Facultatif. Il est repris du premier fichier.',
        calibrationHint:
            'La date inscrite sur la plaquette de l’atelier. À défaut, elle est reprise du premier fichier.',
        calibrationInFiles:
            'Les fichiers du véhicule indiquent le {{date}}\u00a0: c’est la date la plus récente des deux qui compte.',
    },
    download: {
        title: 'Téléchargement du véhicule',
        duty: 'Le tachygraphe doit être téléchargé au moins tous les 3 mois. Insérez la carte d’entreprise, téléchargez l’ensemble des jours écoulés depuis la dernière fois, puis importez le fichier.',
    },
    calibration: {
        title: 'Enregistrer un étalonnage',
        duty: 'Un atelier agréé doit inspecter et étalonner le tachygraphe tous les 2 ans. Saisissez la date une fois que c’est fait.',
    },
    missing: {
        title: 'Jours manquants',
        count_one: '{{count}} jour manquant',
        count_other: '{{count}} jours manquants',
        days_one: '{{count}} jour',
        days_other: '{{count}} jours',
        between: 'Entre les fichiers de ce véhicule',
        remedy: 'Aucun fichier ne contient ces jours. Téléchargez-les depuis le tachygraphe, qui conserve environ un an, puis importez le fichier. Les dates sont en UTC, comme sur le tachygraphe.',
    },
    retire: {
        action: 'Supprimer le véhicule',
        title: 'Supprimer {{name}}\u00a0?',
        goes: 'Sa place dans la liste, ses échéances de téléchargement et d’étalonnage, et leurs rappels.',
        stays: 'Ses fichiers et les activités des conducteurs qu’ils contiennent, car la loi impose de conserver 12 mois de données. Vous pouvez le réintégrer à tout moment.',
        done: 'Véhicule {{name}} supprimé',
    },
    retired: {
        count_one: '{{count}} véhicule supprimé',
        count_other: '{{count}} véhicules supprimés',
        since: 'Supprimé le {{date}}',
    },
};
