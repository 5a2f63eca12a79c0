import { asItLooks } from './inputs/asItLooks.js';

/** Leaves out 0, O, 1, I and L, which are misread on a weathered label. */
export const LOCKER_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const LOCKER_CODE_LENGTH = 6;

const CODE = new RegExp(`^[${LOCKER_CODE_ALPHABET}]{${LOCKER_CODE_LENGTH}}$`);
const DOOR_LINK = /\/l\/([^/?#]+)\/?(?:[?#].*)?$/i;

export function doorLink(base, code) {
  return `${base}/l/${code}`;
}

/** The short code in a door's link or in what someone typed, or null if it holds none. */
export function readLockerCode(text) {
  const plain = asItLooks(text);
  const code = (DOOR_LINK.exec(plain)?.[1] ?? plain).replace(/[\s-]/g, '').toUpperCase();
  return CODE.test(code) ? code : null;
}

export function lockerCodeRefusal(locker, text) {
  const code = readLockerCode(text);
  if (code === locker.code) return null;
  return { code: code ? 'wrong_locker' : 'not_a_locker_code', values: { locker: locker.name } };
}
