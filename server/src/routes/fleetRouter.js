import express from 'express';

import { listFleet } from '../controllers/fleetController.js';
import { requireOperator } from '../middleware/auth.js';
import { validate } from '../middleware/validate.js';
import { idInput, searchSchema } from './schemas.js';

const listSchema = searchSchema.extend({ beachId: idInput.optional() });

export const fleetRouter = express.Router();

fleetRouter.get('/', requireOperator, validate(listSchema), listFleet);
