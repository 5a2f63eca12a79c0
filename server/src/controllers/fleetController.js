import { findLockers, searchLockerIds } from '../models/lockers.js';
import { pageBounds, paged } from '../utils/paging.js';
import { operatorLockerView } from '../views/locker.js';

export async function listFleet(req, res) {
  const { db } = req.context;
  const { search, beachId, page } = req.input;
  const ids = await searchLockerIds(db, { search, beachId, ...pageBounds(page) });
  const rows = await findLockers(db, ids);
  res.json(paged('lockers', rows.map(operatorLockerView), page));
}
