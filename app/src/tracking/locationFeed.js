/** Turns the phone's fixes on and off: in the background if allowed, and briskly on screen. */
export function createLocationFeed({ device, t, onFix }) {
  const { location, screen } = device;
  let stopWatching = null;
  let isStarted = false;

  async function watchIf(isWanted) {
    if (isWanted) {
      stopWatching ??= await location.watch(onFix).catch(() => null);
    } else {
      stopWatching?.();
      stopWatching = null;
    }
  }

  /** Whether fixes will keep coming with the phone locked. Off screen, it stays as it `was`. */
  async function start(was) {
    if (!screen.isOn()) {
      // The system may end the tracking meanwhile, so it is started afresh on coming back.
      isStarted = false;
      await watchIf(false);
      return was;
    }

    const canLocate = (await location.access()) === 'granted';
    await watchIf(canLocate);
    if ((await location.backgroundAccess()) !== 'granted') {
      isStarted = false;
      await location.stopTracking();
    } else if (canLocate && !isStarted) {
      const text = {
        title: t('notifications.tracking.title'),
        body: t('notifications.tracking.body'),
      };
      isStarted = await location.startTracking(text).then(
        () => true,
        () => false,
      );
    }
    return canLocate && isStarted;
  }

  async function stop() {
    isStarted = false;
    await watchIf(false);
    await location.stopTracking();
  }

  return { start, stop };
}
