import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, space } from '../../theme';
import { Copy } from '../Copy';
import { FlagPill } from '../FlagPill';
import { Hero } from '../Hero';
import { RoundButton } from '../RoundButton';
import { Row } from '../Row';
import { DistanceFigure } from './DistanceFigure';
import { RangeDial } from './RangeDial';
import { TimeFigure } from './TimeFigure';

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
          <Copy role="heading" variant={emergency ? 'title' : 'action'} color={colors.white}>
            {title}
          </Copy>
        </View>
        {!emergency && <FlagPill flag={booking.beach.flag} />}
      </Row>
      <RangeDial booking={booking} color={color} isUrgent={Boolean(emergency)} />
      <View style={styles.figures}>
        <DistanceFigure limitM={booking.beach.maxDistanceM} />
        <TimeFigure endAt={booking.endAt} />
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: space.xs },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.md, maxWidth: '100%' },
});
