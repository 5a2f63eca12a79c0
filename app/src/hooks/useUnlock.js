import { isUsablePosition, presenceRefusal, refusalText, SECOND } from '@paddlehatch/rules';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnlockDoor } from '../queries/bookings';
import { readPermissions, useAskForPermissions } from '../queries/device';
import { useServices } from '../stores/services';
import { freshPosition } from '../tracking/freshPosition';

const TIME_TO_ARRIVE_MS = 15 * SECOND;

/**
 * The way from a tap to a released lock. The step is one of explaining, blocked, locating,
 * scanning, unlocking, failed and opened.
 */
export function useUnlock({ booking, purpose }) {
  const services = useServices();
  const { device, clock, scans } = services;
  const unlockDoor = useUnlockDoor(booking, purpose);
  const askForPermissions = useAskForPermissions();
  const { t } = useTranslation();
  const [step, setStep] = useState({ name: 'locating' });
  const hasLeft = useRef(false);
  const isFirstOpening = purpose === 'check_in';

  function begin() {
    return readPermissions(device).then((permissions) => {
      const mustExplain = isFirstOpening && Object.values(permissions).includes('askable');
      return mustExplain ? setStep({ name: 'explaining' }) : locate();
    });
  }

  async function askPermissions() {
    setStep({ name: 'locating' });
    await askForPermissions();
    await locate();
  }

  /** `scan` is `{lockerCode}` once the scanner has been passed, so that a retry skips it. */
  async function locate(scan) {
    setStep({ name: 'locating' });
    const access = await device.location.access();
    if (isFirstOpening && access !== 'granted') return setStep({ name: 'blocked', access });

    const position = access === 'granted' ? await freshPosition(services) : null;
    const { locker } = booking;
    const allowCodeOnly = !isFirstOpening;
    const refusal = presenceRefusal({ locker, position, ...scan, now: clock.now(), allowCodeOnly });

    if (refusal && refusal.code !== 'code_needed') {
      setStep({ name: 'failed', error: { ...refusal, message: refusalText(t, refusal) } });
    } else if (refusal || (isFirstOpening && !scan && !scans.isRecent(locker.code))) {
      setStep({ name: 'scanning', position, canSkip: !refusal });
    } else {
      await unlock(position, scan);
    }
  }

  function passScanner(lockerCode) {
    const { position, canSkip } = step;
    const hasAged = canSkip && !isUsablePosition(position, clock.now() + TIME_TO_ARRIVE_MS);
    return hasAged ? locate({ lockerCode }) : unlock(position, { lockerCode });
  }

  async function unlock(position, scan) {
    // Someone who backed out while we were locating them does not expect the door to open.
    if (hasLeft.current) return;
    setStep({ name: 'unlocking' });
    try {
      await unlockDoor.mutateAsync({ ...scan, position });
      setStep({ name: 'opened' });
    } catch (error) {
      device.haptics.warning();
      if (error.code === 'code_needed') {
        setStep({ name: 'scanning', position: null, canSkip: false });
      } else setStep({ name: 'failed', error, scan });
    }
  }

  const beginOnArrival = useEffectEvent(begin);
  useEffect(() => {
    hasLeft.current = false;
    beginOnArrival();
    return () => {
      hasLeft.current = true;
    };
  }, []);

  const retry = () => (step.name === 'blocked' ? begin() : locate(step.scan));
  return { step, askPermissions, passScanner, retry };
}
