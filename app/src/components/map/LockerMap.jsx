import { lockerText } from '@paddlehatch/rules';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useReducedMotion } from '../../queries/device';
import { useServices } from '../../stores/services';
import { indexLockers, isOneBeach, pinsIn, regionAround } from '../../utils/mapPins';
import { joinWithDots } from '../../utils/texts';
import { Sheet } from '../ui/Sheet';
import { offerText } from './availability';
import { LockerRows } from './LockerRows';
import { pinImages } from './pinImages';

function pinLabel(t, lockers) {
  const [locker] = lockers;
  const { beach } = locker;
  const count = t('map.lockers', { count: lockers.length });
  if (!isOneBeach(lockers)) return count;
  const what =
    lockers.length > 1 ? [beach.name, count] : [lockerText(locker), offerText(t, locker)];
  return joinWithDots(...what, t(`flags.${beach.flag}`));
}

/** The map moves whenever `focus`, a region, changes. */
export function LockerMap({ lockers, focus, showsUser, onFocus, onChoose }) {
  const { t } = useTranslation();
  const { MapCanvas } = useServices().device;
  const { width } = useWindowDimensions();
  const isCalm = useReducedMotion();
  const [region, setRegion] = useState(focus);
  const [sideBySide, setSideBySide] = useState(null);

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
    if (pin.lockers.length === 1) onChoose(pin.lockers[0]);
    else if (canZoomIn && !isOneBeach(pin.lockers)) onFocus(closer);
    else setSideBySide(lockers.filter((locker) => pin.lockers.includes(locker)));
  }

  function chooseFromSheet(locker) {
    setSideBySide(null);
    onChoose(locker);
  }

  return (
    <>
      <MapCanvas
        focus={focus}
        pins={pins}
        showsUser={showsUser}
        animated={!isCalm}
        onPressPin={openPin}
        onRegionChange={setRegion}
      />
      {sideBySide && (
        <Sheet
          title={isOneBeach(sideBySide) ? sideBySide[0].beach.name : pinLabel(t, sideBySide)}
          onClose={() => setSideBySide(null)}>
          <LockerRows lockers={sideBySide} onChoose={chooseFromSheet} />
        </Sheet>
      )}
    </>
  );
}
