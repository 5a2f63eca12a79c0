import { beachInput, closureInput, FLAGS, weatherInput } from '@paddlehatch/rules';
import express from 'express';
import { z } from 'zod';

import {
  addBeach,
  editBeach,
  liftClosure,
  listBeaches,
  setClosure,
  setFlag,
  showBeach,
} from '../controllers/beachesController.js';
import { outsideGeneralLimit, requireOperator } from '../middleware/auth.js';
import { validate } from '../middleware/validate.js';
import { idInput, idSchema, searchSchema } from './schemas.js';

const addBeachSchema = (region) => beachInput(region).safeExtend({ requestId: idInput.optional() });
const editBeachSchema = (region) =>
  beachInput(region).safeExtend({ id: idInput, version: z.int().optional() });
const closureSchema = closureInput.safeExtend({ id: idInput, bookings: z.int().default(0) });
const flagSchema = weatherInput.safeExtend({ id: idInput, flag: z.enum(FLAGS) });

export const beachesRouter = express.Router();

beachesRouter.get('/', requireOperator, validate(searchSchema), listBeaches);
beachesRouter.post('/', requireOperator, validate(addBeachSchema), addBeach);
beachesRouter.get('/:id', requireOperator, validate(idSchema), showBeach);
beachesRouter.put('/:id', requireOperator, validate(editBeachSchema), editBeach);
beachesRouter.put('/:id/flag', outsideGeneralLimit, requireOperator, validate(flagSchema), setFlag);

beachesRouter.put('/:id/closure', requireOperator, validate(closureSchema), setClosure);
beachesRouter.delete('/:id/closure', requireOperator, validate(idSchema), liftClosure);
