import {
  ADDED_MINUTES,
  freeText,
  KIT_ITEMS,
  MAX_POSITIONS_PER_UPLOAD,
  RENTAL_HOURS,
  reportFields,
  withParty,
} from '@paddlehatch/rules';
import express from 'express';
import { z } from 'zod';

import {
  addTimeAndPay,
  answerRecall,
  askForHelp,
  bookAndPay,
  cancelForRefund,
  checkIn,
  confirmKit,
  finishNow,
  keepPaddling,
  listAlternatives,
  listBookings,
  reopen,
  sayDoorIsOpen,
  saySafe,
  showAddedTimeOffer,
  showBooking,
  showTrip,
  startReturn,
  switchLocker,
  takeBreak,
  uploadPositions,
} from '../controllers/bookingsController.js';
import { outsideGeneralLimit, requireUser } from '../middleware/auth.js';
import { validate } from '../middleware/validate.js';
import {
  idInput,
  idSchema,
  pageSchema,
  paymentFields,
  positionInput,
  timeInput,
  withOneCard,
} from './schemas.js';

const orderSchema = withOneCard(
  withParty({
    lockerId: idInput,
    startAt: timeInput.nullable(),
    hours: z.literal(RENTAL_HOURS),
    weightConfirmed: z.literal(true, 'weight_unconfirmed'),
    jacketsConfirmed: z.boolean().default(false),
    ...paymentFields,
  }),
);
const unlockSchema = idSchema.extend({
  position: positionInput.nullish(),
  lockerCode: freeText(3000, 'invalid_input').nullish(),
});
const items = z.object(Object.fromEntries(KIT_ITEMS.map((item) => [item, z.boolean()])));
const kitCheckSchema = idSchema.extend({ items });
const returnSchema = unlockSchema.extend({
  items,
  report: z.object({ text: reportFields.text }).nullish(),
});
const breakSchema = unlockSchema.extend({ items });
const extensionSchema = withOneCard(
  idSchema.extend({ minutes: z.literal(ADDED_MINUTES), ...paymentFields }),
);
const callOffSchema = idSchema.extend({ neverOpened: z.boolean().optional() });
const positionsSchema = idSchema.extend({
  positions: z.array(positionInput).max(MAX_POSITIONS_PER_UPLOAD, 'too_many_positions'),
  battery: z.number().min(0).max(1).nullish(),
  distanceControl: z.boolean().nullish(),
});
const helpSchema = idSchema.extend({ requestId: idInput, position: positionInput.nullish() });
const recallSchema = idSchema.extend({ status: z.enum(['delivered', 'acknowledged']) });
const switchSchema = idSchema.extend({ lockerId: idInput });

export const bookingsRouter = express.Router();

bookingsRouter.get('/', requireUser, validate(pageSchema), listBookings);
bookingsRouter.post('/', requireUser, validate(orderSchema), bookAndPay);
bookingsRouter.get('/:id', requireUser, validate(idSchema), showBooking);
bookingsRouter.post('/:id/check-in', requireUser, validate(unlockSchema), checkIn);
bookingsRouter.post('/:id/door-open', requireUser, validate(idSchema), sayDoorIsOpen);
bookingsRouter.post('/:id/kit-check', requireUser, validate(kitCheckSchema), confirmKit);
bookingsRouter.get('/:id/extensions', requireUser, validate(idSchema), showAddedTimeOffer);
bookingsRouter.post('/:id/extensions', requireUser, validate(extensionSchema), addTimeAndPay);
bookingsRouter.get('/:id/trip', requireUser, validate(idSchema), showTrip);
bookingsRouter.post('/:id/cancel', requireUser, validate(idSchema), cancelForRefund);
bookingsRouter.get('/:id/alternatives', requireUser, validate(idSchema), listAlternatives);
bookingsRouter.post('/:id/switch', requireUser, validate(switchSchema), switchLocker);

const requireUserAfloat = [outsideGeneralLimit, requireUser];

bookingsRouter.post('/:id/reopen', requireUserAfloat, validate(unlockSchema), reopen);
bookingsRouter.post(
  '/:id/positions',
  requireUserAfloat,
  validate(positionsSchema),
  uploadPositions,
);
bookingsRouter.post('/:id/recall', requireUserAfloat, validate(recallSchema), answerRecall);
bookingsRouter.post('/:id/help', requireUserAfloat, validate(helpSchema), askForHelp);
bookingsRouter.delete('/:id/help', requireUserAfloat, validate(idSchema), saySafe);
bookingsRouter.post('/:id/return', requireUserAfloat, validate(returnSchema), startReturn);
bookingsRouter.delete('/:id/return', requireUserAfloat, validate(callOffSchema), keepPaddling);
bookingsRouter.post('/:id/break', requireUserAfloat, validate(breakSchema), takeBreak);
bookingsRouter.delete('/:id/break', requireUserAfloat, validate(callOffSchema), keepPaddling);
bookingsRouter.post('/:id/finish', requireUserAfloat, validate(idSchema), finishNow);
