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
};
