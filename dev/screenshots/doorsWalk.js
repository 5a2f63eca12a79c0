export async function walkDoors(app, { world, controls }) {
  await app.allowEverything();
  await app.signIn('ana@example.com');
  await app.goTo('Bookings');
  controls.setBehaviour('unplugged');
  await app.shoot('list-with-locker-offline', 'booking.problems.locker_offline');
  await app.tap('booking.windowOpen');
  await app.shoot('locker-offline', 'switch.useInstead', { name: 'Locker 1' });

  controls.setBehaviour('silent');
  world.timeouts.relayAnswerMs = 3000;
  await app.tap('booking.open');
  await app.tap('scanner.skip');
  await app.shoot('unlocking', 'unlock.unlocking');
  await app.shoot('locker-not-responding', 'switch.useInstead', { name: 'Locker 1' });

  controls.setBehaviour('jammed');
  await app.tap('common.tryAgain');
  await app.see('door.itIsOpen');
  await controls.skipMinutes(1);
  await app.shoot('door-still-shut', 'door.stillShut.title');
  await app.tap('switch.useInstead', { name: 'Locker 1' });
  await app.shoot('switch-locker', 'switch.lead');
  await app.close();

  controls.setBehaviour('working');
  await app.tap('door.unlockAgain');
  await app.tap('kitProblem.title');
  await app.tapNamed(`${app.t('kit.leash.name')} · ${app.t('kitProblem.damaged')}`, 'radio');
  await app.choose('kitProblem.unsafe');
  await app.shoot('kit-problem', 'kitProblem.isSafe');
  await app.tap('report.send');
  await app.shoot('kit-unusable-door-open', 'kitProblem.shutFirst');
  controls.setDoorClosed(true);
  await app.shoot('kit-unusable', 'cancel.offer');

  await controls.skipMinutes(15);
  controls.setBehaviour('jammed');
  await app.tap('return.title');
  await app.tap('return.open');
  await app.see('return.neverOpened');
  await controls.skipMinutes(1);
  await app.shoot('return-door-not-moved', 'return.notMoved');
  await app.tap('return.neverOpened');
  await app.shoot('locked-out', 'water.lockedOut');
}
