export default {
    required: 'Remplissez ce champ.',
    invalid: 'Cette valeur n’est pas valide.',
    invalid_characters:
        'Retirez les caractères de contrôle invisibles ou ressaisissez le texte.',
    too_long: 'Ce texte est trop long.',
    out_of_range: 'Ce nombre est hors limites.',
    invalid_date: 'Saisissez une date valide.',
    date_in_future: 'Cette date est dans le futur.',
    invalid_email: 'Saisissez une adresse e-mail, comme nom@example.com.',
    password_too_short: 'Utilisez au moins 8 caractères.',
    invalid_card_number:
        'Un numéro de carte compte 16 lettres et chiffres. Il figure au champ 5b de la carte.',
    invalid_vin: 'Un VIN compte 17 lettres et chiffres.',
    invalid_code: 'Le code compte 8 caractères.',
    invalid_country: 'Choisissez un pays.',
    invalid_time_zone: 'Choisissez un fuseau horaire.',
    bands_out_of_order:
        'Le seuil des infractions graves ne peut pas être inférieur à celui des mineures.',
    night_is_empty: 'La nuit ne peut pas commencer et finir à la même heure.',
    invalid_input:
        'Des informations manquent ou sont incorrectes. Vérifiez-les et réessayez.',
    bad_request: 'Le serveur n’a pas pu lire la requête. Réessayez.',
    request_too_large: 'La requête est trop volumineuse.',
    unauthorized: 'Votre session a pris fin. Reconnectez-vous.',
    not_allowed: 'Action non autorisée',
    not_a_member:
        'Action non autorisée. Vous n’êtes pas membre de cette entreprise.',
    company_required: 'Choisissez d’abord une entreprise.',
    not_found: 'Élément introuvable. Il a peut-être été supprimé.',
    too_many_tries: 'Trop de tentatives. Patientez un moment, puis réessayez.',
    unavailable: 'Le serveur est indisponible. Réessayez dans un instant.',
    server_error: 'Une erreur s’est produite sur le serveur. Réessayez.',
    email_taken:
        'Un compte existe déjà pour cette adresse. Connectez-vous ou réinitialisez le mot de passe.',
    wrong_credentials: 'L’adresse e-mail ou le mot de passe est incorrect.',
    wrong_password: 'Ce n’est pas votre mot de passe actuel.',
    wrong_reset_code:
        'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un autre.',
    invite_not_found:
        'Ce code est incorrect, déjà utilisé ou expiré. Demandez-en un autre à votre gestionnaire.',
    already_member:
        'Vous êtes déjà membre de cette entreprise\u00a0: le code n’a pas été utilisé.',
    last_manager:
        'Une entreprise doit avoir un gestionnaire. Donnez d’abord ce rôle à une autre personne.',
    driver_has_account:
        'Ce conducteur a déjà rejoint l’entreprise avec un compte.',
    driver_has_left: 'Ce conducteur est parti. Réintégrez-le d’abord.',
    card_taken: 'Un autre conducteur a déjà cette carte.',
    card_of_left_driver:
        'Cette carte appartient à un ancien conducteur. Réintégrez-le plutôt.',
    vin_taken: 'Un autre véhicule a déjà ce VIN.',

    empty_file:
        'Ce fichier est vide. Téléchargez à nouveau la carte ou le véhicule et envoyez le nouveau fichier.',
    not_a_tachograph_file:
        'Ce n’est pas un fichier de tachygraphe. Choisissez celui qu’a enregistré votre lecteur de carte ou votre clé de téléchargement. Son nom se termine en général par .ddd, .tgd, .c1b ou .v1b.',
    file_cut_short:
        'Le téléchargement s’est arrêté avant la fin. Recommencez en laissant la carte ou la clé de téléchargement en place jusqu’au bout.',
    no_identity:
        'Ce fichier n’indique pas de quelle carte ou de quel véhicule il provient. Refaites le téléchargement en sélectionnant toutes les données.',
    no_activity_data:
        'Cette carte a été téléchargée sans ses activités. Recommencez en sélectionnant toutes les données.',
    company_card:
        'Ce fichier provient d’une carte d’entreprise, qui ne contient aucune durée de conduite. Utilisez une carte de conducteur.',
    workshop_card:
        'Ce fichier provient d’une carte d’atelier. Utilisez une carte de conducteur.',
    control_card:
        'Ce fichier provient de la carte de contrôleur d’un agent. Utilisez une carte de conducteur.',
    too_many_records:
        'Ce fichier contient plus de données qu’une carte ou un tachygraphe ne peut en stocker. Refaites le téléchargement et, pour un véhicule, choisissez une période plus courte.',
    warnings: {
        cut_short:
            'Le téléchargement s’est arrêté trop tôt\u00a0: il manque la fin de ce fichier. Recommencez pour obtenir le reste.',
        stray_bytes:
            'L’outil de téléchargement a ajouté quelques octets. Ils ont été ignorés.',
        missing_blocks:
            'Une partie de la carte n’a pas été téléchargée\u00a0: il peut manquer des événements, des lieux ou des traversées en ferry. Recommencez en sélectionnant toutes les données.',
        damaged_blocks:
            'Une partie de ce fichier est endommagée et a été ignorée\u00a0: il peut manquer des jours ou des événements. Refaites le téléchargement pour les obtenir.',
        damaged_days:
            'Certains jours de ce fichier sont endommagés. Les périodes illisibles apparaissent comme inconnues.',
        impossible_dates:
            'Des enregistrements aux dates impossibles ont été ignorés. Si cela se reproduit, faites vérifier l’horloge du tachygraphe.',
        mixed_cards:
            'Ce fichier contient aussi des données d’une autre carte, qui ont été ignorées. Téléchargez à nouveau la carte.',
    },
    signatureCauses: {
        bad_signature:
            'Les données ne correspondent pas à leur signature. Elles ont été modifiées ou endommagées après avoir quitté la carte ou le tachygraphe.',
        bad_certificate:
            'Le certificat de ce fichier est endommagé ou n’a pas été délivré pour ce type de carte ou de tachygraphe.',
        broken_block:
            'Une partie de ce fichier a été modifiée ou endommagée après avoir quitté le tachygraphe.',
        unreadable: 'Ce fichier ne contient rien de vérifiable.',
        too_many_blocks:
            'Ce fichier couvre trop de jours pour tous les vérifier. Téléchargez une période plus courte.',
        missing_signatures:
            'L’outil de téléchargement n’a pas enregistré toutes les signatures.',
        missing_blocks:
            'Il manque des données que tout téléchargement doit contenir.',
        missing_certificates:
            'L’outil de téléchargement n’a pas enregistré les certificats nécessaires à la vérification.',
        unknown_root:
            'Les certificats de ce fichier ne remontent à aucune clé racine européenne connue de Tachomira.',
    },

    offline: 'Pas de connexion. Vérifiez votre réseau et réessayez.',
    timeout: 'Le serveur a mis trop de temps à répondre. Réessayez.',
    bad_reply:
        'Le serveur a envoyé une réponse que cette version ne sait pas lire. Mettez l’application à jour et réessayez.',
    no_server:
        'Cette version de l’application n’a pas d’adresse de serveur. Recompilez-la en définissant API_URL.',
    screen_not_loaded:
        'Vérifiez votre connexion. Si l’application vient d’être mise à jour, rechargez la page.',
    unexpected: 'Une erreur s’est produite. Réessayez.',
    whole_minutes: 'Saisissez un nombre entier de minutes.',

    already_uploaded: 'Déjà importé',
    storage_full:
        'Impossible d’enregistrer le fichier sur cet appareil. Libérez de l’espace et réessayez.',
    file_missing:
        'Ce fichier n’est plus sur cet appareil. Relisez la carte ou choisissez à nouveau le fichier.',
    card_mismatch:
        'Action non autorisée\u00a0: cette carte n’est pas la vôtre. Si c’est bien la vôtre, demandez à votre gestionnaire de vérifier le numéro de carte de votre fiche.',
    checksum_mismatch:
        'Le fichier a été altéré pendant l’envoi et n’a pas été conservé. Renvoyez-le.',
    choose_one_owner:
        'Choisissez un conducteur ou un véhicule, ou créez-en un à partir du fichier.',
    download_before_record:
        'Un fichier ne peut pas avoir été téléchargé avant son dernier enregistrement.',
    download_in_future:
        'La date de téléchargement ne peut pas être dans le futur.',
    file_not_parsed:
        'Ce fichier n’a pas pu être lu et ne peut donc pas être modifié. Vous pouvez le supprimer.',
    file_too_large:
        'Ce fichier dépasse 5 Mo. Téléchargez une période plus courte et envoyez le nouveau fichier.',
    file_unreadable:
        'Ce fichier n’a pas pu être lu. Téléchargez à nouveau la carte ou le véhicule.',
    wrong_secret: 'La clé secrète est incorrecte ou sa source a été révoquée.',
    transfer_broken:
        'Le fichier est arrivé incomplet et n’a pas été conservé. Renvoyez-le depuis le début.',
    too_many_at_once:
        'Trop de fichiers en même temps. Envoyez-en moins à la fois.',
    invalid_path:
        'Le nom de ce fichier ou de ce dossier est trop long ou n’est pas autorisé.',
    invalid_upload:
        'Envoyez un seul fichier, dans la partie nommée «\u00a0file\u00a0» d’un formulaire multipart.',
    nothing_to_explain:
        'Cet élément ne figure plus dans les données du véhicule\u00a0: aucune note n’est nécessaire.',
    not_a_gap:
        'Il n’y a pas de lacune à ce moment-là. Un fichier plus récent l’a peut-être comblée.',
    link_expired:
        'Ce lien a déjà servi ou a expiré. Relancez le téléchargement.',
    too_many_rows:
        'Un classeur contient au plus 62\u00a0000 journées de conducteur. Choisissez une période plus courte.',
    statement_too_long:
        'Une lettre d’infractions couvre un an au plus. Choisissez une période plus courte.',
    nothing_recorded: 'Rien n’est enregistré pour ce conducteur ces jours-là.',
    no_statements: 'Aucune lettre d’infractions n’a été émise pour ces jours.',
    already_acknowledged:
        'Cette lettre a fait l’objet d’un accusé de réception et ne peut plus être modifiée.',
    range_reversed: 'Le dernier jour ne peut pas précéder le premier.',
    range_too_long:
        'Choisissez des dates espacées de 2\u00a0000 jours au plus.',
    wrong_owner_kind:
        'Un fichier de carte s’attribue à un conducteur, et un fichier de véhicule à un véhicule.',
};
