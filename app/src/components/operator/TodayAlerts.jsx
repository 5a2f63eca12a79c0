import { alertText } from '@paddlehatch/rules';
import { useLinkTo, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenAlerts } from '../../queries/alerts';
import { alertPath } from '../../utils/routes';
import { joinLines, joinWithDots } from '../../utils/texts';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DividedList } from '../ui/DividedList';
import { ListItem } from '../ui/ListItem';
import { AlertNotice } from './AlertNotice';
import { CallRenterButton } from './CallRenterButton';

/** Every urgent alert, or else the most pressing one, and the way to the rest. */
export function TodayAlerts({ total }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: alerts = [], hasNextPage, fetchNextPage } = useOpenAlerts();
  const urgent = alerts.filter((alert) => alert.urgent);

  const mayHaveMoreUrgent = hasNextPage && urgent.length === alerts.length;
  useEffect(() => {
    if (mayHaveMoreUrgent) fetchNextPage();
  }, [mayHaveMoreUrgent, alerts.length, fetchNextPage]);

  return (
    <>
      {urgent.length > 0 && (
        <Card tone="danger">
          <DividedList>
            {urgent.map((alert) => (
              <UrgentAlertItem key={alert.id} alert={alert} />
            ))}
          </DividedList>
        </Card>
      )}
      {urgent.length === 0 && alerts.length > 0 && (
        <AlertNotice key={alerts[0].id} alert={alerts[0]} />
      )}
      {total > Math.max(urgent.length, 1) && (
        <Button
          variant="outline"
          icon="bell-outline"
          label={t('operator.allAlerts', { alerts: total })}
          onPress={() => navigation.navigate('Alerts')}
        />
      )}
    </>
  );
}

function UrgentAlertItem({ alert }) {
  const { t } = useTranslation();
  const linkTo = useLinkTo();
  const { title, place, advice, lastPosition } = alertText(t, alert);
  return (
    <ListItem
      icon={alert.acknowledgedAt ? 'eye-check-outline' : 'alert'}
      tone="danger"
      title={joinWithDots(title, alert.renter?.name)}
      detail={joinLines(alert.reportText && advice, lastPosition ?? place)}
      onPress={() => linkTo(`/${alertPath(alert)}`)}
      action={<CallRenterButton isUrgent renter={alert.renter} />}
    />
  );
}
