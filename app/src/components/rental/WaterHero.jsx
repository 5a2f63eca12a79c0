import { distanceText, MINUTE } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { isAfter } from 'date-fns/isAfter';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useClockValue } from '../../hooks/useClockValue';
import { useRental } from '../../stores/services';
import { colors, space } from '../../theme';
import { zoneOf } from '../../tracking/emergency';
import { shortSpanText } from '../../utils/texts';
import { FlagPill } from '../beach/FlagPill';
import { Hero } from '../ui/Hero';
import { RoundButton } from '../ui/RoundButton';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';
import { WayFinder } from './WayFinder';

export function WaterHero({ booking, emergency, color }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t(`water.title.${emergency ?? 'calm'}`);
  useAnnouncement(emergency && title);

  return (
    <Hero color={color}>
      <Row apart>
        <View style={styles.title}>
          <RoundButton
            variant="onDark"
            icon="chevron-down"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
          <Typography
            role="heading"
            variant={emergency ? 'title' : 'action'}
            color={colors.textOnPrimary}>
            {title}
          </Typography>
        </View>
        {!emergency && <FlagPill flag={booking.beach.flag} />}
      </Row>
      <WayFinder booking={booking} isEmergency={Boolean(emergency)} />
      <View style={styles.figures}>
        <DistanceFigure limitM={booking.maxDistanceM} />
        <TimeFigure endAt={booking.endAt} />
      </View>
    </Hero>
  );
}

function DistanceFigure({ limitM }) {
  const { t, i18n } = useTranslation();
  const distanceM = useRental((rental) => rental.range.fix?.distanceM);
  const isBeyond = useRental((rental) => zoneOf(rental) === 'beyond');
  if (distanceM === undefined) return <HeroFigure figure="–" caption={t('water.finding')} />;

  const caption = isBeyond ? t('water.past', { pastM: distanceM - limitM }) : t('water.fromLocker');
  return <HeroFigure figure={distanceText(distanceM, i18n.language)} caption={caption} />;
}

function TimeFigure({ endAt }) {
  const { t } = useTranslation();
  const isOver = useClockValue((now) => isAfter(now, endAt));
  // Rounded away from the end, so that it never reads "0 min".
  const minutes = useClockValue(
    (now) => Math.ceil(Math.abs(differenceInMilliseconds(endAt, now)) / MINUTE) || 1,
  );
  return (
    <HeroFigure
      atEnd
      figure={shortSpanText(t, minutes)}
      caption={t(isOver ? 'water.over' : 'water.left', { endAt })}
    />
  );
}

function HeroFigure({ figure, caption, atEnd }) {
  const align = atEnd && styles.atEnd;
  return (
    <View accessible style={styles.figure}>
      <Typography
        variant="figure"
        color={colors.textOnPrimary}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={align}>
        {figure}
      </Typography>
      <Typography variant="small" color={colors.textOnPrimary} style={align}>
        {caption}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: space.xs },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.md, maxWidth: '100%' },
  figure: { flex: 1 },
  atEnd: { textAlign: 'right' },
});
