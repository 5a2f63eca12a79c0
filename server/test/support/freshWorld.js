import { randomBytes } from 'node:crypto';

import { createDatabase, dropDatabase } from './database.js';
import { World } from './World.js';

/** 10:00 in Madrid. */
const SUMMER_MORNING = '2027-07-10T08:00:00Z';

/**
 * Before each test of the file, makes a new world with Terms, an operator, a green beach,
 * a locker and a renter.
 */
export function freshWorld({ startAt = SUMMER_MORNING } = {}) {
  const world = new World();
  let database;

  beforeEach(async () => {
    const template = process.env.TEMPLATE_DATABASE;
    database = template + randomBytes(6).toString('hex');
    world.logLines = [];
    await world.start({ databaseUrl: await createDatabase(database, template), startAt });
    await world.publishTerms('1');
    world.operator = await world.addOperator('operator@example.com');
    world.renter = await world.addRenter({ email: 'renter@example.com', phone: '+34612345678' });
    world.beach = await world.addBeach();
    world.locker = await world.addLocker();
  });

  afterEach(async () => {
    await world.close();
    await dropDatabase(database);
  });

  return world;
}
