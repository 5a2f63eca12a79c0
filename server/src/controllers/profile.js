import { pageOfPayments } from '../models/payments.js';
import { saveLanguage, saveProfile, userById } from '../models/users.js';
import { paged } from '../utils/paging.js';
import { Refusal } from '../utils/Refusal.js';
import { acceptTerms } from './terms.js';

/** The app asks for this at each start, which keeps mail in the phone's language. */
export async function showProfile({ db }, _input, caller) {
  await saveLanguage(db, caller.id, caller.locale);
  return userById(db, caller.id);
}

export function completeRegistration({ db, clock }, { termsVersion, ...profile }, caller) {
  return db.transaction(async (tx) => {
    await acceptTerms({ db: tx, clock }, { termsVersion }, caller);
    return saveProfile(tx, caller.id, profile);
  });
}

export async function editProfile({ db }, profile, caller) {
  const { registered } = await userById(db, caller.id);
  if (!registered) throw new Refusal('not_registered');
  return saveProfile(db, caller.id, profile);
}

export async function listPayments({ db }, { page }, caller) {
  return paged('payments', await pageOfPayments(db, caller.id, page), page);
}
