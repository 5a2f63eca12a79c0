export async function walkRental(app, { controls }) {
  await app.shoot('sign-in', 'welcome.title');
  await app.signIn('ana@example.com');
  await app.goTo('Bookings');
  await app.shoot('bookings', 'bookings.upcoming');

  await app.tap('booking.windowOpen');
  await app.tap('booking.open');
  await app.shoot('permissions', 'permissions.title');
  controls.move(1000);
  await app.page.waitForTimeout(1000);
  await app.tap('common.continue');
  await app.shoot('too-far', 'refusals.too_far', { distanceM: 1000, radiusM: 200 });
  controls.move(35);
  await app.tap('common.back');
  await app.shoot('booking-detail', 'booking.atLocker');

  await app.tap('lesson.title');
  for (const card of ['gear', 'kneel', 'stand', 'turn', 'climb']) {
    await app.shoot(`lesson-${card}`, `lesson.${card}.detail`);
    await app.tap('lesson.next');
  }
  await app.shoot('briefing', 'briefing.title');
  await app.tap('briefing.done');

  await app.tap('booking.open');
  await app.shoot('scanner', 'scanner.skip');
  await app.page.getByText('Tap to scan').click();
  await app.shoot('collect', 'collect.isOpen', { locker: 'Locker 2' });
  await app.tap('collect.allHere');
  await app.shoot('shut-the-door', 'door.open.sensor');
  controls.setDoorClosed(true);
  await app.see('water.fromLocker');

  await paddleOut(app, controls);

  await app.tap('return.title');
  await app.tap('return.open');
  await app.shoot('return-waiting', 'return.waiting');
  await controls.skipMinutes(1);
  await app.shoot('return-door-not-closed', 'return.notClosed');
  controls.setDoorClosed(true);
  await app.shoot('returned', 'booking.headline.returned');
}

async function paddleOut(app, controls) {
  controls.move(240);
  await controls.skipMinutes(48);
  await app.page.getByText('240 m').waitFor();
  await app.shoot('on-water', 'water.fromLocker');
  await app.tap('help.title');
  await app.shoot('get-help', 'help.stay');
  await app.close();

  await app.tap('report.title');
  await app.choose('report.categories.other');
  await app.type('report.text', 'There is broken glass by the locker.');
  await app.tap('report.takePhoto');
  await app.shoot('report', 'report.removePhoto');
  await app.tap('report.send');
  await app.see('report.sent');

  controls.move(420);
  await app.shoot('near-the-limit', 'water.nearDetail');
  controls.move(540);
  await app.shoot('beyond-the-limit', 'water.headingBack');
  await app.tap('help.cannotGetBack');
  await app.shoot('help-asked', 'help.safeNow');
  await app.tap('help.safeNow');
  await app.close();
  controls.move(240);
  controls.setAccuracy(80);
  controls.setOnline(false);
  await app.shoot('weak-gps-and-offline', 'water.weak');
  controls.setAccuracy(8);
  controls.setOnline(true);

  await controls.setFlag('red');
  await app.shoot('recalled', 'water.comeIn.red');
  await app.tap('water.headingBack');
  await controls.setFlag('green');
  controls.move(35);
  await controls.skipMinutes(80);
  await app.shoot('overdue', 'water.timeUpDetail');
}
