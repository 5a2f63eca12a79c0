import { cardInput, RENTAL_HOURS, withParty } from '@paddlehatch/rules';
import { z } from 'zod';

import { bookAndPay, listSlots } from '../controllers/checkout.js';
import { showMap } from '../controllers/map.js';
import { abandonPayment, showPayment } from '../controllers/payments.js';
import { byId, id, time } from './inputs.js';

const hours = z.literal(RENTAL_HOURS);

function sendListing(response, { json, gzipped }) {
  response.type('json').vary('Accept-Encoding');
  if (response.req.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(gzipped);
  else response.send(json);
}

function sendBookingOrPending(response, result) {
  response.status(result.status === 'pending' ? 202 : 200).json(result);
}

export const checkoutRoutes = {
  'GET /api/lockers': { access: 'user', controller: showMap, send: sendListing },
  'GET /api/lockers/:id/slots': {
    access: 'user',
    input: z.object({ id, hours: z.coerce.number().pipe(hours).default(1) }),
    controller: listSlots,
  },
  'POST /api/bookings': {
    access: 'user',
    input: withParty({
      requestId: id,
      lockerId: id,
      startAt: time.nullable(),
      hours,
      weightConfirmed: z.literal(true, 'weight_unconfirmed'),
      priceCents: z.int().positive(),
      currency: z.string().length(3).optional(),
      card: cardInput,
    }),
    controller: bookAndPay,
    send: sendBookingOrPending,
  },
  'GET /api/payments/:id': {
    access: 'user',
    input: byId,
    controller: showPayment,
    send: sendBookingOrPending,
  },
  'POST /api/payments/:id/abandon': { access: 'user', input: byId, controller: abandonPayment },
};
