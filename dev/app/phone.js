// The app on a real phone. All hardware is real, except that the panel can supply the position.
import { device } from '@paddlehatch/app/src/device';
import { startApp } from '@paddlehatch/app/src/startApp';

import { followPanel } from './followPanel';

const watchers = new Set();
let usesOwnGps = false;
let simulated = null;

const simulatedFixes = () => (simulated ? [{ ...simulated, at: Date.now() }] : []);

followPanel(process.env.EXPO_PUBLIC_PANEL_URL, (state) => {
  ({ usesOwnGps, position: simulated } = state);
  if (!usesOwnGps) watchers.forEach((onFix) => onFix(...simulatedFixes()));
});

const location = {
  ...device.location,
  // Expo Go has no background location, and throws when it is asked about it.
  backgroundAccess: () => device.location.backgroundAccess().catch(() => 'denied'),
  askForBackground: () => device.location.askForBackground().catch(() => {}),
  async watch(onFix) {
    const stop = await device.location.watch((fix) => usesOwnGps && onFix(fix));
    watchers.add(onFix);
    return () => {
      watchers.delete(onFix);
      stop();
    };
  },
  defineTask(onFixes) {
    device.location.defineTask((fixes) => onFixes(usesOwnGps ? fixes : simulatedFixes()));
  },
};

startApp({ device: { ...device, location }, serverUrl: process.env.EXPO_PUBLIC_SERVER_URL });
