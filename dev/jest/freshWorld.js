import { randomBytes } from 'node:crypto';

import { SECOND } from '@paddlehatch/rules';

import { createDatabase, dropDatabase } from '../harness/databases.js';
import { addBeach, addLocker } from '../harness/fleet.js';
import { addOperator, addRenter, addTerms } from '../harness/people.js';
import { World } from '../harness/World.js';
import { createStillClock } from '../standIns/clocks.js';

/** 10:00 in Madrid. */
const SUMMER_MORNING = '2027-07-10T08:00:00Z';

export const TEST_TIMEOUTS = {
  doorOpensMs: 50,
  doorSettlesMs: 5,
  gatherChangesMs: 10,
  gatherMovementsMs: 10,
  listenAgainMs: 20,
};

/** The teardown drops every database whose name starts like this one. */
export function testDatabaseName() {
  return process.env.TEMPLATE_DATABASE + randomBytes(6).toString('hex');
}

/**
 * Before each test of the file, starts a server on an empty database, with Terms, an operator,
 * a green beach, a locker and a renter.
 */
export function freshWorld({ startAt = SUMMER_MORNING } = {}) {
  const world = new World();
  const name = testDatabaseName();
  let databaseUrl;

  beforeAll(async () => {
    databaseUrl = await createDatabase(name, process.env.TEMPLATE_DATABASE);
  });
  afterAll(() => dropDatabase(name));

  beforeEach(async () => {
    // The world is set up a second early, so that whatever a test does comes after it.
    const clock = createStillClock(Date.parse(startAt) - SECOND);
    await world.start({ databaseUrl, clock, timeouts: TEST_TIMEOUTS });
    await emptyTables(world.db);
    await addTerms(world, { version: '1' });
    world.operator = await addOperator(world, 'operator@example.com');
    world.renter = await addRenter(world, { email: 'renter@example.com', phone: '+34612345678' });
    world.beach = await addBeach(world);
    world.locker = await addLocker(world);
    clock.advance(SECOND);
  });
  afterEach(() => world.close());

  return world;
}

// One statement, because foreign keys are checked at its end. It is far quicker than TRUNCATE.
async function emptyTables(db) {
  const tables = await db.rows(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const deletes = tables.map(({ tablename }) => `from_${tablename} AS (DELETE FROM ${tablename})`);
  await db.rows(`WITH ${deletes.join(', ')} SELECT`);
}
