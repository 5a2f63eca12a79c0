import { isUsablePosition, metresBetween } from '@paddlehatch/rules';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { usePermissions } from '../queries/device';
import { useServices } from '../stores/services';
import { watchFixes } from '../tracking/watchFixes';

const NOTICEABLE_MOVE_M = 5;

/** Where the phone is while this screen is showing, or null. It never asks for permission. */
export function useOwnPosition() {
  const { device, clock } = useServices();
  const isFocused = useIsFocused();
  const canLocate = usePermissions()?.location === 'granted';
  const [position, setPosition] = useState(null);

  useEffect(() => {
    if (!isFocused || !canLocate) return undefined;
    return watchFixes({ device, clock }, (fix) => {
      if (!isUsablePosition(fix, clock.now())) return;
      setPosition((known) =>
        known && metresBetween(known, fix) < NOTICEABLE_MOVE_M ? known : fix,
      );
    });
  }, [device, clock, isFocused, canLocate]);

  return canLocate ? position : null;
}

export function useDistanceTo(place) {
  const position = useOwnPosition();
  return position && Math.round(metresBetween(place, position));
}
