import { pingDatabase } from '../models/health.js';

export async function checkHealth({ db }) {
  await pingDatabase(db);
}
