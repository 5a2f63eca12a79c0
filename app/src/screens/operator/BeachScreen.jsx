import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Column } from '../../components/Column';
import { Copy } from '../../components/Copy';
import { Frame } from '../../components/Frame';
import { Notice } from '../../components/Notice';
import { NotLoadedScreen } from '../../components/NotLoadedScreen';
import { FlagCard } from '../../components/operator/FlagCard';
import { HistoryCard } from '../../components/operator/HistoryCard';
import { RentalCard } from '../../components/operator/RentalCard';
import { Row } from '../../components/Row';
import { useOperatorList, useOperatorRecord } from '../../hooks/useOperator';

export function BeachScreen({ navigation, route }) {
  const { id } = route.params;
  const { t } = useTranslation();
  const query = useOperatorRecord('beach', id);
  const afloat = useOperatorList('rentals', { beachId: id });

  const beach = query.data;
  if (!beach) return <NotLoadedScreen title={t('beaches.beach')} query={query} />;

  const header = (
    <Column>
      <FlagCard beach={beach} />
      <Copy variant="heading">
        {t(beach.flag === 'red' ? 'beaches.recall' : 'water.title.calm')}
      </Copy>
    </Column>
  );
  const footer = (
    <>
      <Row>
        <Button
          fills
          variant="outline"
          icon="plus"
          label={t('lockers.add')}
          onPress={() => navigation.navigate('LockerForm', { beachId: id })}
        />
        <Button
          fills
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
    <Frame title={t('beaches.beach')}>
      <CardList
        query={afloat}
        header={header}
        footer={footer}
        empty={<Notice tone="navy" icon="waves" body={t('rentals.empty')} />}
        renderCard={(rental) => (
          <RentalCard
            rental={rental}
            onPress={() => navigation.navigate('Rental', { id: rental.id })}
          />
        )}
      />
    </Frame>
  );
}
