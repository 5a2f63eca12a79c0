import { moneyText } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../../theme';
import { Hero } from '../ui/Hero';
import { RoundButton } from '../ui/RoundButton';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';

export function TodayHero({ today }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const takings = today?.takings.map((amount) => moneyText(amount, i18n.language)).join(' + ');
  const figures = {
    lockersFree: today && `${today.lockers.free} / ${today.lockers.total}`,
    openReports: today?.openReports,
    takings: takings === '' ? 0 : takings,
  };

  return (
    <Hero
      eyebrow={t('time.today')}
      title={today ? t('operator.afloat', { afloat: today.afloat }) : t('tabs.Operator')}
      end={
        <RoundButton
          variant="onDark"
          icon="magnify"
          label={t('rentals.find')}
          onPress={() => navigation.navigate('RentalSearch')}
        />
      }>
      <Row>
        {Object.entries(figures).map(([name, figure]) => (
          <View key={name} accessible style={styles.figure}>
            <Typography variant="action" color={colors.textOnPrimary}>
              {figure ?? '–'}
            </Typography>
            <Typography variant="small" color={colors.textOnPrimaryMuted}>
              {t(`operator.${name}`)}
            </Typography>
          </View>
        ))}
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexGrow: 1,
    maxWidth: '100%',
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.primaryRaised,
  },
});
