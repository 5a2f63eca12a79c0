import { lockerText } from '@paddlehatch/rules';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { pinImages } from '../../../assets/pins';
import { useReducedMotion } from '../../queries/device';
import { useServices } from '../../stores/services';
import {
  bestLocker,
  indexLockers,
  isOneBeach,
  lockersBeside,
  pinsIn,
  regionAround,
} from '../../utils/mapPins';
import { joinWithDots } from '../../utils/texts';
import { offerText } from './availability';

function pinLabel(t, lockers) {
  const [locker] = lockers;
  const { beach } = locker;
  const count = t('map.lockers', { count: lockers.length });
  if (!isOneBeach(lockers)) return count;
  const what =
    lockers.length > 1
      ? [beach.name, count, offerText(t, bestLocker(lockers))]
      : [lockerText(locker), offerText(t, locker)];
  return joinWithDots(...what, t(`flags.${beach.flag}`));
}

/** The map moves whenever `focus`, a region, changes. */
export function LockerMap({ lockers, focus, showsUser, onFocus, onChoose }) {
  const { t } = useTranslation();
  const { MapCanvas } = useServices().device;
  const { width } = useWindowDimensions();
  const isCalm = useReducedMotion();
  const [region, setRegion] = useState(focus);

  // Android's map ignores the removal of a pin while another screen covers it.
  const isFocused = useIsFocused();
  const [drawn, setDrawn] = useState(lockers);
  if (isFocused && drawn !== lockers) setDrawn(lockers);

  const index = useMemo(() => indexLockers(drawn), [drawn]);
  const pins = pinsIn(index, region, width).map((pin) => ({
    ...pin,
    image: pinImages[pin.picture],
    label: pinLabel(t, pin.lockers),
  }));

  function openPin(pin) {
    const closer = regionAround(pin.lockers);
    const canZoomIn = closer.longitudeDelta < region.longitudeDelta / 2;
    const best = bestLocker(pin.lockers);
    const standTogether = lockersBeside(pin.lockers, best).length === pin.lockers.length;
    if (canZoomIn && !standTogether) onFocus(closer);
    else onChoose(best);
  }

  return (
    <MapCanvas
      focus={focus}
      pins={pins}
      showsUser={showsUser}
      animated={!isCalm}
      onPressPin={openPin}
      onRegionChange={setRegion}
    />
  );
}
