import { reportFields } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useResolveReport } from '../../queries/reports';
import { useServices, useSession } from '../../stores/services';
import { joinWithDots } from '../../utils/texts';
import { CATEGORY_ICONS } from '../report/CategoryField';
import { ReportPhoto } from '../report/ReportPhoto';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListItem } from '../ui/ListItem';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Row } from '../ui/Row';
import { TextPromptSheet } from '../ui/TextPromptSheet';
import { Typography } from '../ui/Typography';
import { renterName } from './rentalTexts';

export function ReportCard({ report }) {
  const { t } = useTranslation();
  const { serverUrl } = useServices();
  const navigation = useNavigation();
  const token = useSession((session) => session.token);
  const [isResolving, setIsResolving] = useState(false);
  const closeSheet = () => setIsResolving(false);
  const resolve = useResolveReport(report.id, { onSuccess: closeSheet });
  const { category, cause, text, photoUrl, previousRental } = report;
  const toRental = (id) => (id ? () => navigation.navigate('Rental', { id }) : undefined);

  return (
    <Card title={joinWithDots(report.beachName, report.lockerName)}>
      <Row>
        <Pill
          tone={category === 'safety' ? 'danger' : 'warning'}
          icon={CATEGORY_ICONS[category]}
          label={t(`report.categories.${category}`)}
        />
        {report.items.map((item) => (
          <Pill
            key={item}
            tone="neutral"
            label={joinWithDots(
              t(`kit.${item}.name`),
              t(report.missing.includes(item) ? 'kitProblem.missing' : 'kitProblem.damaged'),
            )}
          />
        ))}
        {report.safeToUse === false && <Pill tone="danger" label={t('kitProblem.unsafe')} />}
      </Row>
      {cause && <Typography variant="small">{t(`reports.causes.${cause}`)}</Typography>}
      {text ? <Typography>{text}</Typography> : null}
      {photoUrl && (
        <ReportPhoto
          source={{ uri: serverUrl + photoUrl, headers: { Authorization: `Bearer ${token}` } }}
        />
      )}
      <ListItem
        icon="account-outline"
        title={renterName(t, report.renter)}
        detail={t('reports.reportedAt', { at: report.createdAt })}
        onPress={toRental(report.bookingId)}
      />
      {previousRental && (
        <ListItem
          icon="history"
          tone="neutral"
          title={renterName(t, previousRental.renter)}
          detail={t('reports.previous', { at: previousRental.closedAt })}
          onPress={toRental(previousRental.id)}
        />
      )}
      {report.status === 'resolved' ? (
        <Notice
          tone="success"
          icon="check"
          title={t('reports.statuses.resolved')}
          body={report.note}
        />
      ) : (
        <Button
          variant="outline"
          icon="check"
          label={t('reports.resolve')}
          onPress={() => setIsResolving(true)}
        />
      )}
      {isResolving && (
        <TextPromptSheet
          title={t('reports.resolve')}
          fieldLabel={t('reports.note')}
          schema={reportFields.text}
          label={t('reports.resolveConfirm')}
          action={resolve}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
