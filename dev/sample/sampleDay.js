// What holds at every start: Ana can open a locker, and Ben is on the water.
import { checkInRefusal, DAY, hasEnded, HOUR, reopenRefusal } from '@paddlehatch/rules';
import { updateBlocked } from '@paddlehatch/server/src/models/users.js';

import { book, goOut } from '../harness/bookings.js';
import { addRenter, signInAs } from '../harness/people.js';

/** They register again if their account was deleted. */
async function signInRenter(world, { email, ...details }) {
  const renter = await signInAs(world, email);
  const { version } = await renter.get('/terms');
  const { registered, termsCurrent } = await renter.get('/me');
  await updateBlocked(world.db, { userId: renter.id, blocked: false });
  if (!registered) return addRenter(world, { email, termsVersion: version, ...details });
  if (!termsCurrent) await renter.put('/me/terms', { termsVersion: version });
  return renter;
}

async function openBookingsOf(renter) {
  const { bookings } = await renter.get('/bookings');
  return bookings.filter((booking) => !hasEnded(booking));
}

/** Ends whatever would keep the renter from booking this locker for the next three hours. */
async function clearTheWay(world, { renter, locker }) {
  const { operator, clock } = world;
  const { rentals } = await locker.reload();
  for (const { id, state, startAt } of [...rentals, ...(await openBookingsOf(renter))]) {
    if (state === 'active') {
      await operator.post(`/rentals/${id}/close`);
    } else if (Date.parse(startAt) - clock.now() < 4 * HOUR) {
      await operator.post(`/rentals/${id}/cancel`, { reason: 'Starting over' });
    }
  }
  await operator.delete(`/beaches/${locker.beachId}/closure`);
  await world.db.rows('UPDATE lockers SET unanswered_at = NULL WHERE id = $1', [locker.id]);
  await locker.setOutOfService(false);
}

function setGreenFlag({ operator, locker }) {
  return operator.put(`/beaches/${locker.beachId}/flag`, {
    flag: 'green',
    windKn: 6,
    gustsKn: 9,
    offshore: false,
  });
}

export async function addSampleBooking(world) {
  await setGreenFlag(world);
  await clearTheWay(world, world);
  await book(world, { hours: 2 });
}

async function sendBenOut(world, locker) {
  const renter = await signInRenter(world, { email: 'ben@example.com', name: 'Ben Okafor' });
  await clearTheWay(world, { renter, locker });
  const booking = await goOut(world, { renter, locker, hours: 3 });
  await booking.upload(locker.positionAt(310));
  return { booking, locker };
}

/** Sets `world.renter` to Ana at `world.locker`, and returns Ben's `{booking, locker}`. */
export async function startSampleDay(world) {
  const { lockers, clock } = world;
  world.renter = await signInRenter(world, { email: 'ana@example.com' });
  await world.runJobs();

  const canOpen = (booking) =>
    booking.state === 'active'
      ? !reopenRefusal(booking, clock.now())
      : !checkInRefusal(booking, clock.now());
  const current = (await openBookingsOf(world.renter)).find(canOpen);
  world.locker = lockers.find(({ id }) => id === current?.lockerId) ?? lockers[1];
  if (current) await setGreenFlag(world);
  else await addSampleBooking(world);

  const others = lockers.filter(
    (locker) => locker !== world.locker && locker.beachId === lockers[0].beachId,
  );
  return sendBenOut(world, others.at(-1));
}

/** What a first start adds to the day. */
export async function addFirstDayExtras(world) {
  const tomorrow = new Date(Math.ceil(world.clock.now() / HOUR) * HOUR + DAY);
  await book(world, {
    locker: world.lockers[2],
    startAt: tomorrow.toISOString(),
    rememberCard: true,
  });
  await world.otherRental.booking.report({
    category: 'damage',
    text: 'The deck pad is peeling at the tail.',
  });
}
