export const en = {
  mail: {
    where: 'Where',
    when: 'When',
    slot: '{{startAt, day}}, {{startAt, clock}}–{{endAt, clock}}',
    moment: '{{at, day}}, {{at, clock}}',
    paid: 'Paid',
    card: 'Card',
    reference: 'Reference',
    help: 'Help',
    renter: 'Renter',
    phone: 'Phone',
    signIn: {
      title: 'Your sign-in code',
      body: 'Type it into the app. It works once, for ten minutes.',
      notYou: 'If you did not ask for it, you can ignore this email.',
      subject: '{{code}} is your sign-in code',
    },
    receipt: {
      title: 'Your board is booked',
      body: 'Open the locker with the app between {{opensAt, clock}} and {{closesAt, clock}}, under a green flag.',
      cancelling:
        'You can cancel for a full refund until 2 hours before the start, or whenever the flag is not green.',
    },
    refund: {
      title: 'We have refunded {{amount, money}}',
      body: 'It is on its way to your card. Your bank may take a few days to show it.',
      reasons: {
        early: 'You cancelled in good time.',
        deletion: 'Your booking was cancelled when you deleted your account.',
        flag: 'You cancelled because the flag was not green.',
        locker: 'You cancelled because our locker let you down.',
        could_not_start: 'The flag or the locker kept you from starting.',
        door_stuck: 'The locker’s door would not open.',
        kit: 'The kit was not fit to use.',
        board_late: 'It is for the time that you waited for your board.',
        operator: 'The operator has granted it for this booking.',
        not_booked: 'Your payment came through too late, and bought nothing.',
        operator_cancelled: 'We had to cancel your booking.',
      },
    },
    lockerClosed: {
      title: 'Your locker is out of service',
      body: 'We are sorry. Open your booking in the app to switch to another locker, or to cancel for a full refund.',
    },
    boardLate: {
      title: 'Your board is late',
      body: 'The last renter has not brought it back yet. We will write when it is back, and refund the time that you lose. In the app you can also switch to another locker, or cancel for a full refund.',
    },
    boardBack: {
      title: 'Your board is back',
      body: 'Open the locker by {{closesAt, clock}}, and we refund the time that you have lost. If you no longer want it, you get everything back.',
    },
    party: 'Party',
    paymentReference: 'Payment reference',
    refundReference: 'Refund reference',
    refundRejected: {
      title: 'Your refund of {{amount, money}} was turned down',
      body: 'The operator did not approve it. If you think that this is wrong, call them from your booking in the app.',
    },
    timeAdded: {
      title: 'You have added {{addedMinutes}} minutes',
      body: 'Your time now ends at {{endAt, clock}}.',
    },
    noShow: {
      title: 'We missed you',
      body: 'You did not open the locker for this booking, so it has ended with no refund. If something kept you from opening it, call us.',
    },
    operatorCancelled: {
      title: 'We have had to cancel your booking',
      body: 'We are sorry. You get back all that you paid.',
    },
    kitNotReturned: {
      title: 'The kit has not come back',
      body: 'We have closed your rental, but the kit is not in its locker. Please call us. Until then you cannot make new bookings.',
    },
    flagLowered: {
      title: 'Boards stay in at {{beach.name}}',
      body: 'The flag is no longer green. We will write if it turns back. You can cancel in the app for a full refund, and if it is not green by {{closesAt, clock}} we refund you without your asking.',
    },
    flagRestored: {
      title: 'The flag is green again at {{beach.name}}',
      body: 'Your booking stands. Open the locker between {{opensAt, clock}} and {{closesAt, clock}}.',
    },
    takings: {
      title: 'Takings for {{month}}',
      body: 'The spreadsheet has a row for each payment and each refund, in beach time.',
    },
  },
  pages: {
    openApp: 'Open Paddlehatch',
    lost: 'Open the Paddlehatch app to carry on.',
    bank: {
      title: 'Back to your booking',
      body: 'Your bank has answered. The app shows how the payment went.',
    },
    door: {
      title: 'Rent this board',
      available: 'Available now',
      notNow: 'Not available now. You can book it for later',
      notNow_locker_out_of_service: 'Out of service',
      notNow_locker_not_ready: 'Still being set up',
      openApp: 'Open in the app',
      call: 'Locked out? {{number}}',
      notNow_beach_closed: 'Closed until {{until, day}}: {{reason}}',
    },
  },
  label: {
    scan: 'Scan to rent',
    help: 'Help',
    anHour: 'an hour',
  },
  kit: {
    board: 'Board',
    paddle: 'Paddle',
    lifeJacket: 'Jacket',
    dryBag: 'Dry bag',
    leash: 'Leash',
  },
  csv: {
    kinds: {
      payment: 'Payment',
      refund: 'Refund',
    },
    columns: {
      time: 'Date',
      kind: 'Type',
      reference: 'Reference',
      payment: 'Payment',
      beach: 'Beach',
      locker: 'Locker',
      renter: 'Renter',
      card: 'Card',
      amount: 'Amount',
      currency: 'Currency',
    },
  },
};
