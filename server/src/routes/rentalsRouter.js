import { centsInput, dateInput, reasonInput } from '@paddlehatch/rules';
import express from 'express';
import { z } from 'zod';

import {
  cancelRental,
  closeRental,
  grantRefund,
  listRentals,
  openForReturn,
  setBlock,
  showRental,
} from '../controllers/rentalsController.js';
import { requireOperator } from '../middleware/auth.js';
import { validate } from '../middleware/validate.js';
import { idInput, idSchema, searchSchema } from './schemas.js';

const listSchema = searchSchema.extend({
  beachId: idInput.optional(),
  lockerId: idInput.optional(),
  date: dateInput.optional(),
});
const closeSchema = idSchema.extend({ kitIsBack: z.boolean().default(true) });
const cancelSchema = idSchema.extend({ reason: reasonInput });
const blockSchema = idSchema.extend({ blocked: z.boolean() });
const refundSchema = idSchema.extend({ requestId: idInput, amountCents: centsInput });

/** Bookings as an operator works with them. */
export const rentalsRouter = express.Router();

rentalsRouter.get('/', requireOperator, validate(listSchema), listRentals);
rentalsRouter.get('/:id', requireOperator, validate(idSchema), showRental);
rentalsRouter.post('/:id/close', requireOperator, validate(closeSchema), closeRental);
rentalsRouter.post('/:id/cancel', requireOperator, validate(cancelSchema), cancelRental);
rentalsRouter.post('/:id/open-for-return', requireOperator, validate(idSchema), openForReturn);
rentalsRouter.put('/:id/block', requireOperator, validate(blockSchema), setBlock);
rentalsRouter.post('/:id/refunds', requireOperator, validate(refundSchema), grantRefund);
