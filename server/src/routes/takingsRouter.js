import express from 'express';
import { z } from 'zod';

import { downloadTakings, mailTakings, showTakings } from '../controllers/takingsController.js';
import { requireOperator } from '../middleware/auth.js';
import { validate } from '../middleware/validate.js';

const monthSchema = z.object({ month: z.string().regex(/^20\d\d-(0[1-9]|1[0-2])$/) });

export const takingsRouter = express.Router();

takingsRouter.get('/takings', requireOperator, validate(monthSchema), showTakings);
takingsRouter.get('/takings.csv', requireOperator, validate(monthSchema), downloadTakings);
takingsRouter.post('/takings/mail', requireOperator, validate(monthSchema), mailTakings);
