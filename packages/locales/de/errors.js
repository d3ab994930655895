export default {
    required: 'Bitte ausfüllen.',
    invalid: 'Dieser Wert ist nicht zulässig.',
    invalid_characters:
        'Entfernen Sie die unsichtbaren Steuerzeichen oder tippen Sie den Text neu.',
    too_long: 'Die Eingabe ist zu lang.',
    out_of_range: 'Diese Zahl liegt außerhalb des zulässigen Bereichs.',
    invalid_date: 'Geben Sie ein gültiges Datum ein.',
    date_in_future: 'Dieses Datum liegt in der Zukunft.',
    invalid_email: 'Geben Sie eine E-Mail-Adresse ein, etwa name@example.com.',
    password_too_short: 'Verwenden Sie mindestens 8 Zeichen.',
    invalid_card_number:
        'Eine Kartennummer hat 16 Buchstaben und Ziffern. Sie steht in Feld 5b der Karte.',
    invalid_vin: 'Eine FIN hat 17 Buchstaben und Ziffern.',
    invalid_code: 'Der Code hat 8 Zeichen.',
    invalid_country: 'Wählen Sie ein Land.',
    invalid_time_zone: 'Wählen Sie eine Zeitzone.',
    bands_out_of_order:
        'Die Stufe „Schwer“ darf nicht vor der Stufe „Gering“ enden.',
    night_is_empty: 'Beginn und Ende der Nachtzeit müssen verschieden sein.',
    invalid_input:
        'Einige Angaben fehlen oder sind falsch. Prüfen Sie sie und versuchen Sie es erneut.',
    bad_request:
        'Der Server konnte die Anfrage nicht lesen. Versuchen Sie es erneut.',
    request_too_large: 'Die Anfrage ist zu groß.',
    unauthorized: 'Ihre Sitzung ist abgelaufen. Melden Sie sich erneut an.',
    not_allowed: 'Nicht erlaubt',
    not_a_member: 'Nicht erlaubt. Sie sind kein Mitglied dieses Unternehmens.',
    company_required: 'Wählen Sie zuerst ein Unternehmen.',
    not_found: 'Nicht gefunden. Der Eintrag wurde vielleicht gelöscht.',
    too_many_tries:
        'Zu viele Versuche. Warten Sie etwas und versuchen Sie es dann erneut.',
    unavailable:
        'Der Server ist gerade nicht verfügbar. Versuchen Sie es gleich noch einmal.',
    server_error:
        'Auf dem Server ist ein Fehler aufgetreten. Versuchen Sie es erneut.',
    email_taken:
        'Zu dieser Adresse gibt es schon ein Konto. Melden Sie sich an oder setzen Sie das Passwort zurück.',
    wrong_credentials: 'E-Mail-Adresse oder Passwort ist falsch.',
    wrong_password: 'Das ist nicht Ihr aktuelles Passwort.',
    wrong_reset_code:
        'Dieser Code ist falsch oder abgelaufen. Prüfen Sie ihn oder fordern Sie einen neuen an.',
    invite_not_found:
        'Dieser Code ist falsch, verbraucht oder abgelaufen. Bitten Sie die Fuhrparkleitung um einen neuen.',
    already_member:
        'Sie gehören schon zu diesem Unternehmen. Der Code wurde nicht verbraucht.',
    last_manager:
        'Ein Unternehmen braucht eine Fuhrparkleitung. Geben Sie diese Rolle zuerst einer anderen Person.',
    driver_has_account: 'Diese Person ist bereits mit einem Konto beigetreten.',
    driver_has_left:
        'Diese Person ist ausgeschieden. Holen Sie sie zuerst zurück.',
    card_taken: 'Diese Karte gehört schon einem anderen Fahrer.',
    card_of_left_driver:
        'Diese Karte gehört einer ausgeschiedenen Person. Holen Sie die Person stattdessen zurück.',
    vin_taken: 'Diese FIN gehört schon zu einem anderen Fahrzeug.',

    empty_file:
        'Diese Datei ist leer. Lesen Sie die Karte oder das Fahrzeug erneut aus und senden Sie die neue Datei.',
    not_a_tachograph_file:
        'Das ist keine Fahrtenschreiber-Datei. Wählen Sie die Datei, die Ihr Kartenleser oder Downloadkey gespeichert hat. Der Name endet meist auf .ddd, .tgd, .c1b oder .v1b.',
    file_cut_short:
        'Der Download wurde vorzeitig abgebrochen. Wiederholen Sie ihn und lassen Sie Karte oder Downloadkey bis zum Ende stecken.',
    no_identity:
        'Diese Datei gibt nicht an, von welcher Karte oder welchem Fahrzeug sie stammt. Wiederholen Sie den Download mit allen Daten.',
    no_activity_data:
        'Diese Karte wurde ohne ihre Tätigkeiten ausgelesen. Wiederholen Sie den Download mit allen Daten.',
    company_card:
        'Diese Datei stammt von einer Unternehmenskarte, die keine Lenkzeiten enthält. Verwenden Sie eine Fahrerkarte.',
    workshop_card:
        'Diese Datei stammt von einer Werkstattkarte. Verwenden Sie eine Fahrerkarte.',
    control_card:
        'Diese Datei stammt von einer Kontrollkarte. Verwenden Sie eine Fahrerkarte.',
    too_many_records:
        'Diese Datei enthält mehr, als eine Karte oder ein Fahrtenschreiber speichern kann. Wiederholen Sie den Download, bei einem Fahrzeug mit kürzerem Zeitraum.',
    warnings: {
        cut_short:
            'Der Download brach vorzeitig ab, daher fehlt das Ende der Datei. Wiederholen Sie ihn, um den Rest zu erhalten.',
        stray_bytes:
            'Das Auslesegerät hat eigene Bytes hinzugefügt. Diese wurden übersprungen.',
        missing_blocks:
            'Ein Teil der Karte wurde nicht ausgelesen, daher können Ereignisse, Orte oder Fährüberfahrten fehlen. Wiederholen Sie den Download mit allen Daten.',
        damaged_blocks:
            'Ein Teil der Datei ist beschädigt und wurde übersprungen, daher können Tage oder Ereignisse fehlen. Wiederholen Sie den Download.',
        damaged_days:
            'Einige Tage in dieser Datei sind beschädigt. Nicht lesbare Zeit erscheint als unbekannt.',
        impossible_dates:
            'Einträge mit unmöglichem Datum wurden ausgelassen. Lassen Sie die Uhr des Fahrtenschreibers prüfen, wenn das wieder vorkommt.',
        mixed_cards:
            'Diese Datei enthält auch Daten einer anderen Karte, die ausgelassen wurden. Lesen Sie die Karte erneut aus.',
    },
    signatureCauses: {
        bad_signature:
            'Die Daten passen nicht zu ihrer Signatur. Sie wurden verändert oder beschädigt, nachdem sie die Karte oder den Fahrtenschreiber verlassen hatten.',
        bad_certificate:
            'Das Zertifikat in dieser Datei ist beschädigt oder wurde nicht für diese Art von Karte oder Fahrtenschreiber ausgestellt.',
        broken_block:
            'Ein Teil der Datei wurde verändert oder beschädigt, nachdem sie den Fahrtenschreiber verlassen hatte.',
        unreadable: 'Diese Datei enthält nichts, was sich prüfen lässt.',
        too_many_blocks:
            'Diese Datei umfasst zu viele Tage, um alle zu prüfen. Lesen Sie einen kürzeren Zeitraum aus.',
        missing_signatures:
            'Das Auslesegerät hat nicht alle Signaturen gespeichert.',
        missing_blocks: 'Es fehlen Daten, die jeder Download enthalten muss.',
        missing_certificates:
            'Das Auslesegerät hat die zur Prüfung nötigen Zertifikate nicht gespeichert.',
        unknown_root:
            'Die Zertifikate dieser Datei führen zu keinem europäischen Wurzelschlüssel, den Tachomira kennt.',
    },

    offline:
        'Keine Verbindung. Prüfen Sie Ihr Netz und versuchen Sie es erneut.',
    timeout:
        'Der Server hat nicht rechtzeitig geantwortet. Versuchen Sie es erneut.',
    bad_reply:
        'Diese Version kann die Antwort des Servers nicht lesen. Aktualisieren Sie die App und versuchen Sie es erneut.',
    no_server:
        'Dieser Build der App hat keine Serveradresse. Erstellen Sie ihn mit gesetzter API_URL neu.',
    screen_not_loaded:
        'Prüfen Sie Ihre Verbindung. Wurde die App gerade aktualisiert, laden Sie die Seite neu.',
    unexpected: 'Etwas ist schiefgelaufen. Versuchen Sie es erneut.',
    whole_minutes: 'Geben Sie ganze Minuten ein.',

    already_uploaded: 'Bereits hochgeladen',
    storage_full:
        'Die Datei konnte auf diesem Gerät nicht gespeichert werden. Geben Sie Speicher frei und versuchen Sie es erneut.',
    file_missing:
        'Diese Datei ist nicht mehr auf dem Gerät. Lesen Sie die Karte erneut aus oder wählen Sie die Datei noch einmal.',
    card_mismatch:
        'Nicht erlaubt: Das ist nicht Ihre Karte. Falls doch, lassen Sie Ihre hinterlegte Kartennummer von der Fuhrparkleitung prüfen.',
    checksum_mismatch:
        'Die Datei wurde bei der Übertragung verändert und daher nicht gespeichert. Senden Sie sie erneut.',
    choose_one_owner:
        'Wählen Sie einen Fahrer oder ein Fahrzeug, oder legen Sie den Eintrag aus der Datei an.',
    download_before_record:
        'Eine Datei kann nicht vor ihrer neuesten Aufzeichnung ausgelesen worden sein.',
    download_in_future: 'Das Download-Datum darf nicht in der Zukunft liegen.',
    file_not_parsed:
        'Diese Datei war nicht lesbar und lässt sich daher nicht ändern. Sie können sie löschen.',
    file_too_large:
        'Diese Datei ist größer als 5 MB. Lesen Sie einen kürzeren Zeitraum aus und senden Sie die neue Datei.',
    file_unreadable:
        'Diese Datei konnte nicht gelesen werden. Lesen Sie die Karte oder das Fahrzeug erneut aus.',
    wrong_secret: 'Der Schlüssel ist falsch, oder seine Quelle wurde gesperrt.',
    transfer_broken:
        'Die Datei kam unvollständig an und wurde nicht gespeichert. Senden Sie sie noch einmal von vorn.',
    too_many_at_once:
        'Zu viele Dateien auf einmal. Senden Sie weniger gleichzeitig.',
    invalid_path: 'Der Datei- oder Ordnername ist zu lang oder nicht erlaubt.',
    invalid_upload:
        'Senden Sie genau eine Datei, als Teil „file“ eines Multipart-Formulars.',
    nothing_to_explain:
        'Die Aufzeichnung des Fahrzeugs zeigt das nicht mehr. Eine Notiz ist nicht nötig.',
    not_a_gap:
        'Zu dieser Zeit gibt es keine Lücke. Vielleicht hat eine neuere Datei sie geschlossen.',
    link_expired:
        'Dieser Link ist verbraucht oder abgelaufen. Starten Sie das Herunterladen erneut.',
    too_many_rows:
        'Eine Tabelle fasst bis zu 62.000 Fahrertage. Wählen Sie einen kürzeren Zeitraum.',
    statement_too_long:
        'Eine Belehrung umfasst höchstens ein Jahr. Wählen Sie einen kürzeren Zeitraum.',
    nothing_recorded:
        'Für diese Person ist an diesen Tagen nichts aufgezeichnet.',
    no_statements: 'Für diese Tage wurde keine Belehrung erstellt.',
    already_acknowledged:
        'Diese Belehrung wurde bestätigt und lässt sich nicht mehr ändern.',
    range_reversed: 'Der letzte Tag darf nicht vor dem ersten liegen.',
    range_too_long: 'Wählen Sie einen Zeitraum von höchstens 2.000 Tagen.',
    wrong_owner_kind:
        'Eine Kartendatei gehört zu einem Fahrer, eine Fahrzeugdatei zu einem Fahrzeug.',
};
