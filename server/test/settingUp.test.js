import { addBeach, BEACH, book, eventually, freshWorld, refusalOf } from '@paddlehatch/dev';

const world = freshWorld();
const postBeach = (changes) => world.operator.post('/beaches', { ...BEACH, ...changes });

test('a new beach starts under a red flag, with a limit of 500 m and 112 to call', async () => {
  expect(await postBeach()).toMatchObject({
    flag: 'red',
    maxDistanceM: 500,
    emergencyPhone: '112',
  });
});

test('a beach is read as people type it', async () => {
  const typed = {
    lat: ' 39,5031 ',
    timeZone: 'america/new york',
    currency: 'usd',
    opensAt: '9.30',
  };
  expect(await postBeach(typed)).toMatchObject({
    lat: 39.5031,
    timeZone: 'America/New_York',
    currency: 'USD',
    opensAt: '09:30',
  });
});

test.each([
  [{ timeZone: 'Europe/Palma' }, 'time_zone_unknown'],
  [{ currency: 'EUX' }, 'currency_unknown'],
  [{ closesAt: '08:00', opensAt: '09:00' }, 'closes_before_opening'],
  [{ lat: 95 }, 'latitude_invalid'],
  [{ hourlyRateCents: 0 }, 'amount_invalid'],
])('%j is refused as %s, with its field', async (changes, code) => {
  const [field] = Object.keys(changes);
  await expect(postBeach(changes)).rejects.toMatchObject({ code, values: { field } });
});

test('a locker with its latitude and longitude swapped is refused', async () => {
  const site = { beachId: world.beach.id, name: 'Locker 2', lat: BEACH.lon, lon: BEACH.lat };
  expect(await refusalOf(world.operator.post('/lockers', site))).toBe('locker_far_from_beach');
});

test('setting only the flag keeps the weather', async () => {
  const beach = await addBeach(world, {}, { flag: 'green', windKn: 6, gustsKn: 9, offshore: true });
  expect(await beach.setFlag('red')).toMatchObject({
    windKn: 6,
    gustsKn: 9,
    offshore: true,
  });
});

test('the map shows a change without waiting for its cache to age', async () => {
  const isBooked = async () => (await world.renter.get('/lockers')).lockers[0].booked;
  expect(await isBooked()).toBe(false);

  await book(world);

  expect(await eventually(isBooked)).toBe(true);
});
