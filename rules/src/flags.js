import { HOUR } from './time.js';

export const FLAGS = ['green', 'yellow', 'red'];
export const GREEN_FLAG_LIFE = 12 * HOUR;

export function isFlagStale({ flag, flagUpdatedAt }, now) {
  return flag === 'green' && now - Date.parse(flagUpdatedAt) > GREEN_FLAG_LIFE;
}
