import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { DAY, MINUTE, pointFrom } from '@paddlehatch/rules';

import { goOut } from '../harness/bookings.js';
import { addBeach, addLocker } from '../harness/fleet.js';
import { addOperator, addRenter, addTerms } from '../harness/people.js';
import { loopFrom } from '../standIns/loopFrom.js';

export const LOGINS = {
  'ana@example.com': 'holds a booking that can be opened now',
  'olga@example.com': 'is the operator',
  'new@example.com': 'has not registered yet',
};

export const HISTORY_DAYS = 28;

const REGULARS = ['Noor Haddad', 'Jonas Weber', 'Carla Vidal'];
const RENTALS_BY_WEEKDAY = [3, 1, 1, 0, 1, 2, 3];

/** Fills a world whose clock is HISTORY_DAYS behind, through the server's routes, up to the present. */
export async function addSampleData(world) {
  const termsFile = path.join(fileURLToPath(import.meta.url), '../terms.txt');
  await addTerms(world, { version: '1', text: await readFile(termsFile, 'utf8') });
  world.operator = await addOperator(world, 'olga@example.com');
  world.renter = await addRenter(world, { email: 'ana@example.com', phone: '+34612345678' });
  await addFleet(world);
  await addHistory(world);

  // Nobody wants a month of receipts in the panel.
  await world.db.rows('DELETE FROM mails');
}

async function addFleet(world) {
  // Both are open day and night, so that the samples work at any hour.
  world.beach = await addBeach(world, {
    notes: 'Rocks at the north end. Keep out of the boat channel, between the yellow buoys.',
  });
  const lighthouse = await addBeach(world, { name: 'Playa del Faro', lat: 39.509, lon: 2.7515 });

  const along = (metres, spot) => ({ ...pointFrom(world.beach, metres, 10), spot });
  const sites = [
    along(4, 'By the second lifeguard tower'),
    along(0, 'By the second lifeguard tower'),
    along(250, 'At the foot of the steps'),
    along(-230, 'Behind the beach bar'),
    { beach: lighthouse },
  ];
  world.lockers = [];
  for (const site of sites) world.lockers.push(await addLocker(world, site));
}

async function addHistory(world) {
  const { clock, lockers } = world;
  const regulars = [];
  for (const name of REGULARS) regulars.push(await addRenter(world, { name }));

  for (let day = 1; day <= HISTORY_DAYS; day += 1) {
    const isLastDay = day === HISTORY_DAYS;
    const renters = isLastDay
      ? [world.renter]
      : regulars.slice(0, RENTALS_BY_WEEKDAY[clock.now().getUTCDay()]);
    const rentals = await Promise.all(
      renters.map((renter, index) =>
        goOut(world, {
          renter,
          locker: lockers[(day + index) % lockers.length],
          hours: 1 + ((day + index) % 2),
        }),
      ),
    );

    clock.advance(52 * MINUTE);
    await Promise.all(
      rentals.map(async (rental) => {
        await rental.upload(...loopFrom(rental.locker, { endAt: clock.now() }));
        await rental.bringBack();
      }),
    );
    clock.advance(DAY - 52 * MINUTE);
  }

  const rough = { flag: 'red', windKn: 18, gustsKn: 26, offshore: true };
  await world.operator.put(`/beaches/${lockers.at(-1).beachId}/flag`, rough);
}
