import { book, freshWorld, goOut } from '@paddlehatch/dev';
import { HOUR, MINUTE } from '@paddlehatch/rules';
import { fail } from './support/gatewayFailure.js';

const world = freshWorld();
const lastMail = () => world.inbox.mailsTo(world.renter.email).at(-1);
const stuckAlerts = () => world.operator.openAlerts('refund_failing');

describe('the refund of a cancelled booking', () => {
  let booking;
  let refundId;
  beforeEach(async () => {
    booking = await book(world, { startAt: '2027-07-14T10:00:00+02:00' });
    await world.runJobs();
    ({ refundId } = await booking.cancel());
  });

  async function failFiveHours() {
    world.gateway.refundOutcome = 'failed';
    for (let hours = 0; hours < 5; hours += 1) await world.advanceTimeAndRunJobs(HOUR);
  }

  test('is mailed with what it is for', async () => {
    await world.runJobs();
    expect(lastMail().text).toMatch(
      /You cancelled in good time[^]*Cala Serena · Locker 1\nWhen: Wed 14 Jul/,
    );
  });

  test('is paid once when its answer is lost', async () => {
    world.gateway.after = fail;
    await world.runJobs();
    world.gateway.after = () => {};
    await world.advanceTimeAndRunJobs(MINUTE);

    expect(world.gateway.refunded).toHaveLength(1);
    expect(await booking.reload()).toMatchObject({ refunds: [{ status: 'succeeded' }] });
  });

  test.each([
    ['pending', 1],
    ['failed', 2],
  ])('that was %s is paid in the end, under %i id(s)', async (outcome, idsUsed) => {
    world.gateway.refundOutcome = outcome;
    await world.runJobs();
    world.gateway.refundOutcome = 'succeeded';
    await world.advanceTimeAndRunJobs(MINUTE);

    expect(world.gateway.refunded).toHaveLength(1);
    expect(world.gateway.refunds.size).toBe(idsUsed);
  });

  test('is stuck once the gateway has been down for 40 minutes', async () => {
    world.gateway.before = fail;
    await world.advanceTimeAndRunJobs(40 * MINUTE);
    expect(await stuckAlerts()).toMatchObject([{ details: { cause: 'unreachable' } }]);
  });

  test('is not stuck after an hour in the processor’s queue', async () => {
    world.gateway.refundOutcome = 'pending';
    await world.advanceTimeAndRunJobs(HOUR);
    expect(await stuckAlerts()).toEqual([]);
  });

  test('is tried three times, and is then stuck with the gateway’s code', async () => {
    await failFiveHours();

    expect(world.gateway.refunds.size).toBe(3);
    expect(await stuckAlerts()).toMatchObject([
      { details: { cause: 'refused', code: 'insufficient_funds' } },
    ]);
  });

  test('is paid when the operator retries it', async () => {
    await failFiveHours();
    world.gateway.refundOutcome = 'succeeded';

    await world.operator.post(`/refunds/${refundId}/retry`);
    await world.runJobs();

    expect(world.gateway.refunded).toHaveLength(1);
  });
});

describe('a refund that awaits approval', () => {
  let decide;
  beforeEach(async () => {
    const booking = await goOut(world);
    await booking.report({ category: 'missing_item', items: ['paddle'] });
    const { refundId } = await booking.cancel();
    await world.runJobs();
    decide = (approved) => world.operator.post(`/refunds/${refundId}/decision`, { approved });
  });

  test('is mailed to the renter when it is turned down', async () => {
    await decide(false);
    await world.runJobs();
    expect(lastMail().subject).toBe('Your refund of €12 was turned down');
  });

  test('is not stuck just after it is approved, a day later', async () => {
    await world.advanceTimeAndRunJobs(25 * HOUR);
    world.gateway.refundOutcome = 'pending';
    await decide(true);
    await world.runJobs();
    expect(await stuckAlerts()).toEqual([]);
  });
});

describe('deleting the account after the start of an unopened booking', () => {
  async function deleteAfter(change) {
    const { id } = await book(world);
    await world.advanceTimeAndRunJobs(10 * MINUTE);
    await change();
    await world.renter.delete('/me');
    return world.operator.get(`/rentals/${id}`);
  }

  test('makes it a no-show', async () => {
    expect(await deleteAfter(() => {})).toMatchObject({ state: 'no_show', refunds: [] });
  });

  test.each([
    ['the flag', () => world.beach.setFlag('yellow')],
    ['the locker', () => world.locker.unplug()],
  ])('refunds it if %s is at fault', async (_name, change) => {
    expect(await deleteAfter(change)).toMatchObject({ refunds: [{ amountCents: 1200 }] });
  });
});
