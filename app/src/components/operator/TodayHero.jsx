import { moneyText } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { colors } from '../../theme';
import { joinWithDots } from '../../utils/texts';
import { Hero } from '../ui/Hero';
import { RoundButton } from '../ui/RoundButton';
import { Row } from '../ui/Row';
import { Typography } from '../ui/Typography';

export function TodayHero({ today }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const buttons = (
    <Row>
      <RoundButton
        variant="onDark"
        icon="chart-bar"
        label={t('takings.title')}
        onPress={() => navigation.navigate('Takings')}
      />
      <RoundButton
        variant="onDark"
        icon="magnify"
        label={t('rentals.find')}
        onPress={() => navigation.navigate('RentalSearch')}
      />
    </Row>
  );
  const takings = today?.takings.map((amount) => moneyText(amount, i18n.language)).join(' + ');

  return (
    <Hero
      eyebrow={t('time.today')}
      title={today ? t('operator.peopleOut', { count: today.people }) : t('tabs.Operator')}
      end={buttons}>
      {today && (
        <Typography variant="small" color={colors.textOnPrimaryMuted}>
          {joinWithDots(
            t('operator.boards', { count: today.afloat }),
            t('operator.lockersFree', today.lockers),
            takings,
          )}
        </Typography>
      )}
    </Hero>
  );
}
