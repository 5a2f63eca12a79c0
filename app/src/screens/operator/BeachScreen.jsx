import { useTranslation } from 'react-i18next';

import { FlagCard } from '../../components/operator/FlagCard';
import { HistoryCard } from '../../components/operator/HistoryCard';
import { RentalCard } from '../../components/operator/RentalCard';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/CardList';
import { Column } from '../../components/ui/Column';
import { Notice } from '../../components/ui/Notice';
import { QueryStatusScreen } from '../../components/ui/QueryStatusScreen';
import { Row } from '../../components/ui/Row';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { Typography } from '../../components/ui/Typography';
import { useBeach } from '../../queries/beaches';
import { useRentals } from '../../queries/rentals';

export function BeachScreen({ navigation, route }) {
  const { id } = route.params;
  const { t } = useTranslation();
  const query = useBeach(id);
  const afloat = useRentals({ beachId: id });

  const beach = query.data;
  if (!beach) return <QueryStatusScreen title={t('beaches.beach')} query={query} />;

  const header = (
    <Column>
      <FlagCard beach={beach} />
      <Typography variant="heading">
        {t(beach.flag === 'red' ? 'beaches.recall' : 'water.title.calm')}
      </Typography>
    </Column>
  );
  const footer = (
    <>
      <Row>
        <Button
          grow
          variant="outline"
          icon="plus"
          label={t('lockers.add')}
          onPress={() => navigation.navigate('LockerForm', { beachId: id })}
        />
        <Button
          grow
          variant="outline"
          icon="pencil-outline"
          label={t('beaches.edit')}
          onPress={() => navigation.navigate('BeachForm', { beach })}
        />
      </Row>
      <HistoryCard events={beach.events} />
    </>
  );
  return (
    <ScreenLayout title={t('beaches.beach')}>
      <CardList
        query={afloat}
        header={header}
        footer={footer}
        empty={<Notice tone="info" icon="waves" body={t('rentals.empty')} />}
        renderCard={(rental) => <RentalCard rental={rental} />}
      />
    </ScreenLayout>
  );
}
