import express from 'express';

import { abandonPayment, showPayment } from '../controllers/paymentsController.js';
import { requireUser } from '../middleware/auth.js';
import { validate } from '../middleware/validate.js';
import { idSchema } from './schemas.js';

export const paymentsRouter = express.Router();

paymentsRouter.get('/:id', requireUser, validate(idSchema), showPayment);
paymentsRouter.post('/:id/abandon', requireUser, validate(idSchema), abandonPayment);
