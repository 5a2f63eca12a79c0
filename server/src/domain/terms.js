import { findCurrentTerms, insertTerms } from '../models/termsVersions.js';
import { markTermsAccepted } from '../models/users.js';
import { Refusal } from '../utils/Refusal.js';

export async function publishTerms(db, { version, text, url, now }) {
  const isNew = await insertTerms(db, { version, text, url, now });
  if (!isNew) throw new Refusal('terms_version_used');
}

export async function recordTermsAcceptance(db, { userId, termsVersion, now }) {
  const current = await findCurrentTerms(db);
  if (current?.version !== termsVersion) throw new Refusal('terms_outdated');
  await markTermsAccepted(db, { userId, termsVersion, now });
}
