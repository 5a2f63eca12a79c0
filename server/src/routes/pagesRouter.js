import { readLockerCode } from '@paddlehatch/rules';
import express from 'express';
import helmet from 'helmet';
import { z } from 'zod';

import {
  openRentalInApp,
  printDoorLabel,
  returnFromBank,
  showAndroidLinks,
  showAppleLinks,
  showDoorPage,
} from '../controllers/pagesController.js';
import { validate } from '../middleware/validate.js';
import { networkOf } from '../utils/network.js';
import { idSchema } from './schemas.js';

const codeSchema = z.object({ code: z.string().transform(readLockerCode) });

async function limitPages(req, _res, next) {
  await req.context.rateLimits.count('pagesPerIp', networkOf(req));
  next();
}

/** What a browser opens. None of it is about a person, so none of it needs a token. */
export const pagesRouter = express.Router();

pagesRouter.use(helmet(), limitPages);
pagesRouter.get('/l/:code', validate(codeSchema), showDoorPage);
pagesRouter.get('/l/:code/label.pdf', validate(codeSchema), printDoorLabel);
pagesRouter.get('/payments/:id/return', validate(idSchema), returnFromBank);
pagesRouter.get('/operator/rentals/:id', validate(idSchema), openRentalInApp);

pagesRouter.get('/.well-known/apple-app-site-association', showAppleLinks);
pagesRouter.get('/.well-known/assetlinks.json', showAndroidLinks);
