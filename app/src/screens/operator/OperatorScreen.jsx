import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertNotice } from '../../components/operator/AlertNotice';
import { FlagCard } from '../../components/operator/FlagCard';
import { LockerStatusCard } from '../../components/operator/LockerStatusCard';
import { OpenReportCard } from '../../components/operator/OpenReportCard';
import { RentalCard } from '../../components/operator/RentalCard';
import { SearchBox } from '../../components/operator/SearchBox';
import { TodayHero } from '../../components/operator/TodayHero';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/CardList';
import { Chip } from '../../components/ui/Chip';
import { Column } from '../../components/ui/Column';
import { Row } from '../../components/ui/Row';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { StatusView } from '../../components/ui/StatusView';
import { useOpenAlerts } from '../../queries/alerts';
import { useBeaches } from '../../queries/beaches';
import { useFleet } from '../../queries/fleet';
import { useRentals } from '../../queries/rentals';
import { useOpenReports } from '../../queries/reports';
import { useToday } from '../../queries/today';
import { colors } from '../../theme';

// The keys keep a recycled card from carrying an open sheet over to another entry.
const LISTS = {
  rentals: {
    icon: 'waves',
    card: (rental, open) => <RentalCard rental={rental} onPress={() => open('Rental')} />,
  },
  beaches: {
    icon: 'beach',
    card: (beach, open) => <FlagCard key={beach.id} beach={beach} onPress={() => open('Beach')} />,
  },
  lockers: {
    icon: 'locker',
    card: (locker, open) => (
      <LockerStatusCard key={locker.id} locker={locker} onPress={() => open('Locker')} />
    ),
  },
  reports: {
    icon: 'message-check-outline',
    card: (report) => <OpenReportCard key={report.id} report={report} />,
  },
};
const SEARCHABLE = ['beaches', 'lockers'];
const SEARCH_FROM_LENGTH = 10;

export function OperatorScreen({ navigation }) {
  const { t } = useTranslation();
  const [list, setList] = useState('beaches');
  const [search, setSearch] = useState('');
  const { data: today } = useToday();
  const mostUrgent = useOpenAlerts().data?.[0];
  const queries = {
    rentals: useRentals({}, { enabled: list === 'rentals' }),
    beaches: useBeaches({ search }, { enabled: list === 'beaches' }),
    lockers: useFleet({ search }, { enabled: list === 'lockers' }),
    reports: useOpenReports({ enabled: list === 'reports' }),
  };
  const query = queries[list];

  function showList(name) {
    setList(name);
    setSearch('');
  }

  const isSearchable =
    SEARCHABLE.includes(list) && (search !== '' || query.data?.length >= SEARCH_FROM_LENGTH);
  const header = (
    <>
      <TodayHero today={today} />
      <Column>
        {mostUrgent && <AlertNotice key={mostUrgent.id} alert={mostUrgent} />}
        {today?.openAlerts > 1 && (
          <Button
            variant="outline"
            icon="bell-outline"
            label={t('operator.allAlerts', { alerts: today.openAlerts })}
            onPress={() => navigation.navigate('Alerts')}
          />
        )}
        <Row>
          {Object.keys(LISTS).map((name) => (
            <Chip
              key={name}
              label={t(`${name}.title`)}
              selected={name === list}
              onPress={() => showList(name)}
            />
          ))}
        </Row>
        {isSearchable && <SearchBox key={list} label={t('operator.search')} onSearch={setSearch} />}
      </Column>
    </>
  );
  const empty = search ? (
    <StatusView icon="magnify" title={t('operator.noMatch')} />
  ) : (
    <StatusView
      icon={LISTS[list].icon}
      title={t(`${list}.empty`)}
      body={t(`${list}.emptyDetail`)}
    />
  );

  return (
    <ScreenLayout heroColor={colors.primary}>
      <CardList
        query={query}
        header={header}
        empty={empty}
        footer={
          list === 'beaches' && (
            <Button
              variant="outline"
              icon="plus"
              label={t('beaches.add')}
              onPress={() => navigation.navigate('BeachForm', {})}
            />
          )
        }
        renderCard={(entry) =>
          LISTS[list].card(entry, (screen) => navigation.navigate(screen, { id: entry.id }))
        }
      />
    </ScreenLayout>
  );
}
