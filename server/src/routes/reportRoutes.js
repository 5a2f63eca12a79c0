import { KIT_ITEMS, reportFields } from '@paddlehatch/rules';
import { z } from 'zod';

import { listOpenReports, resolveReport, sendReport, showPhoto } from '../controllers/reports.js';
import { byId, byPage, id } from './inputs.js';

// 3 MB, in base64.
const MAX_PHOTO_LENGTH = 4_000_000;

export const reportRoutes = {
  'POST /api/reports': {
    access: 'user',
    maxBodyBytes: 4_200_000,
    input: z
      .object({
        ...reportFields,
        requestId: id,
        bookingId: id.nullish(),
        lockerId: id.nullish(),
        items: z.array(z.enum(KIT_ITEMS)).max(KIT_ITEMS.length).default([]),
        photo: z.string().max(MAX_PHOTO_LENGTH, 'photo_too_large').nullish(),
      })
      .refine((report) => report.bookingId || report.lockerId, { path: ['bookingId'] }),
    controller: sendReport,
  },
  'GET /api/reports/:id/photo': {
    access: 'user',
    input: byId,
    controller: showPhoto,
    send: (response, jpeg) => response.type('jpeg').send(jpeg),
  },
  'GET /api/reports': { access: 'operator', input: byPage, controller: listOpenReports },
  'POST /api/reports/:id/resolve': { access: 'operator', input: byId, controller: resolveReport },
};
