import { randomUUID } from 'node:crypto';

import { addLocker, addRenter, freshWorld, goOut } from '@paddlehatch/dev';
import { MINUTE } from '@paddlehatch/rules';
import { addMinutes } from 'date-fns/addMinutes';

const world = freshWorld();
let booking;
beforeEach(async () => {
  booking = await goOut(world, { hours: 3 });
});

const rental = () => world.operator.get(`/rentals/${booking.id}`);

async function alertsAfter(milliseconds, kind) {
  await world.advanceTimeAndRunJobs(milliseconds);
  return world.operator.openAlerts(kind);
}

describe('a renter who drifts', () => {
  test('is shown on the alert where they are now', async () => {
    await booking.paddleTo(540, 1400, 2200);
    expect(await world.operator.openAlerts()).toMatchObject([
      { kind: 'out_of_range', urgent: true, position: { distanceM: 2200 } },
    ]);
  });

  test.each([
    [[200, 208, 216], 'moving_away'],
    [[300, 260], 'coming_back'],
    [[300, 303, 299, 301, 300, 302, 298, 300], 'steady'],
  ])('through %j m is %s', async (distances, trend) => {
    await booking.paddleTo(...distances);
    expect(await rental()).toMatchObject({ watch: { trend } });
  });

  test('has a track without its wild fixes', async () => {
    await booking.paddleTo(120, 9000, 200);
    expect((await rental()).track.map((position) => position.distanceM)).toEqual([120, 200]);
  });

  test('is listed before those who are safe', async () => {
    const drifter = await goOut(world, {
      renter: await addRenter(world),
      locker: await addLocker(world),
    });
    await booking.paddleTo(300);
    await drifter.paddleTo(600);
    expect((await world.operator.get('/rentals')).rentals).toMatchObject([
      { id: drifter.id },
      { id: booking.id },
    ]);
  });

  test('brings a dismissed alert back when the distance has grown by half', async () => {
    await booking.paddleTo(540, 600);
    const [{ id }] = await world.operator.openAlerts();
    await world.operator.post(`/alerts/${id}/dismiss`);

    await booking.paddleTo(890);
    expect(await world.operator.openAlerts()).toEqual([]);
    await booking.paddleTo(900);
    expect(await world.operator.openAlerts()).toMatchObject([{ kind: 'out_of_range' }]);
  });

  test('is held to the limit that the rental started with', async () => {
    await world.beach.edit({ maxDistanceM: 2000 });
    await booking.paddleTo(540);
    expect(await booking.upload()).toMatchObject({ maxDistanceM: 500 });
    expect(await world.operator.openAlerts()).toMatchObject([{ kind: 'out_of_range' }]);
  });

  test('is not hidden by one fix that is dated ahead', async () => {
    await booking.upload({
      ...world.locker.positionAt(100),
      at: addMinutes(world.clock.now(), 10),
    });
    await booking.paddleTo(700);
    expect(await world.operator.openAlerts()).toMatchObject([{ position: { distanceM: 700 } }]);
  });
});

test('the operator sees the battery, and that distance control is off', async () => {
  await booking.post('positions', { positions: [], battery: 0.34, distanceControl: false });
  expect(await rental()).toMatchObject({ watch: { battery: 0.34, distanceControl: false } });
});

test('Today counts people as well as boards', async () => {
  expect(await world.operator.get('/today')).toMatchObject({ afloat: 1, people: 2 });
});

describe('a silent phone', () => {
  test.each([
    [480, 5],
    [90, 20],
  ])('last heard at %i m alerts after %i minutes', async (metres, minutes) => {
    await booking.paddleTo(metres);
    expect(await alertsAfter((minutes - 1) * MINUTE)).toEqual([]);
    expect(await alertsAfter(MINUTE)).toMatchObject([
      { kind: 'phone_silent', urgent: true, position: { distanceM: metres } },
    ]);
  });

  test('alerts nobody if its distance control is off', async () => {
    await booking.post('positions', {
      positions: [world.locker.positionAt(300)],
      distanceControl: false,
    });
    expect(await alertsAfter(30 * MINUTE)).toEqual([]);
  });

  test('is counted from when the server came back', async () => {
    await booking.paddleTo(480);
    await world.runJobs();
    await world.restartServer(() => world.clock.advance(6 * MINUTE));

    expect(await alertsAfter(4 * MINUTE, 'phone_silent')).toEqual([]);
    expect(await alertsAfter(MINUTE, 'phone_silent')).toHaveLength(1);
  });
});

describe('a call for help', () => {
  let request;
  beforeEach(async () => {
    request = { requestId: randomUUID(), position: world.locker.positionAt(350) };
    await booking.post('help', request);
  });

  test('is an urgent alert with the position', async () => {
    expect(await world.operator.openAlerts()).toMatchObject([
      { kind: 'help_asked', urgent: true, bookingId: booking.id, position: { distanceM: 350 } },
    ]);
  });

  test('is one alert, however often it is sent', async () => {
    await booking.post('help', request);
    await booking.post('help', { requestId: randomUUID() });
    expect(await world.operator.openAlerts()).toHaveLength(1);
  });

  test('is shown as seen only once an operator is on it', async () => {
    const [{ id }] = await world.operator.openAlerts();
    expect(await booking.reload()).toMatchObject({ help: { seenAt: null } });
    await world.operator.post(`/alerts/${id}/acknowledge`);
    expect(await booking.reload()).toMatchObject({ help: { seenAt: expect.any(String) } });
  });

  test('is not raised again by a late repeat after “I’m safe now”', async () => {
    await world.renter.delete(`/bookings/${booking.id}/help`);
    expect(await booking.post('help', request)).toMatchObject({ help: null });
    expect(await alertsAfter(0)).toEqual([]);
  });

  test('stays when an operator closes the rental', async () => {
    world.clock.advance(MINUTE);
    await world.operator.post(`/rentals/${booking.id}/close`);
    expect(await alertsAfter(MINUTE)).toMatchObject([{ kind: 'help_asked' }]);
  });
});
