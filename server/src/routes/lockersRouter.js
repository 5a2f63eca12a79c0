import { lockerFields, RENTAL_HOURS } from '@paddlehatch/rules';
import express from 'express';
import { z } from 'zod';

import {
  addLocker,
  editLocker,
  listSlots,
  openRemotely,
  replaceRelayUrl,
  retire,
  setService,
  showLocker,
  showMap,
} from '../controllers/lockersController.js';
import { requireOperator, requireUser } from '../middleware/auth.js';
import { validate } from '../middleware/validate.js';
import { idInput, idSchema } from './schemas.js';

const slotsSchema = idSchema.extend({
  hours: z.coerce.number().pipe(z.literal(RENTAL_HOURS)).default(1),
});
const addLockerSchema = z.object({
  requestId: idInput.optional(),
  beachId: idInput,
  ...lockerFields,
});
const editLockerSchema = idSchema.extend({ ...lockerFields, version: z.int().optional() });
const serviceSchema = idSchema.extend({ outOfService: z.boolean() });

export const lockersRouter = express.Router();

lockersRouter.get('/', requireUser, showMap);
lockersRouter.get('/:id/slots', requireUser, validate(slotsSchema), listSlots);

lockersRouter.post('/', requireOperator, validate(addLockerSchema), addLocker);
lockersRouter.get('/:id', requireOperator, validate(idSchema), showLocker);
lockersRouter.put('/:id', requireOperator, validate(editLockerSchema), editLocker);
lockersRouter.put('/:id/service', requireOperator, validate(serviceSchema), setService);
lockersRouter.post('/:id/retire', requireOperator, validate(idSchema), retire);
lockersRouter.post('/:id/open', requireOperator, validate(idSchema), openRemotely);
lockersRouter.post('/:id/relay-url', requireOperator, validate(idSchema), replaceRelayUrl);
