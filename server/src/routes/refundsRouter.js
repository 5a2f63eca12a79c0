import express from 'express';
import { z } from 'zod';

import { decideRefund, retryRefund } from '../controllers/refundsController.js';
import { requireOperator } from '../middleware/auth.js';
import { validate } from '../middleware/validate.js';
import { idSchema } from './schemas.js';

const decisionSchema = idSchema.extend({ approved: z.boolean() });

export const refundsRouter = express.Router();

refundsRouter.post('/:id/decision', requireOperator, validate(decisionSchema), decideRefund);

refundsRouter.post('/:id/retry', requireOperator, validate(idSchema), retryRefund);
