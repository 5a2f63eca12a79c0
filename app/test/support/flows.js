// The few taps that many tests share.
import { tap } from './gestures';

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
