export default {
    tab: 'Événements',
    groups: {
        tampering: 'Manipulation possible',
        overspeed: 'Excès de vitesse',
        event: 'Autres événements',
        fault: 'Anomalies',
    },
    types: {
        power_cut: {
            title: 'Coupure d’alimentation',
            text: 'Le tachygraphe ou son capteur de mouvement n’était plus alimenté\u00a0: des trajets ont pu ne pas être enregistrés. Cela arrive quand la batterie est à plat ou débranchée, mais aussi quand on retire un fusible. Demandez pourquoi et gardez toute facture de réparation.',
        },
        motion_conflict: {
            title: 'Conflit de mouvement',
            text: 'Le capteur de mouvement et une seconde source se contredisaient sur le déplacement du véhicule. Un remorquage ou une traversée sans le symbole ferry/train peut en être la cause, mais aussi un aimant sur le capteur. Demandez pourquoi et faites vérifier le capteur si cela se reproduit.',
        },
        motion_data_error: {
            title: 'Signal du capteur de mouvement perdu',
            text: 'Le signal du capteur de mouvement s’est interrompu ou n’était pas fiable. Cela arrive avec un câble usé, mais aussi quand on débranche le capteur. Faites vérifier le câble et ses scellements en atelier.',
        },
        gnss_anomaly: {
            title: 'Signal satellite non fiable',
            text: 'Le tachygraphe a détecté un signal satellite brouillé ou falsifié. La cause peut être extérieure au véhicule ou venir d’un appareil à bord. Demandez au conducteur où cela s’est produit.',
        },
        unit_security: {
            title: 'Atteinte à la sécurité du tachygraphe',
            text: 'Le tachygraphe a détecté une possible tentative de manipulation. Une carte ou une pièce défaillante peut aussi en être la cause. Faites-le vérifier par un atelier agréé.',
        },
        sensor_security: {
            title: 'Atteinte à la sécurité du capteur de mouvement',
            text: 'Le capteur de mouvement a signalé une possible tentative de manipulation. Faites vérifier le capteur et ses scellements par un atelier agréé.',
        },
        overspeed: {
            title: 'Excès de vitesse',
            text: 'Le véhicule a dépassé pendant plus d’une minute la limite réglée dans son tachygraphe. Parlez-en au conducteur et faites vérifier le limiteur de vitesse si cela arrive sur le plat.',
        },
        driving_without_card: {
            title: 'Conduite sans carte appropriée',
            text: 'Le véhicule a roulé sans carte de conducteur valide dans le lecteur du conducteur, ou avec, dans l’autre lecteur, une carte qui ne permet pas de conduire.',
        },
        insertion_while_driving: {
            title: 'Carte insérée en roulant',
            text: 'Une carte a été insérée après le départ. Elle doit être en place avant que le véhicule ne roule.',
        },
        invalid_card: {
            title: 'Insertion d’une carte non valide',
            text: 'Le tachygraphe a refusé une carte expirée, pas encore valide, remplacée ou défectueuse. Vérifiez ses dates et nettoyez sa puce.',
        },
        card_conflict: {
            title: 'Conflit de cartes',
            text: 'Les lecteurs contenaient deux cartes qui ne peuvent pas servir ensemble, comme une carte de conducteur et une carte d’atelier.',
        },
        card_not_closed: {
            title: 'Carte mal retirée',
            text: 'La carte a été retirée avant que le tachygraphe ait fini d’y écrire. Vérifiez si l’enregistrement du conducteur comporte une lacune à ce moment-là.',
        },
        time_overlap: {
            title: 'Écart d’heure entre deux tachygraphes',
            text: 'La carte a été insérée à une heure antérieure à son dernier retrait. L’un des deux tachygraphes n’est pas à l’heure\u00a0: un atelier peut le régler.',
        },
        time_conflict: {
            title: 'Horloge du tachygraphe décalée',
            text: 'L’horloge du tachygraphe différait de l’heure satellite. Faites-la vérifier en atelier si cela se reproduit.',
        },
        no_position: {
            title: 'Pas de position satellite',
            text: 'Le tachygraphe est resté sans position pendant plus de trois heures de conduite. Vérifiez que rien ne couvre l’appareil ni son antenne.',
        },
        gnss_error: {
            title: 'Le récepteur satellite n’a pas répondu',
            text: 'Le tachygraphe n’a pas pu joindre son récepteur satellite pendant plus de 20 minutes de conduite. Faites vérifier le branchement en atelier.',
        },
        radio_error: {
            title: 'L’émetteur de contrôle n’a pas répondu',
            text: 'Le tachygraphe n’a pas pu joindre l’émetteur qui permet aux agents de contrôler à distance les véhicules en circulation. Faites vérifier le branchement en atelier.',
        },
        unit_fault: {
            title: 'Anomalie du tachygraphe',
            text: 'Un élément du tachygraphe a mal fonctionné. Un appareil défectueux doit être réparé dès que possible par un atelier agréé, et en cours de route si le véhicule ne peut pas rentrer sous une semaine. D’ici là, le conducteur note ce qui n’est pas enregistré.',
        },
        card_fault: {
            title: 'Anomalie de la carte',
            text: 'Une carte a mal fonctionné en cours d’utilisation. Si la carte elle-même est défectueuse, le conducteur doit en demander une nouvelle sous 7 jours et faire des sorties imprimées en attendant.',
        },
        other: {
            title: 'Événement sans signification normalisée',
            text: 'Un atelier peut chercher ce code dans le manuel du fabricant.',
        },
    },
    codes: {
        x11: 'Capteur de mouvement non reconnu',
        x12: 'Carte non reconnue comme authentique',
        x13: 'Capteur de mouvement remplacé',
        x17: 'Boîtier du tachygraphe ouvert',
        x24: 'Boîtier du capteur de mouvement ouvert',
        x31: 'Anomalie interne du tachygraphe',
        x32: 'Anomalie de l’imprimante',
        x33: 'Anomalie de l’affichage',
        x34: 'Anomalie de téléchargement',
        x35: 'Anomalie du capteur de mouvement',
    },
    speed: '{{speed}}\u00a0km/h',
    seconds: '{{seconds}}\u00a0s',
    notEnded: 'Fin non enregistrée',
    facts: {
        lasted: 'Durée',
        topSpeed: 'Vitesse maximale',
        averageSpeed: 'Vitesse moyenne',
        code: 'Code pour l’atelier',
    },
    noCard: 'Aucune carte insérée',
    more: 'Voir plus d’événements',
    showAll: 'Voir tous les événements',
    showingAll: 'Voici les événements de toutes les dates.',
    showRange: 'Jours choisis seulement',
    empty: {
        title: 'Ni événement ni anomalie',
        range: 'Les fichiers ne contiennent ni événement, ni anomalie, ni excès de vitesse pour ces jours.',
        all: 'Les fichiers ne contiennent ni événement, ni anomalie, ni excès de vitesse.',
    },
};
