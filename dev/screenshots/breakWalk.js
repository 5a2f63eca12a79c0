import { MINUTE } from '@paddlehatch/rules';

import { loopFrom } from '../standIns/loopFrom.js';

export async function walkBreak(app, { world, controls }) {
  await app.allowEverything();
  await app.signIn('ana@example.com');
  await app.tap('booking.windowOpen');
  await app.tap('booking.open');
  await app.tap('scanner.skip');
  await app.tap('collect.allHere');
  controls.setDoorClosed(true);
  await controls.skipMinutes(68);

  await app.tap('addTime.title');
  await app.shoot('add-time', 'addTime.lengths.30');
  await app.close();
  await app.tap('return.title');
  await app.tick('kit.board.name');
  await app.shoot('return', 'return.question');
  await app.tap('return.breakInstead');
  await app.shoot('confirm', 'break.question');

  controls.setOnline(false);
  await app.tap('break.open');
  await app.shoot('no-signal', 'unlock.keepKitAndWait');
  controls.setOnline(true);
  await app.tap('common.tryAgain');
  await app.shoot('stowing', 'break.waitingDetail');
  controls.setDoorClosed(true);
  await app.shoot('on-a-break', 'break.detail');
  await app.tap('break.finish');
  await app.shoot('finish', 'break.anythingInside');
  await app.close();

  await controls.setFlag('red');
  await app.shoot('under-a-red-flag', 'break.stayInDetail');
  await app.tap('water.getThings');
  await app.shoot('getting-things', 'break.takeThings');

  const [{ id }] = (await world.renter.get('/bookings')).bookings;
  await world.renter.post(`/bookings/${id}/positions`, {
    positions: loopFrom(world.locker, { endAt: world.clock.now() - 5 * MINUTE }),
  });
  await app.tap('return.title');
  await app.tap('return.open');
  await app.see('return.waiting');
  controls.setDoorClosed(true);
  await app.shoot('trip', 'trip.travelled');
}
