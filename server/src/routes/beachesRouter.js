import { beachInput, FLAGS, weatherFields } from '@paddlehatch/rules';
import express from 'express';
import { z } from 'zod';

import {
  addBeach,
  editBeach,
  listBeaches,
  setFlag,
  showBeach,
} from '../controllers/beachesController.js';
import { requireOperator } from '../middleware/auth.js';
import { validate } from '../middleware/validate.js';
import { idInput, idSchema, searchSchema } from './schemas.js';

const editBeachSchema = (region) => beachInput(region).safeExtend({ id: idInput });
const flagSchema = idSchema.extend({ flag: z.enum(FLAGS), ...weatherFields });

export const beachesRouter = express.Router();

beachesRouter.get('/', requireOperator, validate(searchSchema), listBeaches);
beachesRouter.post('/', requireOperator, validate(beachInput), addBeach);
beachesRouter.get('/:id', requireOperator, validate(idSchema), showBeach);
beachesRouter.put('/:id', requireOperator, validate(editBeachSchema), editBeach);
beachesRouter.put('/:id/flag', requireOperator, validate(flagSchema), setFlag);
