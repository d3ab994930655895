export default {
    title: 'Sources distantes',
    summary: 'Des fichiers qui arrivent tout seuls',
    note: 'Les fichiers d’une source sont attribués et analysés comme les autres. Une source qui n’envoie rien pendant une semaine est signalée sur l’accueil.',
    empty: {
        title: 'Pas encore de sources distantes',
        text: 'Si un boîtier télématique télécharge vos véhicules et vos cartes, son portail peut transférer les fichiers ici. Ajoutez une source pour obtenir ses identifiants.',
    },
    add: 'Ajouter une source',
    name: 'Nom',
    nameHint: 'Le portail ou le script qui enverra les fichiers',
    rename: 'Renommer',
    state: {
        receiving: 'Active',
        waiting: 'En attente',
        silent: 'Inactive',
        failing: 'En échec',
    },
    lastDelivery: 'Dernier envoi le {{time}}',
    noDelivery: 'Aucun envoi pour l’instant',
    silentAdvice:
        'Rien n’est arrivé depuis une semaine. Vérifiez sur le portail que le transfert est activé et que ses paramètres correspondent à ceux-ci.',
    failures: {
        title: 'Échecs récents',
        count_one: '{{count}} échec récent',
        count_other: '{{count}} échecs récents',
        when_one: '{{time}}',
        when_other: '{{count}} fois, la dernière le {{time}}',
        otherFile:
            'Ce n’est pas un fichier de tachygraphe. Réglez le portail pour qu’il ne transfère que les fichiers de carte et de véhicule, non compressés.',
    },
    created: {
        title: 'Copiez la clé secrète maintenant',
        text: 'Elle ne sera plus affichée. Quiconque la détient peut envoyer des fichiers à votre entreprise sous le nom {{name}}, et rien d’autre.',
        done: 'J’ai enregistré la clé',
    },
    secret: 'Clé secrète',
    sftp: {
        title: 'Pour un portail\u00a0: SFTP',
        text: 'Collez ces valeurs dans ses paramètres de transfert de fichiers. Le mot de passe est la clé secrète. Aucun dossier n’est à indiquer.',
        host: 'Adresse',
        port: 'Port',
        username: 'Identifiant',
        fingerprint: 'Empreinte de la clé d’hôte',
        off: 'Le SFTP est désactivé sur ce serveur. La personne qui l’administre peut l’activer avec le paramètre SFTP_PORT.',
    },
    https: {
        title: 'Pour un script\u00a0: HTTPS',
        text: 'Remplacez {{file}} par votre fichier.',
        textWithoutSecret:
            'Remplacez {{secret}} par la clé secrète et {{file}} par votre fichier.',
        command: 'Commande',
    },
    lostSecret:
        'Si la clé secrète est perdue, révoquez cette source et ajoutez-en une autre.',
    revoke: {
        action: 'Révoquer',
        question: 'Révoquer {{name}}\u00a0?',
        message:
            'Sa clé secrète cesse aussitôt de fonctionner et ne peut pas être rétablie. Les fichiers déjà envoyés sont conservés.',
        confirm: 'Révoquer la source',
    },
};
