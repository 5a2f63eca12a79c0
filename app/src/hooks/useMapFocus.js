import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../stores/services';
import { freshPosition } from '../tracking/freshPosition';
import { nearestLocker, regionAround } from '../utils/mapPins';

/** The region to show: the whole fleet at first, then the nearest locker if we may know it. */
export function useMapFocus(lockers, canLocate) {
  const services = useServices();
  const [focus, setFocus] = useState(null);
  const hasLockers = lockers.length > 0;
  if (hasLockers && !focus) setFocus(regionAround(lockers));

  const focusNear = useEffectEvent((position) => {
    if (position) setFocus(regionAround([nearestLocker(lockers, position)]));
  });
  useEffect(() => {
    if (canLocate && hasLockers) freshPosition(services).then((position) => focusNear(position));
  }, [services, canLocate, hasLockers]);

  return [focus, setFocus];
}
