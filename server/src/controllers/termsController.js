import { findCurrentTerms } from '../models/termsVersions.js';
import { Refusal } from '../utils/Refusal.js';

export async function showTerms(req, res) {
  const terms = await findCurrentTerms(req.context.db);
  if (!terms) throw new Refusal('terms_unpublished');
  res.json(terms);
}
