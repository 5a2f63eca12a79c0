// What the app costs a weak signal and a battery. `npm run bench` prints these figures.
import { setTimeout as sleep } from 'node:timers/promises';

import { book, eventually } from '@paddlehatch/dev';
import { SECOND } from '@paddlehatch/rules';

import { openLocker, skipLesson } from './support/flows';
import { freshApp } from './support/freshApp';
import { expectText, findButton, tap } from './support/gestures';

const { world, app } = freshApp();
const QUIET_MS = 400;

function printForBench(line) {
  if (globalThis.PRINTS_COSTS) process.stdout.write(`${line}\n`);
}

async function waitForQuiet() {
  await eventually(() => app.link.openSockets() > 0);
  let count;
  while (count !== app.link.requests.length) {
    count = app.link.requests.length;
    await sleep(QUIET_MS);
  }
}

test('a cold start asks for each thing once', async () => {
  await app.launchWithBooking();
  await waitForQuiet();
  app.link.requests = [];

  app.restart();
  await findButton(/^Check-in is open/);
  await waitForQuiet();

  printForBench(`A cold start: ${app.link.requests.join(', ')}`);
  expect(app.link.requests.sort()).toEqual([
    'GET /api/bookings?page=1',
    'GET /api/lockers',
    'GET /api/me',
  ]);
});

test('from opening a booking to its return takes 8 requests and 20 KB at most', async () => {
  await book(world);
  await app.launchAs(world.renter);
  await waitForQuiet();
  Object.assign(app.link, { requests: [], replyBytes: 0, liveBytes: 0 });

  await tap(/^Check-in is open/);
  await openLocker();
  await tap('Everything is here');
  await expectText('The door is open');
  await world.locker.shutDoor();
  await skipLesson();
  await app.paddleTo(240, 20);
  await tap('Return & close');
  await tap('All five are back. Open');
  await expectText('Waiting for the door');
  await world.locker.shutDoor();
  await expectText('Thanks for paddling');
  await waitForQuiet();

  const { replyBytes, liveBytes } = app.link;
  const requests = app.link.requests.filter((request) => !request.endsWith('/positions'));
  printForBench(
    `A first rental: ${requests.length} requests, with ${replyBytes} bytes of replies and ${liveBytes} of live events`,
  );
  expect(requests.length).toBeLessThanOrEqual(8);
  expect(replyBytes).toBeLessThanOrEqual(20_000);
});

test('afloat, a fix every second costs three disk writes for each sample', async () => {
  await app.launchAfloat();
  await app.paddleTo(100);
  await waitForQuiet();
  const write = jest.spyOn(app.phone.device.storage, 'write');

  for (let second = 0; second < 120; second += 1) {
    world.clock.advance(SECOND);
    await app.standAt(100 + second);
  }

  printForBench(
    `Two minutes afloat, with a fix every second: ${write.mock.calls.length} disk writes`,
  );
  expect(write.mock.calls.length).toBeLessThanOrEqual(4 * 3);
});
