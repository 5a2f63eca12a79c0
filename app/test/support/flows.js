// The few taps that many tests share.
import { TEST_CARDS } from '@paddlehatch/dev';

import { tap, tick, type } from './gestures';

export async function openLocker() {
  await tap('Open locker');
  await tap('Skip');
}

export async function cancelForRefund() {
  await tap('Cancel for a refund');
  await tap('Cancel the booking');
}

export async function switchToLocker(name) {
  await tap(`Use ${name} instead`);
  await tap(name);
}

export async function typeCard(number = TEST_CARDS.paid) {
  await type('Card number', number);
  await type('Expiry', '12/2035');
  await type('Security code', '123');
}

/** From Booking Confirm to a card sheet that is filled in. */
export async function enterCard(number) {
  await tick(/^Together we weigh 150 kg or less/);
  await tap('Continue to payment');
  await typeCard(number);
}

export async function skipLesson() {
  await tap('Skip to the end');
  await tap('Got it');
}
