export default {
    title: 'Lettre d’infractions',
    short: 'Lettre',
    list: 'Lettres d’infractions',
    card: 'Carte {{cardNumber}}',
    issued: 'Émise le {{date}} par {{name}}',
    unverified: 'Certains de ces jours proviennent d’un fichier non vérifié.',
    declaration:
        'J’ai lu cette lettre, et les règles sur les durées de conduite, les pauses et les temps de repos m’ont été rappelées. En accuser réception ne signifie pas que j’en approuve le contenu.',
    comment: 'Commentaire du conducteur',
    acknowledgedBy:
        '{{name}} en a accusé réception dans l’application le {{time}}',
    signedBy: 'Signature sur papier enregistrée par {{name}} le {{time}}',
    status: { waiting: 'En attente', acknowledged: 'Lue', signed: 'Signée' },
    waiting: 'Pas encore d’accusé de réception',
    notice_one: '{{count}} lettre d’infractions à lire',
    notice_other: '{{count}} lettres d’infractions à lire',
    own: 'Mes lettres d’infractions',
    empty: {
        message:
            'Les lettres s’affichent ici dès qu’un gestionnaire les a émises.',
        all: 'Aucune lettre d’infractions',
        waiting: 'Aucune lettre en attente',
        answered: 'Aucune lettre n’a encore été lue',
    },
    acknowledge: {
        action: 'Accuser réception',
        title: 'Accuser réception de cette lettre',
        comment: 'Votre commentaire (facultatif)',
        hint: 'Il reste sur la lettre et ne pourra plus être modifié.',
        submit: 'Je l’ai lue',
    },
    language: 'Langue de cette lettre',
    download: 'Télécharger le PDF',
    paper: {
        action: 'Noter la signature sur papier',
        title: 'Le conducteur a-t-il signé\u00a0?',
        message:
            'Gardez l’exemplaire signé en cas de contrôle. Cette action est irréversible.',
        confirm: 'Noter la signature',
    },
    withdraw: {
        action: 'Retirer',
        title: 'Retirer cette lettre\u00a0?',
        message:
            'Le conducteur ne la verra plus. Ses infractions restent, et vous pouvez émettre une nouvelle lettre.',
    },
    issue: {
        text: 'La preuve que les infractions ont été signalées aux conducteurs. Ils en accusent réception dans l’application ou signent sur papier.',
        unstated_one: '{{count}} infraction ne figure encore sur aucune lettre',
        unstated_other:
            '{{count}} infractions ne figurent encore sur aucune lettre',
        allStated: 'Aucune infraction n’attend de lettre',
        action_one: 'Émettre {{count}} lettre',
        action_other: 'Émettre {{count}} lettres',
        single: 'Émettre la lettre',
        progress: 'Émission des lettres',
        done_one: '{{count}} lettre émise',
        done_other: '{{count}} lettres émises',
        answered: 'Accusés de réception\u00a0: {{answered}} sur {{issued}}',
        confirm: 'Émettre',
        message:
            'Chaque conducteur dont une infraction ne figure sur aucune lettre en reçoit une pour ces jours ({{dates}}). Ceux qui utilisent l’application la voient aussitôt.',
    },
    pdf: {
        acknowledgement: 'Accusé de réception',
        driverSignature: 'Date et signature du conducteur',
        companySignature: 'Date et signature pour l’entreprise',
        page: 'Page {{page}} sur {{pages}}',
    },
    search: 'Nom du conducteur',
    filters: {
        all: 'Toutes',
        waiting: 'En attente',
        answered: 'Lues',
    },
};
