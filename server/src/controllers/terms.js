import { currentTerms, insertTerms } from '../models/termsVersions.js';
import { saveTermsAcceptance } from '../models/users.js';
import { Refusal } from '../utils/Refusal.js';

export async function showTerms({ db }) {
  const terms = await currentTerms(db);
  if (!terms) throw new Refusal('terms_unpublished');
  return terms;
}

export async function acceptTerms({ db, clock }, { termsVersion }, caller) {
  const user = await saveTermsAcceptance(db, caller.id, termsVersion, clock.now());
  if (!user) throw new Refusal('terms_outdated');
  return user;
}

export async function publishTerms({ db, clock }, terms) {
  const isNew = await insertTerms(db, { ...terms, now: clock.now() });
  if (!isNew) throw new Refusal('terms_version_used');
}
