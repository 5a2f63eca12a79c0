// The lists of the Operator tab. Each scrolls together with the tab's `hero` and its `children`.
// A card's key keeps a recycled one from carrying an open sheet over to another entry.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AfloatMap } from '../../components/operator/AfloatMap';
import { FlagCard } from '../../components/operator/FlagCard';
import { LockerStatusCard } from '../../components/operator/LockerStatusCard';
import { OpenReportCard } from '../../components/operator/OpenReportCard';
import { RentalCard } from '../../components/operator/RentalCard';
import { SearchBox } from '../../components/operator/SearchBox';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/CardList';
import { Column } from '../../components/ui/Column';
import { StatusView } from '../../components/ui/StatusView';
import { useBeaches } from '../../queries/beaches';
import { useFleet } from '../../queries/fleet';
import { useRentals } from '../../queries/rentals';
import { useOpenReports } from '../../queries/reports';

const SEARCH_FROM_LENGTH = 10;

export function AfloatList({ hero, children }) {
  const query = useRentals({});
  return (
    <CardList
      query={query}
      hero={hero}
      header={
        <Column>
          {children}
          <AfloatMap rentals={query.data ?? []} />
        </Column>
      }
      empty={<EmptyList name="rentals" icon="waves" />}
      renderCard={(rental) => <RentalCard rental={rental} />}
    />
  );
}

export function BeachesList({ hero, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const query = useBeaches({ search });
  return (
    <CardList
      query={query}
      hero={hero}
      header={
        <Column>
          {children}
          <ListSearch query={query} search={search} onSearch={setSearch} />
        </Column>
      }
      empty={<EmptyList name="beaches" icon="beach" search={search} />}
      footer={
        <Button
          variant="outline"
          icon="plus"
          label={t('beaches.add')}
          onPress={() => navigation.navigate('BeachForm', {})}
        />
      }
      renderCard={(beach) => (
        <FlagCard
          key={beach.id}
          beach={beach}
          onPress={() => navigation.navigate('Beach', { id: beach.id })}
        />
      )}
    />
  );
}

export function LockersList({ hero, children }) {
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const query = useFleet({ search });
  return (
    <CardList
      query={query}
      hero={hero}
      header={
        <Column>
          {children}
          <ListSearch query={query} search={search} onSearch={setSearch} />
        </Column>
      }
      empty={<EmptyList name="lockers" icon="locker" search={search} />}
      renderCard={(locker) => (
        <LockerStatusCard
          key={locker.id}
          locker={locker}
          onPress={() => navigation.navigate('Locker', { id: locker.id })}
        />
      )}
    />
  );
}

export function ReportsList({ hero, children }) {
  return (
    <CardList
      query={useOpenReports()}
      hero={hero}
      header={<Column>{children}</Column>}
      empty={<EmptyList name="reports" icon="message-check-outline" />}
      renderCard={(report) => <OpenReportCard key={report.id} report={report} />}
    />
  );
}

function ListSearch({ query, search, onSearch }) {
  const { t } = useTranslation();
  const isLong = query.data?.length >= SEARCH_FROM_LENGTH;
  return isLong || search !== '' ? (
    <SearchBox label={t('operator.search')} onSearch={onSearch} />
  ) : null;
}

function EmptyList({ name, icon, search }) {
  const { t } = useTranslation();
  if (search) return <StatusView icon="magnify" title={t('operator.noMatch')} />;
  return <StatusView icon={icon} title={t(`${name}.empty`)} body={t(`${name}.emptyDetail`)} />;
}
