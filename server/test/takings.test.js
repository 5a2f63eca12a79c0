import { randomUUID } from 'node:crypto';

import { addBeach, addLocker, addRenter, book, freshWorld, goOut } from '@paddlehatch/dev';
import { sumOfCents } from '@paddlehatch/rules';
import { parse } from 'csv-parse/sync';

// Madrid's clocks go back in the night after this day, and the month ends a day later.
const world = freshWorld({ startAt: '2027-10-30T21:30:00Z' });
const takingsOf = async (month) => (await world.operator.get(`/takings?month=${month}`)).currencies;
const download = async (month, operator = world.operator) =>
  (await operator.send('get', `/takings.csv?month=${month}`)).text;
const rowsOf = (csv) => parse(csv, { bom: true, columns: true });

async function sellAt(time, { refundCents, ...renterDetails } = {}) {
  world.clock.advance(Date.parse(time) - world.clock.now());
  await world.beach.setFlag('green');
  const booking = await goOut(world, { renter: await addRenter(world, renterDetails) });
  await booking.addTime(30);
  if (refundCents) {
    await world.operator.post(`/rentals/${booking.id}/refunds`, {
      requestId: randomUUID(),
      amountCents: refundCents,
    });
  }
  await booking.bringBack();
  await world.runJobs();
}

describe('across a clock change and a month’s end', () => {
  const gatewayNet = () => sumOfCents(world.gateway.charged) - sumOfCents(world.gateway.refunded);

  beforeEach(async () => {
    await sellAt('2027-10-30T23:50:00+02:00');
    await sellAt('2027-10-31T00:10:00+02:00', { refundCents: 750 });
    await sellAt('2027-10-31T23:50:00+01:00');
    await sellAt('2027-11-01T00:10:00+01:00', { refundCents: 100 });
  });

  test('each day is the beach’s own', async () => {
    const [{ days }] = await takingsOf('2027-10');
    expect(days.slice(-3).map((day) => day.amountCents)).toEqual([0, 1800, 2850]);
  });

  test('the months add up to the gateway’s total', async () => {
    expect(sumOfCents([...(await takingsOf('2027-10')), ...(await takingsOf('2027-11'))])).toBe(
      gatewayNet(),
    );
  });

  test('the spreadsheets add up to it too', async () => {
    const rows = [...rowsOf(await download('2027-10')), ...rowsOf(await download('2027-11'))];
    expect(rows.reduce((cents, row) => cents + 100 * Number(row.Amount), 0)).toBe(gatewayNet());
  });
});

test('each currency has its own total and beaches', async () => {
  const beach = await addBeach(world, {
    name: 'Brighton',
    currency: 'GBP',
    timeZone: 'Europe/London',
  });
  await book(world);
  await book(world, { renter: await addRenter(world), locker: await addLocker(world, { beach }) });

  expect(await takingsOf('2027-10')).toMatchObject([
    { currency: 'EUR', beaches: [{ name: 'Cala Serena', amountCents: 1200, rentals: 1 }] },
    { currency: 'GBP', beaches: [{ name: 'Brighton', amountCents: 1200, rentals: 1 }] },
  ]);
});

test('the spreadsheet keeps accents, and no text becomes a formula', async () => {
  await sellAt('2027-10-31T10:00:00+01:00', { name: '=Núñez()' });
  const csv = await download('2027-10');

  expect(csv[0]).toBe('\uFEFF');
  expect(rowsOf(csv)[0].Renter).toBe(`'=Núñez()`);
});

test('a Spanish spreadsheet has semicolons and decimal commas', async () => {
  await sellAt('2027-10-31T10:00:00+01:00', { refundCents: 250 });
  expect(
    await download('2027-10', world.operator.withHeaders({ 'Accept-Language': 'es-ES' })),
  ).toContain(';-2,5;');
});

test('the spreadsheet comes by mail', async () => {
  await book(world);
  await world.operator.post('/takings/mail', { month: '2027-10' });
  expect(world.inbox.mailsTo(world.operator.email)).toMatchObject([
    { attachments: [{ filename: 'paddlehatch-2027-10.csv', text: await download('2027-10') }] },
  ]);
});
