import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RentalCard } from '../../components/operator/RentalCard';
import { SearchBox } from '../../components/operator/SearchBox';
import { CardList } from '../../components/ui/CardList';
import { Column } from '../../components/ui/Column';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { StatusView } from '../../components/ui/StatusView';
import { useRentals } from '../../queries/rentals';

export function RentalSearchScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const query = useRentals({ search });

  const header = (
    <Column>
      <SearchBox label={t('rentals.searchBy')} onSearch={setSearch} inputMode="email" autoFocus />
    </Column>
  );
  return (
    <ScreenLayout title={t('rentals.find')}>
      <CardList
        query={query}
        header={header}
        empty={
          <StatusView
            icon="magnify"
            title={t(search ? 'operator.noMatch' : 'rentals.find')}
            body={t('rentals.searchHint')}
          />
        }
        cardShape={{ pills: 1 }}
        renderCard={(rental) => <RentalCard rental={rental} />}
      />
    </ScreenLayout>
  );
}
