import { refusalText } from '@paddlehatch/rules';

import { systemClock } from '../src/services/clock.js';
import { openDatabase } from '../src/services/database.js';
import { createLogger } from '../src/services/logger.js';
import { DEFAULT_TIMEOUTS } from '../src/timeouts.js';
import { Refusal } from '../src/utils/Refusal.js';
import { translatorFor } from '../src/views/translate.js';

function fail(message) {
  console.error(message);
  process.exit(1);
}

/** Runs `command(context, ...args)` on the database, and prints what it returns or what failed. */
export async function runCommand({ usage, argumentCount }, command) {
  const args = process.argv.slice(2);
  if (args.length < argumentCount) fail(`Usage: npm run ${usage}`);
  if (!process.env.DATABASE_URL) fail('DATABASE_URL is missing');

  // A migration may take as long as it needs.
  const timeouts = { ...DEFAULT_TIMEOUTS, statementMs: 0, idleTransactionMs: 0 };
  const db = openDatabase({
    databaseUrl: process.env.DATABASE_URL,
    logger: createLogger(),
    timeouts,
  });
  try {
    console.log(await command({ db, clock: systemClock }, ...args));
  } catch (error) {
    if (error instanceof Refusal) fail(refusalText(translatorFor('en'), error));
    fail(error.message || error.code);
  }
  await db.close();
}
