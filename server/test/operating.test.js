import { randomUUID } from 'node:crypto';

import {
  addLocker,
  addOperator,
  addRenter,
  atOnce,
  book,
  freshWorld,
  goOut,
  race,
  refusalOf,
} from '@paddlehatch/dev';
import { HOUR } from '@paddlehatch/rules';

const world = freshWorld();
const read = (path) => world.operator.get(path);
const totalRefunded = () => world.gateway.refunded.reduce((sum, each) => sum + each.amountCents, 0);

function refund(booking, amountCents, { by = world.operator, requestId = randomUUID() } = {}) {
  return by.post(`/rentals/${booking.id}/refunds`, { requestId, amountCents });
}

test('Today counts who is out, the free lockers and the takings less refunds', async () => {
  await addLocker(world);
  await refund(await goOut(world, { hours: 2 }), 400);

  expect(await read('/today')).toMatchObject({
    afloat: 1,
    lockers: { free: 1, total: 2 },
    takings: [{ currency: 'EUR', amountCents: 2000 }],
  });
});

test('Today counts no locker as free under a red flag, since none can be rented', async () => {
  await world.beach.setFlag('red');
  expect((await read('/today')).lockers).toEqual({ free: 0, total: 1 });
});

test('takings start again at the beach’s midnight', async () => {
  await book(world);
  world.clock.advance(13.9 * HOUR);
  expect((await read('/today')).takings).toHaveLength(1);
  world.clock.advance(0.2 * HOUR);
  expect((await read('/today')).takings).toEqual([]);
});

test('those on the water are listed with how far out they are', async () => {
  await (await goOut(world)).upload(world.locker.positionAt(310));
  expect((await read('/rentals')).rentals).toMatchObject([
    { renter: { phone: '+34612345678' }, lastPosition: { distanceM: 310 } },
  ]);
});

test.each([' RENTER@example.com ', '612 34 56 78', '0034 612-345-678'])(
  'a search for “%s” finds the rental',
  async (search) => {
    const { id } = await book(world);
    await book(world, { renter: await addRenter(world), locker: await addLocker(world) });
    const { rentals } = await read(`/rentals?search=${encodeURIComponent(search)}`);
    expect(rentals).toMatchObject([{ id }]);
  },
);

test('two operators refunding at once never return more than was paid', async () => {
  const booking = await goOut(world);
  const operators = [world.operator, await addOperator(world, 'second@example.com')];

  await race(
    Array.from({ length: 10 }, (_, index) => refund(booking, 500, { by: operators[index % 2] })),
  );
  await world.runJobs();

  expect(totalRefunded()).toBe(1000);
});

test('a refund that is sent twice is paid once', async () => {
  const booking = await goOut(world);
  const requestId = randomUUID();
  await atOnce(2, () => refund(booking, 300, { requestId }));
  await world.runJobs();
  expect(totalRefunded()).toBe(300);
});

test('cancelling after a part was refunded returns only the rest', async () => {
  const booking = await book(world, { startAt: '2027-07-12T10:00:00+02:00' });
  await refund(booking, 500);
  await booking.cancel();
  await world.runJobs();
  expect(world.gateway.refunded.map((paid) => paid.amountCents).sort()).toEqual([500, 700]);
});

describe('a refund that awaits approval', () => {
  let decide;
  beforeEach(async () => {
    const booking = await goOut(world);
    await booking.report({ category: 'damage', items: ['board'] });
    const { refundId } = await booking.cancel();
    decide = (approved) => world.operator.post(`/refunds/${refundId}/decision`, { approved });
  });

  test('is paid only once it is approved', async () => {
    await world.runJobs();
    expect(totalRefunded()).toBe(0);
    await decide(true);
    await world.runJobs();
    expect(totalRefunded()).toBe(1200);
  });

  test('cannot be approved after it was turned down', async () => {
    await decide(false);
    expect(await refusalOf(decide(true))).toBe('refund_decided');
  });
});

test('opening a locker remotely is logged with who did it', async () => {
  await world.operator.post(`/lockers/${world.locker.id}/open`);

  const { events } = await world.locker.waitFor({ doorClosed: false });
  expect(events.find(({ kind }) => kind === 'opened_remotely').actorName).toBe('Olga Marín');
});

test('a long list comes in pages that neither skip nor repeat', async () => {
  const { id: beachId, lat, lon } = world.beach;
  await atOnce(34, (index) =>
    world.operator.post('/lockers', { beachId, lat, lon, name: `Spare ${index}` }),
  );

  const pages = [await read('/fleet'), await read('/fleet?page=2')];

  expect(pages.map((page) => page.nextPage)).toEqual([2, null]);
  expect(new Set(pages.flatMap((page) => page.lockers.map(({ id }) => id))).size).toBe(35);
});
