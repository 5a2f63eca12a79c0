import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { createCaller } from '../harness/apiCaller.js';
import { withBookingCalls } from '../harness/bookings.js';
import { createDatabase, dropDatabase, runScript, runSql } from '../harness/databases.js';
import { connectRelay, withLockerCalls } from '../harness/fleet.js';
import { withOperatorCalls } from '../harness/people.js';
import { World } from '../harness/World.js';
import { createStillClock } from '../standIns/clocks.js';
import { TEST_TIMEOUTS, testDatabaseName } from './freshWorld.js';

function readProjectFile(file) {
  return readFileSync(path.join(fileURLToPath(import.meta.url), '../../..', file), 'utf8');
}

export function readReleasedReplies() {
  return JSON.parse(readProjectFile('dev/released/version1/replies.json'));
}

export function readReleasedPhone() {
  return JSON.parse(readProjectFile('dev/released/version1/phone.json'));
}

async function restoreAndMigrate(name, moreSql) {
  const databaseUrl = await createDatabase(name);
  await runSql(databaseUrl, readProjectFile('server/migrations/0001_first-release.sql'));
  await runSql(
    databaseUrl,
    `CREATE TABLE migrations (id serial PRIMARY KEY, name text, run_on timestamp);
     INSERT INTO migrations (name, run_on) VALUES ('0001_first-release', '2000-01-01')`,
  );
  await runSql(databaseUrl, readProjectFile('dev/released/version1/database.sql'));
  if (moreSql) await runSql(databaseUrl, moreSql);
  await runScript('migrate', [], databaseUrl);
}

/** Before each test of the file, starts a server on a migrated copy of version 1's database. */
export function releasedWorld({ moreSql } = {}) {
  const { savedAt, tokenSecret, operatorToken } = readReleasedReplies();
  const world = new World();
  const migrated = testDatabaseName();
  const copy = testDatabaseName();

  beforeAll(() => restoreAndMigrate(migrated, moreSql));

  beforeEach(async () => {
    await world.start({
      databaseUrl: await createDatabase(copy, migrated),
      clock: createStillClock(savedAt),
      timeouts: TEST_TIMEOUTS,
      tokenSecret,
    });
    world.operator = withOperatorCalls(createCaller(world.server.url, operatorToken));
  });

  afterEach(async () => {
    await world.close();
    await dropDatabase(copy);
  });

  return world;
}

/** Returns a saved renter's booking and locker, with the locker's relay connected again. */
export async function resumeRental(world, name) {
  const saved = readReleasedReplies().renters[name];
  const relay = connectRelay(world, saved.relay.url);
  relay.doorClosed = saved.relay.doorClosed;
  const locker = withLockerCalls(world, saved.booking.locker, relay);
  await locker.waitFor({ online: true });

  const renter = createCaller(world.server.url, saved.token);
  return { locker, booking: withBookingCalls(world, saved.booking, { renter, locker }) };
}
