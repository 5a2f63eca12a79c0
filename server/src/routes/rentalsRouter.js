import { centsInput } from '@paddlehatch/rules';
import express from 'express';

import {
  closeRental,
  grantRefund,
  listRentals,
  showRental,
} from '../controllers/rentalsController.js';
import { requireOperator } from '../middleware/auth.js';
import { validate } from '../middleware/validate.js';
import { idInput, idSchema, searchSchema } from './schemas.js';

const listSchema = searchSchema.extend({ beachId: idInput.optional() });
const refundSchema = idSchema.extend({ requestId: idInput, amountCents: centsInput });

/** Bookings as an operator works with them. */
export const rentalsRouter = express.Router();

rentalsRouter.get('/', requireOperator, validate(listSchema), listRentals);
rentalsRouter.get('/:id', requireOperator, validate(idSchema), showRental);
rentalsRouter.post('/:id/close', requireOperator, validate(idSchema), closeRental);
rentalsRouter.post('/:id/refunds', requireOperator, validate(refundSchema), grantRefund);
