import { loadToday } from '../domain/today.js';

export async function showToday(req, res) {
  const { db, cache, mapCache } = req.context;
  res.json(
    await cache.remember('today', async (now) =>
      loadToday(db, { map: await mapCache.read(), now }),
    ),
  );
}
