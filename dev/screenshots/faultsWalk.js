import { createGate } from '../harness/waiting.js';

export async function walkFaults(app, { controls, link }) {
  await app.tap('welcome.continue');
  await app.type('signIn.email', 'ana@example.com');
  await app.shoot('email', 'signIn.emailTitle');
  await app.tap('signIn.sendCode');
  await app.type('signIn.code', '4217');
  await app.tap('signIn.title');
  await app.shoot('code', 'refusals.code_not_six_digits');
  await app.restart();
  await app.signIn('ana@example.com');

  await app.goTo('Profile');
  const gate = createGate();
  link.beforeRequest = async () => {
    await gate.pass();
    throw new Error('Lost on the way');
  };
  await app.tap('payments.title');
  await app.shoot('loading', 'payments.title');
  gate.open();
  await app.shoot('not-loaded', 'common.tryAgain');
  link.beforeRequest = () => {};
  await app.tap('common.back');

  await app.page.evaluate(() => {
    Object.assign(window.phone.answers, { location: 'approximate', background: 'denied' });
  });
  await app.tap('booking.windowOpen');
  await app.tap('booking.open');
  await app.tap('common.continue');
  await app.shoot('location-approximate', 'permissions.approximate.title');
  await app.page.evaluate(() => (window.phone.permissions.location = 'granted'));
  await app.tap('common.tryAgain');
  await app.tap('common.continue');

  await app.tap('scanner.type');
  await app.type('scanner.code', 'K7M2QX');
  await app.tap('scanner.useCode');
  await app.shoot('wrong-code', 'refusals.wrong_locker', { locker: 'Locker 2' });
  await app.tap('scanner.skip');
  await app.tap('collect.allHere');
  controls.setDoorClosed(true);
  await app.shoot('distance-control-off', 'water.controlOff');
  controls.move(540);
  await app.tap('water.headingBack');
  await app.tapNamed(new RegExp(`^${app.t('common.back')}$`));
  await app.shoot('bookings-while-afloat', 'bookings.upcoming');
  await app.goTo('Profile');
  await app.tap('profile.signOut');
  await app.shoot('sign-out-while-afloat', 'signOut.boardOut');
}
