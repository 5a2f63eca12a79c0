import { freshWorld, goOut, signInAs } from '@paddlehatch/dev';
import { DAY, MINUTE } from '@paddlehatch/rules';

const world = freshWorld();

let booking;
beforeEach(async () => {
  booking = await goOut(world, { hours: 2 });
  await booking.paddleTo(0, 100, 200, 300, 150, 0);
});

test('a trip has its time, distance, farthest point and track', async () => {
  await booking.bringBack();
  const { track, ...figures } = await booking.trip();

  expect(figures).toEqual({ minutesOut: 3, travelledM: 600, farthestM: 300 });
  expect(track).toHaveLength(6);
});

test('a poor fix adds nothing', async () => {
  world.clock.advance(MINUTE);
  await booking.upload({ ...world.locker.positionAt(450), accuracyM: 200 });
  expect(await booking.trip()).toMatchObject({ travelledM: 600, farthestM: 300 });
});

test('a break is not time out', async () => {
  await booking.takeBreak();
  world.clock.advance(40 * MINUTE);
  await booking.post('finish');
  expect(await booking.trip()).toMatchObject({ minutesOut: 3 });
});

test('after 30 days there is no track', async () => {
  await booking.bringBack();
  world.clock.advance(30 * DAY);
  const renter = await signInAs(world, world.renter.email);
  expect(await renter.get(`/bookings/${booking.id}/trip`)).toMatchObject({
    minutesOut: 3,
    track: [],
  });
});
