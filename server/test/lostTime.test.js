import { addLocker, addRenter, book, freshWorld, goOut, withDatabaseDown } from '@paddlehatch/dev';
import { MINUTE } from '@paddlehatch/rules';
import { at } from './support/beachTime.js';

const world = freshWorld();

describe('a booking that is never opened', () => {
  let booking;
  beforeEach(async () => {
    booking = await book(world);
    await world.advanceTimeAndRunJobs(MINUTE);
  });

  async function stateAfterWindow() {
    await world.locker.waitFor({ online: true });
    await world.runJobs();
    await world.advanceTimeAndRunJobs(30 * MINUTE);
    return (await booking.reload()).state;
  }

  describe.each([
    [3, 'refunded_cancel'],
    [1, 'no_show'],
  ])('after an outage of %i min ends as %s', (minutes, state) => {
    test('if it was the server', async () => {
      await world.restartServer(() => world.clock.advance(minutes * MINUTE));
      expect(await stateAfterWindow()).toBe(state);
    });

    test('if it was the database', async () => {
      await withDatabaseDown(world.settings.databaseUrl, async () => {
        world.clock.advance(minutes * MINUTE);
        await expect(world.runJobs()).rejects.toThrow(/connection/i);
      });
      expect(await stateAfterWindow()).toBe(state);
    });

    test('if it was the locker', async () => {
      await world.locker.unplug();
      await world.advanceTimeAndRunJobs(minutes * MINUTE);
      await world.locker.plugIn();
      expect(await stateAfterWindow()).toBe(state);
    });
  });
});

test('an outage before the start excuses nobody', async () => {
  const booking = await book(world, { startAt: at('11:00') });
  await world.restartServer(() => world.clock.advance(59 * MINUTE));
  await world.locker.waitFor({ online: true });
  await world.advanceTimeAndRunJobs(32 * MINUTE);
  expect(await booking.reload()).toMatchObject({ state: 'no_show' });
});

describe('a renter who waits 25 minutes for a late board', () => {
  let late;
  let next;
  const subjects = () => world.inbox.mailsTo(world.renter.email).map((mail) => mail.subject);
  beforeEach(async () => {
    late = await goOut(world, { renter: await addRenter(world) });
    next = await book(world, { startAt: at('11:15') });
    await world.advanceTimeAndRunJobs(75 * MINUTE);
    await world.advanceTimeAndRunJobs(25 * MINUTE);
  });

  test('is told once that it is late', () => {
    expect(subjects().filter((subject) => subject === 'Your board is late')).toHaveLength(1);
  });

  test('is told when it is back', async () => {
    await late.bringBack();
    await world.runJobs();
    expect(subjects()).toContain('Your board is back');
  });

  test('is refunded for those minutes', async () => {
    await late.bringBack();
    world.clock.advance(3 * MINUTE);
    await next.checkIn();
    await world.runJobs();
    expect(world.gateway.refunded).toMatchObject([{ amountCents: 500 }]);
  });
});

describe('a switch', () => {
  let other;
  beforeEach(async () => {
    other = await addLocker(world);
  });

  test('at minute 28 moves the slot to now, at the same length and price', async () => {
    const booking = await book(world);
    world.clock.advance(28 * MINUTE);
    await world.locker.unplug();
    expect(await booking.switchTo(other)).toMatchObject({
      startAt: at('10:28'),
      endAt: at('11:28'),
      priceCents: 1200,
    });
  });

  test('moves the slot only as far as the new locker is free', async () => {
    const booking = await book(world);
    await book(world, { locker: other, renter: await addRenter(world), startAt: at('11:30') });
    world.clock.advance(28 * MINUTE);
    await world.locker.unplug();
    expect(await booking.switchTo(other)).toMatchObject({ endAt: at('11:15') });
  });

  test('moves the slot no later than closing time', async () => {
    await world.beach.edit({ opensAt: '09:00', closesAt: '11:10' });
    const booking = await book(world);
    world.clock.advance(28 * MINUTE);
    await world.locker.unplug();
    expect(await booking.switchTo(other)).toMatchObject({ endAt: at('11:10') });
  });

  test('away from an offline locker is allowed before the walk, and keeps the slot', async () => {
    const booking = await book(world, { startAt: at('11:00') });
    await world.locker.unplug();
    expect(await booking.switchTo(other)).toMatchObject({
      startAt: at('11:00'),
      lockerId: other.id,
    });
  });
});
