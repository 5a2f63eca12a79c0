import {
  createCaller,
  readReleasedReplies,
  releasedWorld,
  resumeRental,
  signInAs,
} from '@paddlehatch/dev';
import sharp from 'sharp';

const world = releasedWorld({
  moreSql: `INSERT INTO users (email, language, role) VALUES ('lena@xn--caada-pta.example', 'es', 'operator')`,
});
const RELEASED = readReleasedReplies();
const savedRenters = Object.values(RELEASED.renters);
const withBookings = savedRenters.filter((saved) => saved.booking);
const read = (saved, path) => createCaller(world.server.url, saved.token).get(path);

describe('a database of version 1', () => {
  test('shows every booking as it did', async () => {
    for (const saved of withBookings) {
      expect(await read(saved, `/bookings/${saved.booking.id}`)).toMatchObject(saved.booking);
    }
  });

  test('shows every account and its payments as it did', async () => {
    for (const saved of savedRenters) {
      expect(await read(saved, '/me')).toMatchObject(saved.profile);
      expect(await read(saved, '/me/payments')).toMatchObject({ payments: saved.payments });
    }
  });

  test('keeps each rental’s last position and history', async () => {
    for (const saved of withBookings) {
      const rental = await world.operator.get(`/rentals/${saved.booking.id}`);
      expect(rental).toMatchObject({ lastPosition: saved.lastPosition });
      expect(rental.events.map((event) => event.kind)).toEqual(saved.eventKinds);
    }
  });

  test('finds an account whose domain was spelled in ASCII', async () => {
    const lena = await signInAs(world, 'lena@cañada.example');
    expect(await lena.get('/me')).toMatchObject({ role: 'operator' });
  });

  test('keeps the open alerts', async () => {
    expect(await world.operator.openAlerts()).toMatchObject(RELEASED.alerts);
  });

  test('keeps the open reports and their photos', async () => {
    expect(await world.operator.openReports()).toMatchObject(RELEASED.reports);
    const { id } = RELEASED.reports.find((report) => report.photoUrl);
    const photo = await world.operator.get(`/reports/${id}/photo`);
    expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', width: 8 });
  });

  test('does not raise an alert again that was dismissed', async () => {
    await world.runJobs();
    expect(await world.operator.openAlerts('locker_offline')).toEqual([]);
  });

  test('sends the mail that was waiting', async () => {
    await world.runJobs();
    expect(world.inbox.mailsTo('reserved@example.com')).toMatchObject([
      { subject: 'Your board is booked' },
    ]);
  });

  test('pays the refund that was waiting, once it is approved', async () => {
    const { refundId, paymentId } = RELEASED.renters.refundToApprove.booking;
    world.gateway.payments.set(paymentId, { status: 'paid', amountCents: 1200 });
    await world.operator.post(`/refunds/${refundId}/decision`, { approved: true });
    await world.runJobs();
    expect(world.gateway.refunded).toMatchObject([{ paymentId, amountCents: 1200 }]);
  });

  test('books the slot that was held during a bank check', async () => {
    const { held } = RELEASED.renters;
    world.gateway.payments.set(held.paymentId, { status: 'paid', amountCents: 1200 });
    expect(await read(held, `/payments/${held.paymentId}`)).toMatchObject({ state: 'reserved' });
  });

  test.each(['reserved', 'unanswered'])(
    'lets the %s booking be opened and returned',
    async (name) => {
      const { booking } = await resumeRental(world, name);
      await booking.checkIn();
      await booking.bringBack();
      expect(await booking.reload()).toMatchObject({ state: 'returned' });
    },
  );

  test.each(['doorStillShut', 'doorOpen', 'afloat'])(
    'lets the %s rental be returned',
    async (name) => {
      const { booking } = await resumeRental(world, name);
      await booking.bringBack();
      expect(await booking.reload()).toMatchObject({ state: 'returned' });
    },
  );

  test('lets the door end the return that had begun', async () => {
    const { booking, locker } = await resumeRental(world, 'returning');
    await locker.shutDoor();
    expect(await booking.reload()).toMatchObject({ state: 'returned', endReason: 'returned' });
  });
});
