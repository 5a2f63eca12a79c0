import { readFile } from 'node:fs/promises';

import { DAY, HOUR, pointFrom } from '@paddlehatch/rules';

import { book, goOut } from './harness/bookings.js';
import { addBeach, addLocker } from './harness/fleet.js';
import { addOperator, addRenter, addTerms } from './harness/people.js';

export const LOGINS = {
  'ana@example.com': 'holds a booking that can be opened now',
  'olga@example.com': 'is the operator',
  'new@example.com': 'has not registered yet',
};

/** Fills the world through the server's own routes. `world.renter` is Ana, at `world.locker`. */
export async function addSampleData(world) {
  await addTerms(world, {
    version: '1',
    text: await readFile(new URL('sampleTerms.txt', import.meta.url), 'utf8'),
  });
  world.operator = await addOperator(world, 'olga@example.com');
  world.renter = await addRenter(world, { email: 'ana@example.com', phone: '+34612345678' });

  // Open day and night, so that the sample booking works at any hour.
  world.beach = await addBeach(
    world,
    { notes: 'Rocks at the north end. Keep out of the boat channel, between the yellow buoys.' },
    { flag: 'green', windKn: 6, gustsKn: 9 },
  );
  const lighthouse = await addBeach(
    world,
    { name: 'Playa del Faro', lat: 39.509, lon: 2.7515, opensAt: '09:00', closesAt: '20:00' },
    { flag: 'red', windKn: 18, gustsKn: 26, offshore: true },
  );

  const along = (metres, spot) => ({ ...pointFrom(world.beach, metres, 10), spot });
  const sites = [
    along(4, 'By the second lifeguard tower'),
    along(0, 'By the second lifeguard tower'),
    along(250, 'At the foot of the steps'),
    along(-230, 'Behind the beach bar'),
    { beach: lighthouse },
  ];
  world.lockers = [];
  for (const site of sites) {
    world.lockers.push(await addLocker(world, site));
  }
  world.locker = world.lockers[1];

  await addSampleBooking(world);
  const inDays = (days) => new Date(Math.ceil(world.clock.now() / HOUR) * HOUR + days * DAY);
  await book(world, {
    locker: world.lockers[2],
    startAt: inDays(1).toISOString(),
    rememberCard: true,
  });

  const locker = world.lockers[3];
  const ben = await addRenter(world, { email: 'ben@example.com', name: 'Ben Okafor' });
  const trip = await goOut(world, { renter: ben, locker, hours: 3 });
  await trip.upload(locker.positionAt(310));
  await trip.report({ category: 'damage', text: 'The deck pad is peeling at the tail.' });
  world.otherRental = { booking: trip, locker };
}

export function addSampleBooking(world) {
  return book(world, { hours: 2 });
}
