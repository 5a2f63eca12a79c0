import { loadToday } from '../domain/today.js';

export async function showToday(req, res) {
  const { db, cache } = req.context;
  res.json(await cache.remember('today', (now) => loadToday(db, now)));
}
