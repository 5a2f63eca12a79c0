import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/CardList';
import { Column } from '../../components/Column';
import { Frame } from '../../components/Frame';
import { RentalCard } from '../../components/operator/RentalCard';
import { SearchBox } from '../../components/operator/SearchBox';
import { Spotlight } from '../../components/Spotlight';
import { useOperatorList } from '../../hooks/useOperator';

export function RentalSearchScreen({ navigation }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useOperatorList('rentals', { search });

  const header = (
    <Column>
      <SearchBox label={t('rentals.searchBy')} onSearch={setSearch} inputMode="email" autoFocus />
    </Column>
  );
  return (
    <Frame title={t('rentals.find')}>
      <CardList
        query={query}
        header={header}
        empty={
          <Spotlight
            icon="magnify"
            title={t(search ? 'operator.noMatch' : 'rentals.find')}
            body={t('rentals.searchHint')}
          />
        }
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
