import { DAY, HOUR, MINUTE } from '@paddlehatch/rules';

import { bodyOf, refusalOf } from './support/callers.js';
import { everythingStored } from './support/everythingStored.js';
import { freshWorld } from './support/freshWorld.js';
import { cameraPhoto } from './support/photos.js';

const world = freshWorld();
const DETAILS = { name: 'Noor Haddad', phone: '+44 7911 123456', adults: 1, children: 0 };

describe('registration', () => {
  let newcomer;
  beforeEach(async () => {
    newcomer = await world.signIn('noor@example.com');
  });
  const register = (changes) =>
    newcomer.put('/me/registration', { ...DETAILS, termsVersion: '1', ...changes });

  test('reads a national number in the caller’s region', async () => {
    const request = register({ phone: '07911 123456' }).set('Accept-Language', 'en-GB');
    expect(await bodyOf(request)).toMatchObject({ phone: '+447911123456', registered: true });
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
    expect(await bodyOf(newcomer.get('/me'))).toMatchObject({ registered: false });
  });

  test('cannot grant a role', async () => {
    expect(await bodyOf(register({ role: 'operator' }))).toMatchObject({ role: 'renter' });
  });

  test('comes before booking', async () => {
    expect(await refusalOf(newcomer.post('/bookings', world.order()))).toBe('not_registered');
  });
});

test('new Terms do not block a rental that is paid for', async () => {
  const booking = await world.book();
  await world.publishTerms('2');
  expect(await bodyOf(booking.checkIn())).toMatchObject({ state: 'active' });
});

test('the payment history shows each payment with its refunds', async () => {
  await (await world.book({ startAt: '2027-07-12T10:00:00+02:00' })).cancel();
  expect((await bodyOf(world.renter.get('/me/payments'))).payments).toMatchObject([
    { amountCents: 1200, card: { last4: '4242' }, refunds: [{ amountCents: 1200 }] },
  ]);
});

test('data cannot be deleted while a board is out', async () => {
  await world.goOut();
  expect(await refusalOf(world.renter.delete('/me'))).toBe('board_out');
});

describe('deletion with positions, a photo report and a booking in an hour', () => {
  let renter;
  beforeEach(async () => {
    renter = await world.addRenter({ email: 'noor@example.com', ...DETAILS });
    const trip = await world.goOut({ renter });
    await trip.upload({ ...world.positionAt(0), lat: 39.5071234 });
    await trip.report({ category: 'safety', text: 'Noor here', photo: await cameraPhoto() });
    await world.skip(HOUR + 30 * MINUTE);
    await world.bringBack(trip);
    await world.book({ renter, startAt: '2027-07-10T12:30:00+02:00' });
  });

  test('refunds the booking', async () => {
    await bodyOf(renter.delete('/me'));
    await world.runJobs();
    expect(world.gateway.refunded).toMatchObject([{ amountCents: 1200 }]);
  });

  test('signs out everywhere', async () => {
    const otherPhone = await world.signIn(renter.email);
    await renter.delete('/me');
    expect(await refusalOf(otherPhone.get('/me'))).toBe('signed_out');
  });

  test('leaves nothing personal in any table after 14 days, and keeps the payments', async () => {
    const personal = /noor|haddad|7911123456|39\.5071234|jpeg/i;
    await renter.delete('/me');
    await world.skip(13 * DAY);
    expect(await everythingStored(world.db)).toMatch(personal);

    await world.skip(DAY);

    expect(await everythingStored(world.db)).not.toMatch(personal);
    expect(await world.db.rows('SELECT id FROM payments')).toHaveLength(2);
  });

  test('lets the same address start a new, empty account', async () => {
    await renter.delete('/me');
    const again = await world.signIn(renter.email);
    expect(await bodyOf(again.get('/me'))).toMatchObject({ registered: false });
    expect(await bodyOf(again.get('/bookings'))).toMatchObject({ bookings: [] });
  });
});
