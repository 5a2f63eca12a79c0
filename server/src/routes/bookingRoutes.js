import { freeText, MAX_POSITIONS_PER_UPLOAD, reportFields } from '@paddlehatch/rules';
import { z } from 'zod';

import { listBookings, showBooking } from '../controllers/bookings.js';
import { cancelForRefund } from '../controllers/cancelling.js';
import { checkIn, confirmKit } from '../controllers/checkIn.js';
import { answerRecall, recordPositions } from '../controllers/positions.js';
import { reopenLocker } from '../controllers/reopening.js';
import { keepPaddling, startReturn } from '../controllers/returning.js';
import { listAlternatives, switchLocker } from '../controllers/switching.js';
import { byId, byPage, id, items, position } from './inputs.js';

const atLocker = byId.extend({
  position: position.nullish(),
  lockerCode: freeText(3000, 'invalid_input').nullish(),
});

const renter = (input, controller) => ({ access: 'user', input, controller });

export const bookingRoutes = {
  'GET /api/bookings': renter(byPage, listBookings),
  'GET /api/bookings/:id': renter(byId, showBooking),
  'POST /api/bookings/:id/check-in': renter(atLocker, checkIn),
  'POST /api/bookings/:id/kit-check': renter(byId.extend({ items }), confirmKit),
  'POST /api/bookings/:id/reopen': renter(atLocker, reopenLocker),
  'POST /api/bookings/:id/positions': renter(
    byId.extend({
      positions: z.array(position).max(MAX_POSITIONS_PER_UPLOAD, 'too_many_positions'),
    }),
    recordPositions,
  ),
  'POST /api/bookings/:id/recall': renter(
    byId.extend({ status: z.enum(['delivered', 'acknowledged']) }),
    answerRecall,
  ),
  'POST /api/bookings/:id/return': renter(
    atLocker.extend({ items, report: z.object({ text: reportFields.text }).nullish() }),
    startReturn,
  ),
  'DELETE /api/bookings/:id/return': renter(byId, keepPaddling),
  'POST /api/bookings/:id/cancel': renter(byId, cancelForRefund),
  'GET /api/bookings/:id/alternatives': renter(byId, listAlternatives),
  'POST /api/bookings/:id/switch': renter(byId.extend({ lockerId: id }), switchLocker),
};
