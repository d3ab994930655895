export default {
    required: 'Rellena este campo.',
    invalid: 'Este valor no es válido.',
    invalid_characters:
        'Quita los caracteres de control ocultos o vuelve a escribirlo.',
    too_long: 'Es demasiado largo.',
    out_of_range: 'Este número está fuera del intervalo permitido.',
    invalid_date: 'Escribe una fecha válida.',
    date_in_future: 'Esta fecha aún no ha llegado.',
    invalid_email: 'Escribe una dirección de correo, como nombre@example.com.',
    password_too_short: 'Usa al menos 8 caracteres.',
    invalid_card_number:
        'El número de tarjeta tiene 16 letras y cifras. Es el campo 5b de la tarjeta.',
    invalid_vin: 'El número de bastidor tiene 17 letras y cifras.',
    invalid_code: 'El código tiene 8 caracteres.',
    invalid_country: 'Elige un país.',
    invalid_time_zone: 'Elige una zona horaria.',
    bands_out_of_order: 'El tramo grave no puede terminar antes que el leve.',
    night_is_empty: 'La noche no puede empezar y terminar a la misma hora.',
    invalid_input:
        'Faltan datos o hay alguno incorrecto. Revísalos e inténtalo de nuevo.',
    bad_request:
        'El servidor no ha podido leer la solicitud. Inténtalo de nuevo.',
    request_too_large: 'La solicitud es demasiado grande.',
    unauthorized: 'Tu sesión ha terminado. Vuelve a iniciar sesión.',
    not_allowed: 'No permitido',
    not_a_member: 'No permitido. No eres miembro de esta empresa.',
    company_required: 'Elige primero una empresa.',
    not_found: 'No se ha encontrado. Puede que se haya eliminado.',
    too_many_tries: 'Demasiados intentos. Espera un rato e inténtalo de nuevo.',
    unavailable:
        'El servidor no está disponible ahora. Inténtalo dentro de un momento.',
    server_error: 'Algo ha fallado en el servidor. Inténtalo de nuevo.',
    email_taken:
        'Esta dirección ya tiene una cuenta. Inicia sesión o restablece la contraseña.',
    wrong_credentials: 'El correo o la contraseña no son correctos.',
    wrong_password: 'Esta no es tu contraseña actual.',
    wrong_reset_code:
        'El código es incorrecto o ha caducado. Revísalo o pide otro.',
    invite_not_found:
        'El código es incorrecto, ya se ha usado o ha caducado. Pide otro a tu gestor.',
    already_member:
        'Ya perteneces a esta empresa, así que el código no se ha usado.',
    last_manager:
        'La empresa necesita un gestor. Da antes ese rol a otra persona.',
    driver_has_account: 'Este conductor ya se ha unido con una cuenta.',
    driver_has_left: 'Este conductor está dado de baja. Reactívalo primero.',
    card_taken: 'Otro conductor ya tiene esta tarjeta.',
    card_of_left_driver:
        'Esta tarjeta es de un conductor dado de baja. Reactívalo en lugar de crear otro.',
    vin_taken: 'Otro vehículo ya tiene este número de bastidor.',

    empty_file:
        'Este archivo está vacío. Vuelve a descargar la tarjeta o el vehículo y envía el nuevo archivo.',
    not_a_tachograph_file:
        'No es un archivo de tacógrafo. Elige el que guardó tu lector de tarjetas o tu llave de descarga. Su nombre suele terminar en .ddd, .tgd, .c1b o .v1b.',
    file_cut_short:
        'La descarga se cortó antes de terminar. Repítela y no retires la tarjeta ni la llave de descarga hasta que acabe.',
    no_identity:
        'Este archivo no indica de qué tarjeta o vehículo procede. Repite la descarga con todos los datos seleccionados.',
    no_activity_data:
        'Esta tarjeta se descargó sin sus actividades. Vuelve a descargarla con todos los datos seleccionados.',
    company_card:
        'Este archivo es de una tarjeta de empresa, que no guarda tiempos de conducción. Usa una tarjeta de conductor.',
    workshop_card:
        'Este archivo es de una tarjeta de taller. Usa una tarjeta de conductor.',
    control_card:
        'Este archivo es de la tarjeta de control de un agente. Usa una tarjeta de conductor.',
    too_many_records:
        'Este archivo contiene más de lo que cabe en una tarjeta o un tacógrafo. Repite la descarga y, si es de un vehículo, elige un período más corto.',
    warnings: {
        cut_short:
            'La descarga se cortó, así que falta el final de este archivo. Repítela para obtener el resto.',
        stray_bytes:
            'La herramienta de descarga añadió algunos bytes propios. Se han omitido.',
        missing_blocks:
            'Parte de la tarjeta no se descargó, así que pueden faltar incidentes, lugares o trayectos en transbordador. Repite la descarga con todos los datos seleccionados.',
        damaged_blocks:
            'Una parte de este archivo está dañada y se ha omitido, así que pueden faltar días o incidentes. Repite la descarga para obtenerlos.',
        damaged_days:
            'Algunos días de este archivo están dañados. El tiempo que no se ha podido leer aparece como «sin datos».',
        impossible_dates:
            'Se han omitido registros con fechas imposibles. Si se repite, haz revisar el reloj del tacógrafo.',
        mixed_cards:
            'Este archivo también contiene datos de otra tarjeta, que se han omitido. Vuelve a descargar la tarjeta.',
    },
    signatureCauses: {
        bad_signature:
            'Los datos no coinciden con su firma. Se modificaron o se dañaron después de salir de la tarjeta o del tacógrafo.',
        bad_certificate:
            'El certificado de este archivo está dañado o no se emitió para este tipo de tarjeta o de tacógrafo.',
        broken_block:
            'Parte de este archivo se modificó o se dañó después de salir del tacógrafo.',
        unreadable: 'Este archivo no contiene nada que se pueda comprobar.',
        too_many_blocks:
            'Este archivo abarca demasiados días para comprobarlos todos. Descarga un período más corto.',
        missing_signatures:
            'La herramienta de descarga no guardó todas las firmas.',
        missing_blocks: 'Faltan datos que toda descarga debe contener.',
        missing_certificates:
            'La herramienta de descarga no guardó los certificados necesarios para la comprobación.',
        unknown_root:
            'Los certificados de este archivo no proceden de una clave raíz europea que Tachomira conozca.',
    },

    offline: 'Sin conexión. Comprueba la red e inténtalo de nuevo.',
    timeout:
        'El servidor ha tardado demasiado en responder. Inténtalo de nuevo.',
    bad_reply:
        'El servidor ha enviado algo que esta versión no puede leer. Actualiza la app e inténtalo de nuevo.',
    no_server:
        'Esta compilación de la app no tiene dirección de servidor. Vuelve a compilarla con API_URL definida.',
    screen_not_loaded:
        'Comprueba la conexión. Si la app acaba de actualizarse, recarga la página.',
    unexpected: 'Algo ha fallado. Inténtalo de nuevo.',
    whole_minutes: 'Escribe un número entero de minutos.',

    already_uploaded: 'Ya estaba subido',
    storage_full:
        'No se ha podido guardar el archivo en este dispositivo. Libera espacio e inténtalo de nuevo.',
    file_missing:
        'Este archivo ya no está en este dispositivo. Vuelve a leer la tarjeta o a elegir el archivo.',
    card_mismatch:
        'No permitido: esta tarjeta no es tuya. Si lo es, pide a tu gestor que revise el número de tarjeta de tu ficha.',
    checksum_mismatch:
        'El archivo ha cambiado durante el envío y no se ha guardado. Vuelve a enviarlo.',
    choose_one_owner:
        'Elige un conductor o un vehículo, o créalo a partir del archivo.',
    download_before_record:
        'Un archivo no puede haberse descargado antes de su último registro.',
    download_in_future: 'La fecha de descarga no puede ser futura.',
    file_not_parsed:
        'Este archivo no se ha podido leer, así que no se puede modificar. Puedes eliminarlo.',
    file_too_large:
        'Este archivo supera los 5 MB. Descarga un período más corto y envíalo.',
    file_unreadable:
        'No se ha podido leer este archivo. Vuelve a descargar la tarjeta o el vehículo.',
    wrong_secret: 'La clave secreta es incorrecta o su fuente se ha revocado.',
    transfer_broken:
        'El archivo no ha llegado entero y no se ha guardado. Vuelve a enviarlo desde el principio.',
    too_many_at_once:
        'Demasiados archivos a la vez. Envíalos en grupos más pequeños.',
    invalid_path:
        'El nombre de este archivo o carpeta es demasiado largo o no está permitido.',
    invalid_upload:
        'Envía un solo archivo, en la parte llamada «file» de un formulario multipart.',
    nothing_to_explain:
        'Esto ya no figura en el registro del vehículo, así que no necesita nota.',
    not_a_gap:
        'No hay ningún hueco a esa hora. Puede que lo haya cubierto un archivo más reciente.',
    link_expired:
        'Este enlace ya se ha usado o ha caducado. Vuelve a iniciar la descarga.',
    too_many_rows:
        'Una hoja de cálculo admite hasta 62\u00a0000 días de conductor. Elige un período más corto.',
    statement_too_long:
        'Una carta de infracciones abarca un año como máximo. Elige un período más corto.',
    nothing_recorded: 'No hay nada registrado de este conductor en estos días.',
    no_statements:
        'No se ha emitido ninguna carta de infracciones para estos días.',
    already_acknowledged:
        'Ya se ha confirmado la lectura de esta carta, así que no se puede modificar.',
    range_reversed: 'El último día no puede ser anterior al primero.',
    range_too_long: 'Elige fechas separadas por 2000 días como máximo.',
    wrong_owner_kind:
        'Un archivo de tarjeta se asigna a un conductor, y uno de vehículo, a un vehículo.',
};
