export const es = {
  refusals: {
    no_connection: 'Sin conexión. Inténtalo de nuevo.',
    server_fault: 'Algo ha fallado por nuestra parte. Inténtalo de nuevo en un momento.',
    not_found: 'No lo hemos encontrado.',
    signed_out: 'Vuelve a iniciar sesión para continuar.',
    operators_only: 'Solo los operadores pueden hacer eso.',
    too_many_requests: 'Demasiados intentos. Vuelve a probar en {{minutes}} min.',
    invalid_input: '«{{field}}» falta o no es válido.',
    unreadable_request: 'No se ha podido leer la solicitud.',
    request_too_large: 'Es demasiado grande para enviarlo.',
    request_id_used: 'Ese identificador de solicitud ya se usó para otra cosa.',
    text_unprintable: 'Quita los caracteres invisibles de este texto.',
    email_invalid: 'Escribe un correo, como ana@example.com.',
    code_not_six_digits: 'El código tiene seis cifras.',
    code_wrong: 'El código es incorrecto o ha caducado. Revísalo o pide uno nuevo.',
    mail_not_sent: 'No hemos podido enviar el correo. Revisa la dirección e inténtalo de nuevo.',
    name_missing: 'Escribe un nombre.',
    name_too_long: 'El nombre admite 80 caracteres como máximo.',
    phone_invalid: 'Escribe el número completo con su prefijo, como +34 612 34 56 78.',
    party_size: 'En una tabla caben 1 o 2 adultos y, como mucho, 1 niño.',
    child_needs_two_adults: 'Un niño solo puede ir con 2 adultos.',
    terms_not_accepted: 'Acepta los Términos y condiciones para continuar.',
    terms_outdated: 'Los Términos han cambiado. Lee y acepta los nuevos.',
    terms_unpublished: 'Los Términos aún no se han publicado. Inténtalo más tarde.',
    terms_version_used: 'Esa versión de los Términos ya está publicada.',
    not_registered: 'Completa antes tu registro.',
    board_out: 'Devuelve antes tu tabla.',
    too_early: 'Se abre a las {{opensAt, clock}}',
    too_late: 'La recogida cerró a las {{closesAt, clock}}',
    flag_not_green: 'Las tablas solo salen con bandera verde.',
    locker_out_of_service: 'Esta taquilla está fuera de servicio.',
    board_still_out: 'La persona anterior aún no ha devuelto la tabla.',
    locker_offline: 'Esta taquilla está sin conexión ahora mismo.',
    locker_not_responding: 'La taquilla no responde',
    too_far:
      'Estás a {{distanceM, distance}}. Acércate a menos de {{radiusM, distance}} de la taquilla.',
    no_fix: 'No sabemos dónde estás. Sal a cielo abierto e inténtalo de nuevo.',
    code_needed: 'No sabemos dónde estás. Escanea o escribe el código de la puerta.',
    wrong_locker: 'Ese no es el código de {{locker}}.',
    not_a_locker_code: 'Ese código no es de Paddlehatch. Usa el de la puerta de {{locker}}.',
    not_checked_in: 'Esta reserva aún no ha empezado.',
    booking_ended: 'Esta reserva ha terminado.',
    time_is_up: 'Se acabó tu tiempo. «Devolver y cerrar» abre la puerta.',
    next_renter_in: 'Otra persona tiene ya esta taquilla. Llámanos para recuperar tus cosas.',
    items_unaccounted: 'Marca los cinco artículos o indica cuál falta.',
    cannot_cancel: 'Esta reserva ya no se puede cancelar.',
    cannot_switch: 'Tu taquilla funciona, así que no hace falta cambiar.',
    category_missing: 'Elige sobre qué es el aviso.',
    report_too_long: 'Escribe 500 caracteres como máximo.',
    photo_unreadable: 'No hemos podido leer esa foto. Prueba con otra.',
    photo_too_large: 'La foto supera los 3 MB.',
    too_many_positions: 'Envía como máximo 500 posiciones cada vez.',
    weight_unconfirmed: 'Confirma que tu grupo pesa 150 kg o menos.',
    slot_taken: 'Esa hora está ocupada. Elige otra.',
    slot_not_offered: 'Esa hora de inicio no está disponible. Elige otra.',
    outside_hours: 'Las tablas salen entre las {{opensAt}} y las {{closesAt}}.',
    own_overlap: 'Ya tienes una reserva a esa hora. Cada tabla necesita su propio móvil.',
    price_changed: 'El precio es ahora {{price, money}}. No se ha cobrado nada.',
    card_number_invalid: 'Revisa el número de la tarjeta.',
    card_expiry_invalid: 'Escribe la caducidad como MM/AA.',
    card_expired: 'Esta tarjeta ha caducado.',
    card_cvc_invalid: 'Revisa el código de seguridad.',
    card_declined: 'Tu tarjeta ha sido rechazada. No se ha cobrado nada. Prueba con otra.',
    payment_failed: 'El pago no se ha completado. No se ha cobrado nada. Inténtalo de nuevo.',
    payment_unconfirmed:
      'El pago no se confirmó a tiempo, así que no hay reserva. Te devolveremos cualquier cargo.',
    refund_too_large: 'Solo se pueden reembolsar {{left, money}} más.',
    refund_decided: 'Otro operador ya ha decidido sobre este reembolso.',
    amount_invalid: 'Escribe un importe mayor que cero y sin separador de miles, como 12,50.',
    latitude_invalid: 'Escribe una latitud entre -90 y 90, como 39,5031.',
    longitude_invalid: 'Escribe una longitud entre -180 y 180, como 2,7544.',
    locker_far_from_beach:
      'Eso queda a {{distanceM, distance}} de su playa. Revisa la latitud y la longitud.',
    time_zone_unknown: 'Escribe una zona horaria, como Europe/Madrid.',
    currency_unknown: 'Escribe una moneda de tres letras, como EUR.',
    time_invalid: 'Escribe una hora entre 00:00 y 24:00.',
    closes_before_opening: 'El cierre debe ser posterior a la apertura.',
    limit_invalid: 'Escribe metros enteros, entre 50 y 5000.',
    emergency_phone_invalid: 'Escribe el número que hay que marcar, como 112.',
    wind_invalid: 'Escribe nudos, entre 0 y 150.',
    locker_unreliable: 'Esta taquilla no respondió la última vez.',
    locker_not_ready: 'Esta taquilla aún se está instalando.',
    switched_already: 'Ya has cambiado una vez. Puedes cancelar con reembolso.',
    items_not_chosen: 'Marca lo que falta o está dañado.',
    safety_not_answered: 'Indica si se puede usar con seguridad.',
    payment_unsettled:
      'Tu último pago sigue sin confirmarse, así que no se ha cobrado nada más. Prueba en unos minutos.',
    refund_already_sent:
      'Tu reembolso de {{amount, money}} ya se ha tramitado. No se ha enviado nada más.',
    currency_unsupported: 'La pasarela de pago no puede cobrar en ISK, IRR ni MGA.',
    cannot_cancel_deadline: 'La cancelación gratuita terminó a las {{at, clock}}',
  },
  alerts: {
    lastPosition:
      'Última posición a {{position.distanceM, distance}}, a las {{position.at, clock}}: {{position, coordinates}}',
    recall_silent: {
      title: 'Sin respuesta al aviso de regreso',
      advice: 'Un cliente no ha confirmado la bandera roja. Llámale.',
    },
    out_of_range: {
      title: 'Fuera del límite',
      advice: 'Un cliente ha superado el límite de distancia.',
    },
    overdue: {
      title: 'Más de 30 min de retraso',
      advice: 'No se ha devuelto la tabla. Llama al cliente.',
    },
    safety_report: {
      title: 'Aviso de seguridad',
      advice: 'Un cliente ha avisado de un problema de seguridad.',
    },
    renter_locked_out: {
      title: 'Un cliente no puede abrir',
      advice: 'La taquilla no se abre y sus cosas pueden estar dentro.',
    },
    door_fault: {
      title: 'Fallo de la puerta',
      advice: 'La puerta no abría o no cerraba. La taquilla está fuera de servicio.',
      advice_door_never_opened:
        'No se vio abrirse la puerta en la devolución, así que la tabla puede seguir fuera. Llama al cliente.',
    },
    door_open: {
      title: 'Puerta abierta',
      advice: 'La puerta lleva varios minutos abierta.',
    },
    missing_item_report: {
      title: 'Falta un artículo',
      advice: 'Un cliente ha avisado de que falta parte del equipo.',
    },
    refund_to_approve: {
      title: 'Reembolso por aprobar',
      advice:
        'Hay {{amount, money}} pendientes de tu aprobación, porque el cliente pudo acceder al equipo.',
    },
    refund_failing: {
      title: 'Un reembolso está atascado',
      advice: 'La pasarela no lo ha pagado tras varios intentos. Revísalo allí.',
      advice_unreachable:
        'Se deben {{amount, money}}, pero la pasarela no responde. Seguimos intentándolo.',
      advice_refused:
        'La pasarela ha rechazado {{amount, money}} {{failures}} veces. Corrige allí la causa y reinténtalo. {{code}}',
      advice_waiting: '{{amount, money}} llevan un día esperando en la pasarela. Revísalo allí.',
    },
    unlock_unconfirmed: {
      title: 'Apertura sin confirmar',
      advice:
        'La taquilla no respondió, pero la puerta pudo abrirse. Pregunta al cliente si tiene la tabla.',
    },
    unsafe_relay: {
      title: 'Ajustes del relé inseguros',
      advice: 'La taquilla queda fuera de servicio hasta que el relé esté bien configurado.',
    },
    locker_offline: {
      title: 'Taquilla sin conexión',
      advice: 'Revisa la alimentación y el wifi.',
    },
    stale_flag: {
      title: 'Bandera verde de hace más de 12 horas',
      advice: 'Comprueba las condiciones y vuelve a poner la bandera.',
    },
    door_still_shut: {
      title: 'La puerta sigue cerrada',
      advice:
        'La cerradura respondió, pero no se ha visto abrirse la puerta. Está atascada, o lo está su sensor.',
    },
    door_opened_unasked: {
      title: 'Puerta abierta sin permiso',
      advice: 'No corresponde a ningún alquiler ni operador. Comprueba que el equipo sigue dentro.',
    },
    unsafe_kit: {
      title: 'Equipo inseguro',
      advice: 'Un cliente dice que el equipo no es seguro. Revísalo antes de que vuelva a salir.',
    },
    help_asked: {
      title: 'Pide ayuda',
      advice: 'Un cliente no puede volver o ha llamado a emergencias. Llámale ahora.',
    },
    phone_silent: {
      title: 'Móvil sin señales',
      advice: 'Su móvil ha dejado de enviar la posición. Llámale.',
    },
    flag_lapsed: {
      title: 'La bandera pasó a amarilla',
      advice:
        'Nadie confirmó la bandera verde en 36 horas. No saldrá ninguna tabla hasta que la pongas.',
    },
  },
  parties: {
    adultsOnly_one: '1 adulto',
    adultsOnly_other: '{{count}} adultos',
    withChild: '{{count}} adultos y 1 niño',
  },
};
