import { bearingTo, compassPointTo } from '@paddlehatch/rules';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useRental, useServices } from '../../stores/services';
import { colors } from '../../theme';
import { DIAL_VIEW_BOX, DialFace, RangeDial } from '../drawings/RangeDial';
import { Typography } from '../ui/Typography';

/** The dial. In an emergency it is an arrow to the locker, if the compass can be trusted. */
export function WayFinder({ booking, isEmergency }) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const fix = useRental((rental) => rental.range.fix);
  const trail = useRental((rental) => rental.trail);
  const heading = useHeading(isEmergency);
  const { locker, maxDistanceM } = booking;

  // It gives way so that a small phone still shows the figures, the first notice and the buttons.
  const roomNeeded = 420 * Math.sqrt(fontScale);
  const side = Math.max(96, Math.min(270, height - roomNeeded));
  const showsWayBack = isEmergency && fix !== null;
  const hasArrow = showsWayBack && heading !== null;

  let caption = t('water.limit', { limitM: maxDistanceM });
  if (showsWayBack) {
    caption = t(hasArrow ? 'help.thisWay' : 'help.head', {
      direction: t(`compass.${compassPointTo(fix, locker)}`),
    });
  }

  return (
    <View style={styles.finder}>
      <View style={{ marginVertical: -side * 0.05 }}>
        {hasArrow ? (
          <Arrow side={side} degrees={(bearingTo(fix, locker) * 180) / Math.PI - heading} />
        ) : (
          <RangeDial
            side={side}
            locker={locker}
            limitM={maxDistanceM}
            trail={fix ? [...trail, fix] : []}
            dots={fix ? [{ ...fix, color: isEmergency ? colors.surface : colors.accent }] : []}
          />
        )}
      </View>
      <Typography variant="pill" color={colors.textOnPrimary} centered>
        {caption}
      </Typography>
    </View>
  );
}

function Arrow({ side, degrees }) {
  const { t } = useTranslation();
  const hour = (Math.round(degrees / 30) + 36) % 12 || 12;
  return (
    <View accessible role="img" aria-label={t('help.atOClock', { hour })}>
      <Svg width={side} height={side} viewBox={DIAL_VIEW_BOX}>
        <DialFace />
        <Path
          transform={`rotate(${Math.round(degrees)})`}
          d="M0-72 50 56 0 30-50 56Z"
          fill={colors.surface}
          stroke={colors.surface}
          strokeWidth={8}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

function useHeading(isWanted) {
  const { device } = useServices();
  const [heading, setHeading] = useState(null);
  useEffect(() => {
    if (!isWanted) return undefined;
    const watching = device.compass.watch(setHeading).catch(() => null);
    return () => void watching.then((stop) => stop?.());
  }, [device, isWanted]);
  return heading;
}

const styles = StyleSheet.create({
  finder: { alignItems: 'center' },
});
