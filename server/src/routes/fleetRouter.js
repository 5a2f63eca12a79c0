import express from 'express';

import { listFleet } from '../controllers/fleetController.js';
import { requireOperator } from '../middleware/auth.js';
import { validate } from '../middleware/validate.js';
import { searchSchema } from './schemas.js';

export const fleetRouter = express.Router();

fleetRouter.get('/', requireOperator, validate(searchSchema), listFleet);
