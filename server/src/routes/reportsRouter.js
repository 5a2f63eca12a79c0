import { KIT_ITEMS, reportFields } from '@paddlehatch/rules';
import express from 'express';
import { z } from 'zod';

import {
  listReports,
  resolveReport,
  sendReport,
  showPhoto,
  showReport,
} from '../controllers/reportsController.js';
import { requireOperator, requireUser } from '../middleware/auth.js';
import { validate } from '../middleware/validate.js';
import { idInput, idSchema, pageSchema } from './schemas.js';

// 3 MB, in base64.
const MAX_PHOTO_LENGTH = 4_000_000;
const ROOM_FOR_PHOTO = { maxBodyBytes: 4_200_000 };

const itemNames = z.array(z.enum(KIT_ITEMS)).max(KIT_ITEMS.length);

const reportSchema = z
  .object({
    ...reportFields,
    requestId: idInput,
    bookingId: idInput.nullish(),
    lockerId: idInput.nullish(),
    items: itemNames.default([]),
    missing: itemNames.optional(),
    safeToUse: z.boolean().nullish(),
    photo: z.string().max(MAX_PHOTO_LENGTH, 'photo_too_large').nullish(),
  })
  .refine((report) => report.bookingId || report.lockerId, { path: ['bookingId'] });

const listSchema = pageSchema.extend({ status: z.enum(['open', 'resolved']).default('open') });
const resolveSchema = idSchema.extend({ note: reportFields.text });

export const reportsRouter = express.Router();

reportsRouter.post('/', requireUser, validate(reportSchema, ROOM_FOR_PHOTO), sendReport);
reportsRouter.get('/:id/photo', requireUser, validate(idSchema), showPhoto);

reportsRouter.get('/', requireOperator, validate(listSchema), listReports);
reportsRouter.get('/:id', requireOperator, validate(idSchema), showReport);
reportsRouter.post('/:id/resolve', requireOperator, validate(resolveSchema), resolveReport);
