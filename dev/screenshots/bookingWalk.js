import { doorLink } from '@paddlehatch/rules';

import { TEST_CARDS } from '../standIns/paymentGateway.js';

const price = { amountCents: 2400, currency: 'EUR' };

export async function walkBooking(app, { world, controls }) {
  await app.page.goto(doorLink(world.settings.publicUrl, world.lockers[0].code));
  await app.shoot('door-page', 'map.availability.free');
  await app.restart();
  await app.signIn('new@example.com');
  await app.type('profile.name', 'María de los Ángeles Fernández-Villaverde');
  await app.type('profile.phone', '655 12 34 56');
  await app.tap('registration.submit');
  await app.shoot('registration', 'refusals.terms_not_accepted');
  await app.tap('terms.read');
  await app.shoot('terms', 'terms.title');
  await app.tap('common.back');
  await app.tick('registration.accept');
  await app.tap('registration.submit');

  await app.goTo('Bookings');
  await app.shoot('bookings-empty', 'bookings.empty');
  await app.tap('bookings.find');
  await app.tap('map.nearest');
  await app.tap('common.continue');
  await app.shoot('map', 'map.book');
  controls.setOnline(false);
  await app.shoot('map-offline', 'common.offline');
  controls.setOnline(true);
  await app.tap('map.scan');
  await app.shoot('scan', 'scanner.anyDoor');
  await app.page.getByText('Tap to scan').click();
  await app.shoot('locker-taken', 'locker.notNow');
  await app.tap('common.back');
  await app.tap('map.showList');
  await app.shoot('beach-list', 'map.beaches');

  await app.tapNamed('Locker 1');
  await app.choose('locker.hours', { count: 2 });
  await app.shoot('locker-detail', 'locker.startNow');
  await app.choose('locker.later');
  await app.tapNamed(/^14$/, 'radio');
  await app.tapNamed('14:30', 'radio');
  await app.shoot('locker-later', 'locker.later');
  await app.choose('locker.startNow');
  await app.tap('locker.book');
  await app.tap('common.more', { label: app.t('party.adults') });
  await app.tick('confirm.weightAndJackets', { kg: 150 });
  await app.shoot('booking-confirm', 'confirm.party');
  await app.tap('confirm.toPayment');
  await payWith(app, TEST_CARDS.declined);
  await app.shoot('card-declined', 'refusals.card_declined');
  await app.tick('card.remember');
  await payWith(app, TEST_CARDS.bankCheck);
  const bank = await app.page.waitForEvent('popup');
  await app.shoot('bank-check', 'payment.bank.detail');
  controls.setOnline(false);
  await app.shoot('payment-unknown', 'payment.offline.detail');
  await app.tap('common.back');
  await app.shoot('order-locked', 'payment.locksOrder');
  await app.tap('payment.show');
  controls.setOnline(true);
  await bank.getByText('Approve').click();

  await app.see('booking.open');
  await controls.setFlag('red');
  await app.shoot('booking-under-a-red-flag', 'booking.wontPay');
  await app.tap('cancel.offer');
  await app.shoot('cancel', 'cancel.title');
  await app.tap('cancel.confirm');
  await app.shoot('refunded', 'refunds.succeeded.title', { amount: price });
  await controls.setFlag('green');

  await app.tap('common.done');
  await app.goTo('Profile');
  await app.shoot('profile', 'profile.details');
  await app.tap('profile.details');
  await app.type('profile.name', 'María Fernández');
  await app.shoot('your-details', 'profile.party');
  app.page.once('dialog', (question) => question.accept());
  await app.tap('common.back');
  await app.tap('payments.title');
  await app.shoot('payments', 'payments.paid', { amount: price });
  await app.tap('common.back');
  await app.tap('savedCards.title');
  await app.shoot('saved-cards', 'savedCards.expires', { expiry: '12/2035' });
  await app.tap('common.back');
  await app.tap('deletion.title');
  await app.shoot('delete-my-data', 'deletion.goes');
}

async function payWith(app, number) {
  await app.type('card.number', number);
  await app.type('card.expiry', '1235');
  await app.type('card.cvc', '123');
  await app.tap('card.pay', { price });
}
