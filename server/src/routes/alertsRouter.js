import express from 'express';

import { acknowledgeAlert, dismissAlert, listAlerts } from '../controllers/alertsController.js';
import { requireOperator } from '../middleware/auth.js';
import { validate } from '../middleware/validate.js';
import { idSchema, pageSchema } from './schemas.js';

export const alertsRouter = express.Router();

alertsRouter.get('/', requireOperator, validate(pageSchema), listAlerts);
alertsRouter.post('/:id/acknowledge', requireOperator, validate(idSchema), acknowledgeAlert);
alertsRouter.post('/:id/dismiss', requireOperator, validate(idSchema), dismissAlert);
