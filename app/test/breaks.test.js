import { eventually } from '@paddlehatch/dev';
import { MINUTE } from '@paddlehatch/rules';

import { freshApp } from './support/freshApp';
import { expectNoText, expectText, findButton, tap } from './support/gestures';

const { world, app } = freshApp();

let booking;
beforeEach(async () => {
  booking = await app.launchAfloat();
  await tap('Take a break');
  await tap('All five go in. Open');
  await expectText('Your break begins when it clicks shut.');
  await world.locker.shutDoor();
  await findButton('Go out again');
  await eventually(() => !app.phone.isTracking);
});

test('a walk to 900 m, across a restart, raises nothing and sends no position', async () => {
  app.link.requests.length = 0;
  await app.paddleTo(450);
  app.restart();
  await findButton('Go out again');
  await app.paddleTo(900);
  await app.letTimePass(10 * MINUTE);

  expect([...app.phone.sounds, ...app.notifiedTitles()]).toEqual([]);
  expect(app.link.requests.join()).not.toContain('positions');
});

test('going out again resumes the watch', async () => {
  await tap('Go out again');
  await expectText('Shut the door');
  await app.paddleTo(540);
  expect(app.phone.alarms).toBe(1);
});

test('a reopening whose reply is lost resumes the watch too', async () => {
  app.link.cutSockets();
  app.link.beforeReply = ({ url }) => {
    if (!url.endsWith('/reopen')) return;
    app.setOnline(false);
    throw new Error('Lost');
  };
  await tap('Go out again');
  await findButton('Try again');
  await app.paddleTo(540);

  expect(app.phone.alarms).toBe(1);
});

test('a reopening that never arrived leaves the break as it was', async () => {
  app.setOnline(false);
  await tap('Go out again');
  await findButton('Try again');
  app.setOnline(true);
  await app.letTimePass(MINUTE);
  await tap('Back');

  await findButton('Go out again');
  expect(app.phone.isTracking).toBe(false);
});

test('under a red flag, things are fetched with no alarm and no way to the water', async () => {
  await world.beach.setFlag('red');
  await tap('Get my things');
  await expectText('Take your things. Then take a break, or finish.');
  await world.locker.shutDoor();
  await expectNoText('The door is open');

  await expectNoText('from the locker');
  expect(app.phone.sounds).toEqual([]);
});

test('“Finish now” asks about belongings, and works from 2 km away', async () => {
  await app.standAt(2000);
  await tap('Finish now');
  await expectText('Anything of yours inside?');
  await tap('No. Finish the rental');

  await expectText('Thanks for paddling');
  expect(await booking.reload()).toMatchObject({ state: 'returned' });
});

test('a break that runs out is reminded of, and then closes the rental', async () => {
  await app.letTimePass(45 * MINUTE);
  await world.advanceTimeAndRunJobs(15 * MINUTE);

  await expectText(/^Your time ran out during your break/);
  expect(app.notifiedTitles()).toEqual(['15 minutes left']);
});
