import { isAtOrAfter, placeText } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FlagPill } from '../../components/beach/FlagPill';
import { CallOperatorButton } from '../../components/bookings/ContactButtons';
import { SceneCard } from '../../components/drawings/SceneCard';
import { PaymentNotice } from '../../components/payments/PaymentNotice';
import { AddTimeTile } from '../../components/rental/WaterTiles';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Notice } from '../../components/ui/Notice';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Screen } from '../../components/ui/Screen';
import { Tile, TileRow } from '../../components/ui/TileRow';
import { Typography } from '../../components/ui/Typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useClockValue } from '../../hooks/useClockValue';
import { useFinishFromBreak } from '../../queries/bookings';
import { flagLooks } from '../../theme';
import { shortSpanText } from '../../utils/texts';

export function BreakView({ booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isFinishing, setIsFinishing] = useState(false);
  const isTimeUp = useClockValue((now) => isAtOrAfter(now, booking.endAt));
  const { id: bookingId, beach } = booking;
  const isGreen = beach.flag === 'green';
  useAnnouncement(t('phases.break'));

  const footer = (
    <Button
      icon="lock-open-variant-outline"
      label={t(isGreen && !isTimeUp ? 'break.goOut' : 'water.getThings')}
      onPress={() => navigation.navigate('Unlock', { bookingId, purpose: 'reopen' })}
    />
  );

  return (
    <Screen title={t('break.yourRental')} titleEnd={<FlagPill flag={beach.flag} />} footer={footer}>
      {!isGreen && (
        <Notice
          icon={flagLooks[beach.flag].icon}
          title={t('break.stayIn')}
          body={t('break.stayInDetail')}
        />
      )}
      <PaymentNotice />
      <SceneCard
        hasParasol
        eyebrow={placeText(booking)}
        title={t('phases.break')}
        detail={t('break.detail')}
        flag={beach.flag}
      />
      <TimeLeftCard booking={booking} />
      <TileRow>
        <AddTimeTile />
        <Tile
          icon="check-circle-outline"
          label={t('break.finish')}
          onPress={() => setIsFinishing(true)}
        />
        <Tile
          icon="message-alert-outline"
          label={t('report.title')}
          onPress={() => navigation.navigate('Report', { bookingId })}
        />
      </TileRow>
      <CallOperatorButton variant="quiet" beach={beach} />
      {isFinishing && <FinishSheet booking={booking} onClose={() => setIsFinishing(false)} />}
    </Screen>
  );
}

function TimeLeftCard({ booking: { startAt, endAt } }) {
  const { t } = useTranslation();
  const minutesLeft = useClockValue((now) =>
    Math.max(0, differenceInMinutes(endAt, now, { roundingMethod: 'ceil' })),
  );
  return (
    <Card>
      <View accessible>
        <Typography variant="figure">
          {minutesLeft > 0 ? shortSpanText(t, minutesLeft) : t('water.timeUp')}
        </Typography>
        {minutesLeft > 0 && <Typography variant="small">{t('water.left', { endAt })}</Typography>}
      </View>
      <ProgressBar share={1 - minutesLeft / differenceInMinutes(endAt, startAt)} />
      <Typography variant="small">{t('break.endsByItself')}</Typography>
    </Card>
  );
}

function FinishSheet({ booking, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const finish = useFinishFromBreak(booking.id, { onSuccess: onClose });

  function fetchThings() {
    onClose();
    navigation.navigate('Unlock', { bookingId: booking.id, purpose: 'return' });
  }

  return (
    <ConfirmSheet
      title={t('break.anythingInside')}
      body={t('break.finishDetail')}
      label={t('break.nothingInside')}
      action={finish}
      onClose={onClose}>
      <Button
        variant="outline"
        icon="bag-personal-outline"
        label={t('break.fetchFirst')}
        onPress={fetchThings}
      />
    </ConfirmSheet>
  );
}
