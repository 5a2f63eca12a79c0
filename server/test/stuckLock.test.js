import {
  addLocker,
  addRenter,
  book,
  createGate,
  eventually,
  freshWorld,
  goOut,
  race,
} from '@paddlehatch/dev';
import { MINUTE } from '@paddlehatch/rules';
import pg from 'pg';

import { lockLocker } from '../src/models/lockerLocks.js';

const world = freshWorld();

describe('while a dead process holds a locker’s lock', () => {
  let stuck;
  let deadProcess;
  let elsewhere;

  beforeEach(async () => {
    stuck = await book(world);
    elsewhere = { renter: await addRenter(world), locker: await addLocker(world) };
    deadProcess = new pg.Client(world.settings.databaseUrl);
    await deadProcess.connect();
    await deadProcess.query('BEGIN');
    await deadProcess.query('SELECT FROM lockers WHERE id = $1 FOR NO KEY UPDATE', [
      world.locker.id,
    ]);
  });
  afterEach(() => deadProcess.end());

  test('flags, uploads and the health check are answered while its renter waits', async () => {
    const afloat = await goOut(world, elsewhere);
    const tries = Array.from({ length: 12 }, () => stuck.checkIn());
    const renterAnswered = Promise.race(tries).then(
      () => 'the renter',
      () => 'the renter',
    );
    await eventually(
      async () =>
        (
          await deadProcess.query(
            'SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))',
          )
        ).rowCount,
    );

    const others = Promise.all([
      world.beach.setFlag('red'),
      afloat.upload(),
      world.renter.get('/health'),
    ]);

    expect(await Promise.race([renterAnswered, others.then(() => 'the others')])).toBe(
      'the others',
    );
  }, 20_000);

  test('its renter is told to try again', async () => {
    world.timeouts.lockWaitMs = 10;
    await expect(stuck.checkIn()).rejects.toMatchObject({ status: 503, code: 'busy' });
  }, 20_000);

  test('the jobs pass it by', async () => {
    const other = await book(world, elsewhere);
    await world.advanceTimeAndRunJobs(31 * MINUTE);
    expect([await stuck.reload(), await other.reload()]).toMatchObject([
      { state: 'reserved' },
      { state: 'no_show' },
    ]);
  }, 20_000);
});

test('a transaction whose process has gone silent is ended', async () => {
  world.timeouts.idleTransactionMs = 100;
  const { db } = (await world.addServer()).context;
  const gate = createGate();
  const silent = db.transaction((tx) => lockLocker(tx, world.locker.id).then(gate.pass));
  await eventually(() => gate.waiting);

  const { accepted } = await race([book(world)]);
  gate.open();

  expect(accepted).toMatchObject([{ state: 'reserved' }]);
  await expect(silent).rejects.toThrow();
}, 20_000);

test('a statement that runs too long is ended', async () => {
  world.timeouts.statementMs = 1000;
  const { db } = (await world.addServer()).context;
  await expect(db.rows('SELECT pg_sleep(5)')).rejects.toThrow('statement timeout');
});
