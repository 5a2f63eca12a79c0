import { doorLink } from '@paddlehatch/rules';

import { doorLabel } from '../views/doorLabel.js';
import { showDoor } from './map.js';

/** Public, so that any browser can print it: it holds only what is on the door anyway. */
export async function printDoorLabel(context, { code }, caller) {
  await context.spend('labelsPerIp', caller.ip);
  const locker = await showDoor(context, { code });
  return doorLabel(locker, doorLink(context.publicUrl, code));
}
