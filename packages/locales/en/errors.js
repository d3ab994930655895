export default {
    required: 'Fill this in.',
    invalid: 'This value cannot be used.',
    invalid_characters:
        'Remove the hidden control characters, or type it again.',
    too_long: 'This is too long.',
    out_of_range: 'This number is out of range.',
    invalid_date: 'Enter a real date.',
    date_in_future: 'This date is in the future.',
    invalid_email: 'Enter an e-mail address, like name@example.com.',
    password_too_short: 'Use at least 8 characters.',
    invalid_card_number:
        'A card number has 16 letters and digits. It is field 5b on the card.',
    invalid_vin: 'A VIN has 17 letters and digits.',
    invalid_code: 'The code has 8 characters.',
    invalid_country: 'Choose a country.',
    invalid_time_zone: 'Choose a time zone.',
    bands_out_of_order: 'The serious band cannot end before the minor one.',
    night_is_empty: 'The night must end at a different time than it starts.',
    invalid_input:
        'Some details are missing or wrong. Check them and try again.',
    bad_request: 'The server could not read the request. Try again.',
    request_too_large: 'The request is too large.',
    unauthorized: 'Your session has ended. Sign in again.',
    not_allowed: 'Not allowed',
    not_a_member: 'Not allowed. You are not a member of this company.',
    company_required: 'Choose a company first.',
    not_found: 'This could not be found. It may have been deleted.',
    too_many_tries: 'Too many tries. Wait a while, then try again.',
    unavailable: 'The server is not available right now. Try again shortly.',
    server_error: 'Something went wrong on the server. Try again.',
    email_taken:
        'This address already has an account. Sign in, or reset its password.',
    wrong_credentials: 'The e-mail address or password is wrong.',
    wrong_password: 'This is not your current password.',
    wrong_reset_code:
        'This code is wrong or has expired. Check it, or ask for a new one.',
    invite_not_found:
        'This code is wrong, used or expired. Ask your manager for a new one.',
    already_member:
        'You already belong to this company, so the code was not used.',
    last_manager:
        'A company needs a manager. Make someone else a manager first.',
    driver_has_account: 'This driver has already joined with an account.',
    driver_has_left: 'This driver has left. Bring them back first.',
    card_taken: 'Another driver already has this card.',
    card_of_left_driver:
        'This card belongs to a driver who left. Bring them back instead.',
    vin_taken: 'Another vehicle already has this VIN.',

    empty_file:
        'This file is empty. Download the card or vehicle again and send the new file.',
    not_a_tachograph_file:
        'This is not a tachograph file. Choose the file that your card reader or download key saved. Its name usually ends in .ddd, .tgd, .c1b or .v1b.',
    file_cut_short:
        'The download stopped before it was finished. Download again, and keep the card or download key in place until it is done.',
    no_identity:
        'This file does not say which card or vehicle it is from. Download again, with all data selected.',
    no_activity_data:
        'This card was downloaded without its activities. Download it again, with all data selected.',
    company_card:
        'This file is from a company card, which holds no driving times. Use a driver card instead.',
    workshop_card:
        'This file is from a workshop card. Use a driver card instead.',
    control_card:
        'This file is from an officer’s control card. Use a driver card instead.',
    too_many_records:
        'This file holds more than a card or tachograph can store. Download again, and for a vehicle choose a shorter period.',
    warnings: {
        cut_short:
            'The download stopped early, so the end of this file is missing. Download again to get the rest.',
        stray_bytes:
            'The download tool added some bytes of its own. They were skipped.',
        missing_blocks:
            'Part of the card was not downloaded, so events, places or ferry crossings may be missing. Download again, with all data selected.',
        damaged_blocks:
            'Part of this file is damaged and was skipped, so days or events may be missing. Download again to get them.',
        damaged_days:
            'Some days in this file are damaged. Time that could not be read shows as unknown.',
        impossible_dates:
            'Records with impossible dates were left out. Have the tachograph’s clock checked if this happens again.',
        mixed_cards:
            'This file also holds data from another card, which was left out. Download the card again.',
    },
    signatureCauses: {
        bad_signature:
            'The data does not match its signature. It was changed or damaged after it left the card or tachograph.',
        bad_certificate:
            'The certificate in this file is damaged, or was not issued for this kind of card or tachograph.',
        broken_block:
            'Part of this file was changed or damaged after it left the tachograph.',
        unreadable: 'This file holds nothing that can be checked.',
        too_many_blocks:
            'This file covers too many days to check them all. Download a shorter period.',
        missing_signatures:
            'The download tool did not save all the signatures.',
        missing_blocks:
            'Some of the data that every download must hold is missing.',
        missing_certificates:
            'The download tool did not save the certificates that the check needs.',
        unknown_root:
            'The certificates in this file do not lead back to a European root key that Tachomira knows.',
    },

    offline: 'No connection. Check your network and try again.',
    timeout: 'The server took too long to answer. Try again.',
    bad_reply:
        'The server sent something this version cannot read. Update the app and try again.',
    no_server:
        'This build of the app has no server address. Build it again with API_URL set.',
    screen_not_loaded:
        'Check your connection. If the app was just updated, reload the page.',
    unexpected: 'Something went wrong. Try again.',
    whole_minutes: 'Enter a whole number of minutes.',

    already_uploaded: 'Already uploaded',
    storage_full:
        'The file could not be saved on this device. Free some space and try again.',
    file_missing:
        'This file is no longer on this device. Read the card or pick the file again.',
    card_mismatch:
        'Not allowed: this card is not yours. If it is, ask your manager to check the card number in your record.',
    checksum_mismatch:
        'The file changed on its way here, so it was not stored. Send it again.',
    choose_one_owner:
        'Choose a driver or a vehicle, or create one from the file.',
    download_before_record:
        'A file cannot have been downloaded before its newest record.',
    download_in_future: 'The download date cannot be in the future.',
    file_not_parsed:
        'This file could not be read, so it cannot be changed. You can delete it.',
    file_too_large:
        'This file is over 5 MB. Download a shorter period and send that.',
    file_unreadable:
        'This file could not be read. Download the card or vehicle again.',
    wrong_secret: 'The secret is wrong, or its source was revoked.',
    transfer_broken:
        'The file did not arrive whole, so it was not stored. Send it again from the start.',
    too_many_at_once: 'Too many files at once. Send fewer at a time.',
    invalid_path: 'The name of this file or folder is too long or not allowed.',
    invalid_upload:
        'Send one file, as the part named “file” of a multipart form.',
    nothing_to_explain:
        'The vehicle’s record no longer shows this, so it needs no note.',
    not_a_gap: 'There is no gap at that time. A newer file may have filled it.',
    link_expired:
        'This link has been used or has expired. Start the download again.',
    too_many_rows:
        'A spreadsheet holds up to 62,000 driver days. Choose a shorter period.',
    statement_too_long:
        'A statement covers up to a year. Choose a shorter period.',
    nothing_recorded: 'Nothing is recorded for this driver in these days.',
    no_statements: 'No statement has been issued for these days.',
    already_acknowledged:
        'This statement has been acknowledged, so it can no longer be changed.',
    range_reversed: 'The last day cannot be before the first.',
    range_too_long: 'Choose dates at most 2,000 days apart.',
    wrong_owner_kind:
        'A card file goes to a driver, and a vehicle file to a vehicle.',
};
