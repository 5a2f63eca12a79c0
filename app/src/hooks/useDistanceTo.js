import { isUsablePosition, metresBetween } from '@paddlehatch/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { usePermissions } from '../queries/device';
import { useServices } from '../stores/services';

/** Metres to the place while this screen is showing, or null. It never asks for permission. */
export function useDistanceTo({ lat, lon }) {
  const { device } = useServices();
  const isFocused = useIsFocused();
  const canLocate = usePermissions()?.location === 'granted';
  const [metres, setMetres] = useState(null);

  useEffect(() => {
    if (!isFocused || !canLocate) return undefined;
    const watching = device.location
      .watch((fix) => {
        if (!isUsablePosition(fix, device.system.now())) return;
        setMetres(Math.round(metresBetween({ lat, lon }, fix)));
      })
      .catch(() => null);
    return () => void watching.then((stop) => stop?.());
  }, [device, isFocused, canLocate, lat, lon]);

  return canLocate ? metres : null;
}
