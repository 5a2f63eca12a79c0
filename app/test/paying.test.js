import { book, createGate, eventually, TEST_CARDS } from '@paddlehatch/dev';

import { enterCard } from './support/flows';
import { freshApp } from './support/freshApp';
import { expectNoText, expectText, findButton, goTo, tap, tick, type } from './support/gestures';

const { world, app } = freshApp();
const isOrder = ({ method, url }) => method === 'POST' && url === '/api/bookings';
const CHECKING = 'No connection. Checking your payment';

async function reachCardSheet(number) {
  await app.launchAs(world.renter);
  await tap(/^Cala Serena · Locker 1 · /);
  await tap('Book');
  await enterCard(number);
}

/** The signal goes `moment` ('beforeRequest' or 'beforeReply') the order reaches the server. */
async function payAndLoseSignal(moment) {
  await reachCardSheet();
  app.link[moment] = (request) => {
    if (!isOrder(request)) return;
    app.setOnline(false);
    throw new Error('Lost');
  };
  await tap('Pay €12');
  await findButton('Cancel the payment');
}

describe('a bank check', () => {
  let paymentId;
  beforeEach(async () => {
    await reachCardSheet(TEST_CARDS.bankCheck);
    await tap('Pay €12');
    await findButton('Continue');
    [paymentId] = world.gateway.payments.keys();
  });

  test('opens the bank’s page, and the booking follows its yes', async () => {
    world.gateway.answerBankCheck(paymentId, true);

    await findButton('Open locker');
    expect(app.phone.pagesOpened).toEqual([`https://bank.example/${paymentId}`]);
  });

  test('can be continued after a restart', async () => {
    app.restart();
    await tap('Continue');
    expect(app.phone.pagesOpened).toHaveLength(2);
  });

  test('can be cancelled after a restart, which frees the slot', async () => {
    app.restart();
    await tap('Cancel the payment');

    await expectText(/Nothing was charged/);
    expect(await world.db.rows('SELECT id FROM bookings')).toEqual([]);
  });

  test('leaves no card on the phone’s disk', () => {
    expect(JSON.stringify(app.phone.disk)).not.toMatch(/4000 ?0038/);
  });
});

test('a paid booking whose reply was lost shows after a restart', async () => {
  await payAndLoseSignal('beforeReply');
  app.restart();
  await expectText(CHECKING);

  app.setOnline(true);

  await findButton('Open locker');
  expect(world.gateway.charged).toHaveLength(1);
});

test('an order that never arrived ends as “Nothing was charged”', async () => {
  await payAndLoseSignal('beforeRequest');
  app.setOnline(true);
  await expectText(/Nothing was charged/);
});

test('the order is locked while its payment is unsettled', async () => {
  await payAndLoseSignal('beforeReply');
  await tap('Back');

  await expectText(/^The order is locked until this payment is settled/);
  expect(await findButton('Children: one more')).toBeDisabled();
  await expectNoText('Continue to payment');
});

test('a slow payment that the renter walks away from comes back as a booking', async () => {
  const gate = createGate();
  world.gateway.before = gate.pass;
  await reachCardSheet();
  await tap('Pay €12');
  await eventually(() => gate.waiting);
  await tap('Close');
  await tap('Back');
  await tap('Back');

  gate.open();

  await tap('Your payment went through');
  expect(await findButton('Open locker')).toBeOnTheScreen();
});

test('“Remember this card” saves it', async () => {
  await reachCardSheet();
  await tick(/^Remember this card/);
  await tap('Pay €12');
  await findButton('Open locker');

  expect(await world.renter.get('/me/cards')).toMatchObject({ cards: [{ last4: '4242' }] });
});

describe('after paying with a card that is remembered', () => {
  let booking;
  beforeEach(async () => {
    booking = await book(world, { rememberCard: true, startAt: '2027-07-12T10:00:00+02:00' });
    await app.launchAs(world.renter);
  });

  test('the next booking needs only the security code', async () => {
    await tap(/^Cala Serena · Locker 1 · /);
    await tap('Book');
    await tick(/^Together we weigh/);
    await tap('Continue to payment');
    await expectText('Visa •••• 4242');
    await type('Security code', '123');
    await tap('Pay €12');
    expect(await findButton('Open locker')).toBeOnTheScreen();
  });

  test('Profile removes the card', async () => {
    await goTo('Profile');
    await tap('Saved cards');
    await tap('Remove Visa •••• 4242');
    await tap('Remove the card');
    await expectText('No saved cards');
  });

  test('the history shows the mail’s reference', async () => {
    await world.runJobs();
    const [, reference] = /Reference: (\w+)/.exec(world.inbox.mailsTo(world.renter.email)[0].text);
    await goTo('Profile');
    await tap(/^Payment history/);
    await expectText(`Visa •••• 4242 · Reference ${reference}`);
  });

  test('the history opens the payment’s booking', async () => {
    await goTo('Profile');
    await tap(/^Payment history/);
    await tap(new RegExp(`^${booking.locker.name}`));
    await expectText(/^Reserved · Mon 12 Jul, 10:00–11:00/);
  });
});
