import { signInCodeInput } from '@paddlehatch/rules';
import express from 'express';
import { z } from 'zod';

import {
  redeemSignInCode,
  renewToken,
  revokeToken,
  sendSignInCode,
} from '../controllers/signInController.js';
import { requireUser } from '../middleware/auth.js';
import { validate } from '../middleware/validate.js';
import { accountEmailInput } from './schemas.js';

const emailSchema = z.object({ email: accountEmailInput });
const codeSchema = emailSchema.extend({ code: signInCodeInput });

export const signInRouter = express.Router();

signInRouter.post('/sign-in-codes', validate(emailSchema), sendSignInCode);
signInRouter.post('/tokens', validate(codeSchema), redeemSignInCode);
signInRouter.post('/tokens/renewal', requireUser, renewToken);
signInRouter.delete('/tokens/current', requireUser, revokeToken);
