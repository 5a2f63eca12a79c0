export const es = {
  mail: {
    where: 'Dónde',
    when: 'Cuándo',
    slot: '{{startAt, day}}, {{startAt, clock}}–{{endAt, clock}}',
    moment: '{{at, day}}, {{at, clock}}',
    paid: 'Pagado',
    card: 'Tarjeta',
    reference: 'Referencia',
    help: 'Ayuda',
    renter: 'Cliente',
    phone: 'Teléfono',
    signIn: {
      title: 'Tu código de acceso',
      body: 'Escríbelo en la app. Sirve una sola vez y durante diez minutos.',
      notYou: 'Si no lo has pedido tú, puedes ignorar este correo.',
      subject: '{{code}} es tu código de acceso',
    },
    receipt: {
      title: 'Tu tabla está reservada',
      body: 'Abre la taquilla con la app entre las {{opensAt, clock}} y las {{closesAt, clock}}, con bandera verde.',
      cancelling:
        'Puedes cancelar con reembolso completo hasta 2 horas antes del inicio, o siempre que la bandera no sea verde.',
    },
    refund: {
      title: 'Te hemos reembolsado {{amount, money}}',
      body: 'Va de camino a tu tarjeta. Tu banco puede tardar unos días en mostrarlo.',
      reasons: {
        early: 'Cancelaste a tiempo.',
        deletion: 'Tu reserva se canceló al eliminar tu cuenta.',
        flag: 'Cancelaste porque la bandera no era verde.',
        locker: 'Cancelaste porque nuestra taquilla te falló.',
        could_not_start: 'La bandera o la taquilla te impidieron empezar.',
        door_stuck: 'La puerta de la taquilla no se abría.',
        kit: 'El equipo no se podía usar.',
        board_late: 'Es por el tiempo que esperaste tu tabla.',
        operator: 'El operador lo ha concedido por esta reserva.',
        not_booked: 'Tu pago llegó demasiado tarde y no compró nada.',
        operator_cancelled: 'Tuvimos que cancelar tu reserva.',
      },
    },
    lockerClosed: {
      title: 'Tu taquilla está fuera de servicio',
      body: 'Lo sentimos. Abre tu reserva en la app para cambiar de taquilla o cancelar con reembolso completo.',
    },
    boardLate: {
      title: 'Tu tabla se retrasa',
      body: 'La persona anterior aún no la ha devuelto. Te avisaremos cuando vuelva y te reembolsaremos el tiempo perdido. En la app también puedes cambiar de taquilla o cancelar con reembolso completo.',
    },
    boardBack: {
      title: 'Tu tabla ya está de vuelta',
      body: 'Abre la taquilla antes de las {{closesAt, clock}} y te reembolsaremos el tiempo perdido. Si ya no la quieres, te lo devolvemos todo.',
    },
    party: 'Grupo',
    paymentReference: 'Referencia del pago',
    refundReference: 'Referencia del reembolso',
    refundRejected: {
      title: 'Se ha denegado tu reembolso de {{amount, money}}',
      body: 'El operador no lo ha aprobado. Si crees que es un error, llámale desde tu reserva en la app.',
    },
    timeAdded: {
      title: 'Has añadido {{addedMinutes}} minutos',
      body: 'Tu tiempo termina ahora a las {{endAt, clock}}.',
    },
    noShow: {
      title: 'Te hemos echado de menos',
      body: 'No abriste la taquilla de esta reserva, así que ha terminado sin reembolso. Si algo te impidió abrirla, llámanos.',
    },
    operatorCancelled: {
      title: 'Hemos tenido que cancelar tu reserva',
      body: 'Lo sentimos. Te devolvemos todo lo que pagaste.',
    },
    kitNotReturned: {
      title: 'El equipo no ha vuelto',
      body: 'Hemos cerrado tu alquiler, pero el equipo no está en su taquilla. Llámanos, por favor. Hasta entonces no podrás hacer reservas.',
    },
    flagLowered: {
      title: 'No salen tablas en {{beach.name}}',
      body: 'La bandera ya no es verde. Te escribiremos si vuelve a serlo. Puedes cancelar en la app con reembolso completo, y si a las {{closesAt, clock}} no es verde te reembolsaremos sin que lo pidas.',
    },
    flagRestored: {
      title: 'Vuelve a haber bandera verde en {{beach.name}}',
      body: 'Tu reserva sigue en pie. Abre la taquilla entre las {{opensAt, clock}} y las {{closesAt, clock}}.',
    },
    takings: {
      title: 'Ingresos de {{month}}',
      body: 'La hoja de cálculo tiene una fila por cada pago y cada reembolso, en hora de la playa.',
    },
  },
  pages: {
    openApp: 'Abrir Paddlehatch',
    lost: 'Abre la app de Paddlehatch para continuar.',
    bank: {
      title: 'Vuelve a tu reserva',
      body: 'Tu banco ha respondido. La app te muestra el resultado del pago.',
    },
    door: {
      title: 'Alquila esta tabla',
      available: 'Disponible ahora',
      notNow: 'No disponible ahora. Puedes reservarla para más tarde',
      notNow_locker_out_of_service: 'Fuera de servicio',
      notNow_locker_not_ready: 'Aún se está instalando',
      openApp: 'Abrir en la app',
      call: '¿No puedes abrir? {{number}}',
      notNow_beach_closed: 'Cerrada hasta el {{until, day}}: {{reason}}',
    },
  },
  label: {
    scan: 'Escanea para alquilar',
    help: 'Ayuda',
    anHour: 'la hora',
  },
  kit: {
    board: 'Tabla',
    paddle: 'Remo',
    lifeJacket: 'Chaleco',
    dryBag: 'Bolsa',
    leash: 'Leash',
  },
  csv: {
    kinds: {
      payment: 'Pago',
      refund: 'Reembolso',
    },
    columns: {
      time: 'Fecha',
      kind: 'Tipo',
      reference: 'Referencia',
      payment: 'Pago',
      beach: 'Playa',
      locker: 'Taquilla',
      renter: 'Cliente',
      card: 'Tarjeta',
      amount: 'Importe',
      currency: 'Moneda',
    },
  },
};
