import {
  emailInput,
  freeText,
  profileFields,
  signInCodeInput,
  withParty,
} from '@paddlehatch/rules';
import { z } from 'zod';

import { requestDeletion } from '../controllers/personalData.js';
import {
  completeRegistration,
  editProfile,
  listPayments,
  showProfile,
} from '../controllers/profile.js';
import {
  redeemSignInCode,
  renewToken,
  revokeToken,
  sendSignInCode,
} from '../controllers/signIn.js';
import { acceptTerms, showTerms } from '../controllers/terms.js';
import { byPage } from './inputs.js';

const termsVersion = z.string('terms_not_accepted').pipe(freeText(40, 'terms_outdated'));

export const accountRoutes = {
  'POST /api/sign-in-codes': {
    access: 'public',
    input: z.object({ email: emailInput }),
    controller: sendSignInCode,
  },
  'POST /api/tokens': {
    access: 'public',
    input: z.object({ email: emailInput, code: signInCodeInput }),
    controller: redeemSignInCode,
  },
  'POST /api/tokens/renewal': { access: 'user', controller: renewToken },
  'DELETE /api/tokens/current': { access: 'user', controller: revokeToken },
  'GET /api/terms': { access: 'user', controller: showTerms },
  'GET /api/me': { access: 'user', controller: showProfile },
  'PUT /api/me': {
    access: 'user',
    inputIn: (region) => withParty(profileFields(region)),
    controller: editProfile,
  },
  'DELETE /api/me': { access: 'user', controller: requestDeletion },
  'PUT /api/me/registration': {
    access: 'user',
    inputIn: (region) => withParty({ ...profileFields(region), termsVersion }),
    controller: completeRegistration,
  },
  'PUT /api/me/terms': {
    access: 'user',
    input: z.object({ termsVersion }),
    controller: acceptTerms,
  },
  'GET /api/me/payments': { access: 'user', input: byPage, controller: listPayments },
};
