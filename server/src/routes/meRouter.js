import { freeText, profileFields, withParty } from '@paddlehatch/rules';
import express from 'express';
import { z } from 'zod';

import {
  acceptTerms,
  deleteAccount,
  editProfile,
  listCards,
  listPayments,
  recordLessonSeen,
  register,
  removeCard,
  showProfile,
} from '../controllers/meController.js';
import { requireUser } from '../middleware/auth.js';
import { validate } from '../middleware/validate.js';
import { idSchema, pageSchema } from './schemas.js';

const termsVersion = z.string('terms_not_accepted').pipe(freeText(40, 'terms_outdated'));
const profileSchema = (region) => withParty(profileFields(region));
const registrationSchema = (region) => withParty({ ...profileFields(region), termsVersion });

export const meRouter = express.Router();

meRouter.get('/', requireUser, showProfile);
meRouter.put('/', requireUser, validate(profileSchema), editProfile);
meRouter.delete('/', requireUser, deleteAccount);
meRouter.put('/registration', requireUser, validate(registrationSchema), register);
meRouter.put('/terms', requireUser, validate(z.object({ termsVersion })), acceptTerms);
meRouter.put('/lesson', requireUser, recordLessonSeen);
meRouter.get('/payments', requireUser, validate(pageSchema), listPayments);

meRouter.get('/cards', requireUser, listCards);
meRouter.delete('/cards/:id', requireUser, validate(idSchema), removeCard);
