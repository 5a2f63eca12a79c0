import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOperatorAction } from '../../hooks/useOperator';
import { useServices, useSession } from '../../hooks/useServices';
import { dotted } from '../../utils/texts';
import { Button } from '../Button';
import { Card } from '../Card';
import { Copy } from '../Copy';
import { FactRow } from '../FactRow';
import { FailureNotice } from '../FailureNotice';
import { Pill } from '../Pill';
import { CATEGORY_ICONS } from '../report/CategoryField';
import { ReportPhoto } from '../report/ReportPhoto';
import { Row } from '../Row';
import { renterName } from './rentalTexts';

export function OpenReportCard({ report }) {
  const { t } = useTranslation();
  const { serverUrl } = useServices();
  const navigation = useNavigation();
  const token = useSession((session) => session.token);
  const resolve = useOperatorAction((operator) => operator.resolveReport(report.id));
  const { category, cause, text, photoUrl, previousRental } = report;
  const toRental = (id) => (id ? () => navigation.navigate('Rental', { id }) : undefined);

  return (
    <Card title={dotted(report.beachName, report.lockerName)}>
      <Row>
        <Pill
          tone={category === 'safety' ? 'red' : 'gold'}
          icon={CATEGORY_ICONS[category]}
          label={t(`report.categories.${category}`)}
        />
        {report.items.map((item) => (
          <Pill key={item} tone="grey" label={t(`kit.${item}.name`)} />
        ))}
      </Row>
      {cause && <Copy variant="small">{t(`reports.causes.${cause}`)}</Copy>}
      {text ? <Copy>{text}</Copy> : null}
      {photoUrl && (
        <ReportPhoto
          source={{ uri: serverUrl + photoUrl, headers: { Authorization: `Bearer ${token}` } }}
        />
      )}
      <FactRow
        icon="account-outline"
        title={renterName(t, report.renter)}
        detail={t('reports.reportedAt', { at: report.createdAt })}
        onPress={toRental(report.bookingId)}
      />
      {previousRental && (
        <FactRow
          icon="history"
          tone="grey"
          title={renterName(t, previousRental.renter)}
          detail={t('reports.previous', { at: previousRental.closedAt })}
          onPress={toRental(previousRental.id)}
        />
      )}
      <FailureNotice error={resolve.error} />
      <Button
        variant="outline"
        icon="check"
        label={t('reports.resolve')}
        busy={resolve.isPending}
        onPress={resolve.mutate}
      />
    </Card>
  );
}
