import { chooseLocale } from '@paddlehatch/rules';

import { accountFor, saveRole } from '../models/users.js';
import { orNotFound } from '../utils/Refusal.js';

export async function addOperator({ db }, { email }) {
  await accountFor(db, { email, language: chooseLocale([]) });
  await saveRole(db, email, 'operator');
}

export async function removeOperator({ db }, { email }) {
  orNotFound(await saveRole(db, email, 'renter'));
}
