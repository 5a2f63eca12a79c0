import { advanceFixClock, NO_FIX_CLOCK } from '@paddlehatch/rules';

/** Calls back with each fix while the app is on screen, dated by the server's clock. Returns `stop`. */
export function watchFixes({ device, clock }, onFix, onFailure = () => {}) {
  let fixClock = NO_FIX_CLOCK;

  function settle(fix) {
    fixClock = advanceFixClock(fixClock, {
      at: fix.at,
      phoneNow: device.system.now(),
      serverNow: clock.now(),
    });
    onFix({ ...fix, at: clock.fromPhone(fix.at + fixClock.offsetMs) });
  }

  const watching = device.location.watch(settle).catch(onFailure);
  return () => void watching.then((stop) => stop?.());
}
