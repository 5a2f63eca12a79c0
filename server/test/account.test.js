import {
  addRenter,
  addTerms,
  book,
  cameraPhoto,
  freshWorld,
  goOut,
  orderFor,
  refusalOf,
  signInAs,
} from '@paddlehatch/dev';
import { DAY, HOUR, MINUTE } from '@paddlehatch/rules';

import { everythingStored } from './support/everythingStored.js';

const world = freshWorld();
const DETAILS = { name: 'Noor Haddad', phone: '+44 7911 123456', adults: 1, children: 0 };

describe('registration', () => {
  let newcomer;
  beforeEach(async () => {
    newcomer = await signInAs(world, 'noor@example.com');
  });
  const register = (changes) =>
    newcomer.put('/me/registration', { ...DETAILS, termsVersion: '1', ...changes });

  test('reads a national number in the caller’s region', async () => {
    newcomer = newcomer.withHeaders({ 'Accept-Language': 'en-GB' });
    const request = register({ phone: '07911 123456' });
    expect(await request).toMatchObject({ phone: '+447911123456', registered: true });
  });

  test.each([
    [{ termsVersion: undefined }, 'terms_not_accepted'],
    [{ termsVersion: '0' }, 'terms_outdated'],
    [{ children: 1 }, 'child_needs_two_adults'],
    [{ name: '   ' }, 'name_missing'],
    [{ phone: '12' }, 'phone_invalid'],
    [{ phone: '612 34 56 78' }, 'phone_invalid'],
  ])('refuses %j as %s, and saves nothing', async (changes, code) => {
    expect(await refusalOf(register(changes))).toBe(code);
    expect(await newcomer.get('/me')).toMatchObject({ registered: false });
  });

  test('cannot grant a role', async () => {
    expect(await register({ role: 'operator' })).toMatchObject({ role: 'renter' });
  });

  test('comes before booking', async () => {
    expect(await refusalOf(newcomer.post('/bookings', orderFor(world.locker)))).toBe(
      'not_registered',
    );
  });
});

test('new Terms do not block a rental that is paid for', async () => {
  const booking = await book(world);
  await addTerms(world, { version: '2' });
  expect(await booking.checkIn()).toMatchObject({ state: 'active' });
});

test('the payment history shows each payment with its refunds', async () => {
  await (await book(world, { startAt: '2027-07-12T10:00:00+02:00' })).cancel();
  expect((await world.renter.get('/me/payments')).payments).toMatchObject([
    { amountCents: 1200, card: { last4: '4242' }, refunds: [{ amountCents: 1200 }] },
  ]);
});

test('data cannot be deleted while a board is out', async () => {
  await goOut(world);
  expect(await refusalOf(world.renter.delete('/me'))).toBe('board_out');
});

describe('deletion with positions, a photo report and a booking in an hour', () => {
  let renter;
  beforeEach(async () => {
    renter = await addRenter(world, { email: 'noor@example.com', ...DETAILS });
    const trip = await goOut(world, { renter });
    await trip.upload({ ...world.locker.positionAt(0), lat: 39.5071234 });
    await trip.report({ category: 'safety', text: 'Noor here', photo: await cameraPhoto() });
    await world.advanceTimeAndRunJobs(HOUR + 30 * MINUTE);
    await trip.bringBack();
    await book(world, { renter, startAt: '2027-07-10T12:30:00+02:00' });
  });

  test('refunds the booking', async () => {
    await renter.delete('/me');
    await world.runJobs();
    expect(world.gateway.refunded).toMatchObject([{ amountCents: 1200 }]);
  });

  test('signs out everywhere', async () => {
    const otherPhone = await signInAs(world, renter.email);
    await renter.delete('/me');
    expect(await refusalOf(otherPhone.get('/me'))).toBe('signed_out');
  });

  test('leaves nothing personal in any table after 14 days', async () => {
    const personal = /noor|haddad|7911123456|39\.5071234|jpeg/i;
    await renter.delete('/me');
    await world.advanceTimeAndRunJobs(13 * DAY);
    expect(await everythingStored(world.db)).toMatch(personal);

    await world.advanceTimeAndRunJobs(DAY);

    expect(await everythingStored(world.db)).not.toMatch(personal);
  });

  test('keeps the payments', async () => {
    await renter.delete('/me');
    await world.advanceTimeAndRunJobs(14 * DAY);
    expect(await world.db.rows('SELECT id FROM payments')).toHaveLength(2);
  });

  test('lets the same address start a new, empty account', async () => {
    await renter.delete('/me');
    const again = await signInAs(world, renter.email);
    expect(await again.get('/me')).toMatchObject({ registered: false });
    expect(await again.get('/bookings')).toMatchObject({ bookings: [] });
  });
});
