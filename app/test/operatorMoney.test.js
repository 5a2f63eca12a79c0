import { book, goOut } from '@paddlehatch/dev';
import { HOUR } from '@paddlehatch/rules';

import { freshApp } from './support/freshApp';
import { expectText, goTo, tap, type } from './support/gestures';

const { world, app } = freshApp();

test('a changed refund after a lost reply is refused with what already went', async () => {
  await goOut(world);
  await app.launchAs(world.operator);
  await goTo('Operator');
  await tap(/^Ana Ruiz/);
  await tap('Refund');
  await type('Amount in EUR', '2');
  app.link.beforeReply = ({ method }) => method === 'POST' && Promise.reject(new Error('Lost'));
  await tap('Send the refund');
  await expectText('No connection — try again.');

  app.link.beforeReply = () => {};
  await type('Amount in EUR', '3');
  await tap('Send the refund');

  await expectText('Your refund of €2 has already gone through. Nothing more was sent.');
});

test('a stuck refund gives its reason, and Retry pays it', async () => {
  await (await book(world, { startAt: '2027-07-12T10:00:00+02:00' })).cancel();
  world.gateway.refundOutcome = 'failed';
  for (let hours = 0; hours < 3; hours += 1) await world.advanceTimeAndRunJobs(HOUR);
  world.gateway.refundOutcome = 'succeeded';

  await app.launchAs(world.operator);
  await goTo('Operator');
  await expectText(/refused €12 3 times.*insufficient_funds/);
  await tap('Retry the refund');
  await expectText('We are trying it again');
  await world.runJobs();

  expect(world.gateway.refunded).toHaveLength(1);
});
