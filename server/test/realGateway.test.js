// The server on the real PaymentGateway, talking HTTP to the Hyperswitch look-alike.
import {
  book,
  CARD,
  createCaller,
  createGate,
  eventually,
  freshWorld,
  orderFor,
  refusalOf,
  startHyperswitchPeer,
  startServerProcess,
} from '@paddlehatch/dev';
import { MINUTE } from '@paddlehatch/rules';

import { PaymentGateway } from '../src/services/PaymentGateway.js';
import { TEST_CARDS } from './support/FakePaymentGateway.js';

// A server process reads the system's clock, so the world's starts there too.
const world = freshWorld({ startAt: new Date().toISOString() });
const bookings = async () => (await world.renter.get('/bookings')).bookings;

let peer;
beforeEach(async () => {
  peer = await startHyperswitchPeer();
  world.server.context.gateway = new PaymentGateway(peer);
});
afterEach(() => peer.close());

/** Orders through a server process, and kills it as soon as `isTime` says so. */
async function orderAndKillServer(isTime) {
  const server = await startServerProcess({ ...world.settings, inbox: world.inbox, peer });
  const order = createCaller(server.url, world.renter.token).post(
    '/bookings',
    orderFor(world.locker),
  );
  await Promise.all([
    expect(order).rejects.toThrow('socket hang up'),
    eventually(isTime).then(() => server.stop('SIGKILL')),
  ]);
}

test('a server that is killed between the hold and the charge can never charge later', async () => {
  const gate = createGate();
  peer.beforeRequest = ({ path }) => path.endsWith('/confirm') && gate.pass();
  await orderAndKillServer(() => gate.waiting);
  await world.advanceTimeAndRunJobs(3 * MINUTE);

  gate.open();
  await eventually(() => peer.requests.some(({ path }) => path.endsWith('/confirm')));

  expect([...peer.payments.values()]).toMatchObject([{ status: 'cancelled' }]);
  expect(await bookings()).toEqual([]);
});

test.each(['confirm', 'capture'])(
  'a server that is killed just after its %s leaves one booking, paid once',
  async (call) => {
    peer.silentOn = new RegExp(call);
    await orderAndKillServer(() => peer.requests.some(({ path }) => path.endsWith(call)));
    peer.silentOn = null;

    await world.advanceTimeAndRunJobs(3 * MINUTE);

    expect(await bookings()).toMatchObject([{ state: 'reserved' }]);
    expect(peer.takenIds.size).toBe(1);
  },
);

test('a bank check that is given up and then approved takes no money', async () => {
  const { paymentId } = await book(world, { card: { ...CARD, number: TEST_CARDS.bankCheck } });
  await refusalOf(world.renter.post(`/payments/${paymentId}/abandon`));

  peer.answerBankCheck(paymentId, true);
  await world.advanceTimeAndRunJobs(15 * MINUTE);

  expect(peer.takenIds.size).toBe(0);
});

test('the gateway’s code for a decline is logged', async () => {
  await refusalOf(book(world, { card: { ...CARD, number: TEST_CARDS.declined } }));
  expect(world.logLines.join()).toContain('"code":"DC_08"');
});

test('a gateway call that fails is logged without the card', async () => {
  peer.beforeRequest = (request) => request.path.endsWith('/confirm') && request.socket.destroy();
  await world.renter.post('/bookings', orderFor(world.locker));

  expect(world.logLines.join()).toContain('gateway call failed');
  expect(world.logLines.join()).not.toContain(CARD.number);
});
