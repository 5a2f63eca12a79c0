import { pingDatabase } from '../models/health.js';

export async function checkHealth(req, res) {
  await pingDatabase(req.context.db);
  res.status(204).end();
}
