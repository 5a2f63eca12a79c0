import { freshWorld, goOut, refusalOf } from '@paddlehatch/dev';
import { DAY, MINUTE, SECOND } from '@paddlehatch/rules';

const world = freshWorld();
let booking;
beforeEach(async () => {
  booking = await goOut(world);
});

const held = () => world.db.rows('SELECT distance_m FROM position_samples ORDER BY at');

function nextPosition(metres) {
  world.clock.advance(30 * SECOND);
  return world.locker.positionAt(metres);
}

test('the reply carries what a locked phone needs to know', async () => {
  await world.beach.setFlag('red');
  expect(await booking.upload(world.locker.positionAt(240))).toMatchObject({
    state: 'active',
    flag: 'red',
    endAt: booking.endAt,
    maxDistanceM: 500,
    distanceM: 240,
  });
});

test('a batch that is sent twice is held once', async () => {
  const batch = [100, 150].map(nextPosition);
  await booking.upload(...batch);
  await booking.upload(...batch);
  expect(await held()).toEqual([{ distanceM: 100 }, { distanceM: 150 }]);
});

test('an older fix never overrides a newer one', async () => {
  const [older, newer] = [100, 300].map(nextPosition);
  await booking.upload(newer);
  expect(await booking.upload(older)).toMatchObject({ distanceM: 300 });
});

test('after the return, only positions from before it are kept', async () => {
  const afloat = nextPosition(200);
  await booking.bringBack();
  await booking.upload(afloat, nextPosition(900));
  expect(await held()).toEqual([{ distanceM: 200 }]);
});

test('a blank fix, and one from long before or after, are not kept', async () => {
  const odd = [{ lat: 0, lon: 0 }, { at: '1900-06-01T00:00:00Z' }, { at: '2090-06-01T00:00:00Z' }];
  await booking.upload(...odd.map((changes) => ({ ...nextPosition(600), ...changes })));
  expect(await held()).toEqual([]);
});

test('a batch past the limit is refused', async () => {
  const batch = Array(501).fill(world.locker.positionAt(10));
  expect(await refusalOf(booking.upload(...batch))).toBe('too_many_positions');
});

test('positions are purged after 30 days', async () => {
  await booking.paddleTo(100);
  await world.advanceTimeAndRunJobs(29 * DAY);
  expect(await held()).toHaveLength(1);
  await world.advanceTimeAndRunJobs(DAY + MINUTE);
  expect(await held()).toEqual([]);
});

test('a wobble on the limit alerts the operator once', async () => {
  await booking.paddleTo(497, 503, 498, 504, 499);
  await world.runJobs();
  expect(await world.operator.openAlerts('out_of_range')).toHaveLength(1);
});

test('a lone wild fix alerts nobody', async () => {
  await booking.paddleTo(120, 9000, 130);
  expect(await world.operator.openAlerts()).toEqual([]);
});

describe('a recall', () => {
  beforeEach(() => world.beach.setFlag('red'));
  const recall = async () => (await booking.reload()).recall;

  test('goes from not reached to delivered to acknowledged, and never back', async () => {
    expect(await recall()).toBe('not_reached');
    await booking.post('recall', { status: 'delivered' });
    expect(await recall()).toBe('delivered');
    await booking.post('recall', { status: 'acknowledged' });
    await booking.post('recall', { status: 'delivered' });
    expect(await recall()).toBe('acknowledged');
  });

  test('starts afresh when the flag turns red a second time', async () => {
    await booking.post('recall', { status: 'acknowledged' });
    await world.beach.setFlag('green');
    world.clock.advance(MINUTE);
    await world.beach.setFlag('red');
    expect(await recall()).toBe('not_reached');
  });

  test('alerts the operator after three minutes of silence', async () => {
    await world.advanceTimeAndRunJobs(3 * MINUTE);
    expect(await world.operator.openAlerts()).toMatchObject([
      { kind: 'recall_silent', urgent: true },
    ]);
  });

  test('alerts nobody once it is acknowledged', async () => {
    await booking.post('recall', { status: 'acknowledged' });
    await world.advanceTimeAndRunJobs(3 * MINUTE);
    expect(await world.operator.openAlerts()).toEqual([]);
  });
});
