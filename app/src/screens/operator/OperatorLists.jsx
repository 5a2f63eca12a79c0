// The lists of the Operator tab.
// A card's key keeps a recycled one from carrying an open sheet over to another entry.
import { partyText } from '@paddlehatch/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AfloatMap } from '../../components/operator/AfloatMap';
import { FlagCard } from '../../components/operator/FlagCard';
import { LockerLine } from '../../components/operator/LockerLine';
import { RentalCard } from '../../components/operator/RentalCard';
import { renterName } from '../../components/operator/rentalTexts';
import { ReportCard } from '../../components/operator/ReportCard';
import { SearchBox } from '../../components/operator/SearchBox';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { CardList } from '../../components/ui/CardList';
import { Chip } from '../../components/ui/Chip';
import { Column } from '../../components/ui/Column';
import { DayPicker } from '../../components/ui/DayPicker';
import { DividedList } from '../../components/ui/DividedList';
import { ListItem } from '../../components/ui/ListItem';
import { Row } from '../../components/ui/Row';
import { StatusView } from '../../components/ui/StatusView';
import { useClockValue } from '../../hooks/useClockValue';
import { useBeaches } from '../../queries/beaches';
import { useFleet } from '../../queries/fleet';
import { useRentals } from '../../queries/rentals';
import { useReports } from '../../queries/reports';
import { statusText } from '../../utils/bookingStatus';
import { joinWithDots, phoneDateOf } from '../../utils/texts';

const SEARCH_FROM_LENGTH = 10;

/** Takes entries that come beach by beach, and gives `{id, name, entries}` for each beach. */
function byBeach(entries = []) {
  const beaches = [];
  for (const entry of entries) {
    const { id, name } = entry.beach;
    if (beaches.at(-1)?.id !== id) beaches.push({ id, name, entries: [] });
    beaches.at(-1).entries.push(entry);
  }
  return beaches;
}

/** A list that scrolls together with the tab's `hero` and `children`, and its own `controls`. */
function TabList({ hero, children, controls, ...list }) {
  const header = (
    <Column>
      {children}
      {controls}
    </Column>
  );
  return <CardList hero={hero} header={header} {...list} />;
}

export function AfloatList(tab) {
  const query = useRentals({});
  return (
    <TabList
      query={query}
      {...tab}
      controls={<AfloatMap rentals={query.data ?? []} />}
      empty={<EmptyList name="rentals" icon="waves" />}
      cardShape={{ pills: 1 }}
      renderCard={(rental) => <RentalCard rental={rental} />}
    />
  );
}

export function BookedList(tab) {
  const today = useClockValue(phoneDateOf);
  const [pickedDate, setPickedDate] = useState(null);
  const date = pickedDate ?? today;
  const query = useRentals({ date });
  return (
    <TabList
      query={query}
      entries={byBeach(query.data)}
      {...tab}
      controls={<DayPicker value={date} onChange={setPickedDate} />}
      empty={<EmptyList name="booked" icon="calendar-blank-outline" />}
      cardShape={{ hasTitle: true, rows: 3 }}
      renderCard={({ name, entries }) => (
        <Card title={name}>
          <DividedList>
            {entries.map((rental) => (
              <BookedLine key={rental.id} rental={rental} />
            ))}
          </DividedList>
        </Card>
      )}
    />
  );
}

function BookedLine({ rental }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListItem
      title={joinWithDots(t('time.fromUntil', rental), renterName(t, rental.renter))}
      detail={joinWithDots(rental.locker.name, partyText(t, rental), statusText(t, rental))}
      onPress={() => navigation.navigate('Rental', { id: rental.id })}
    />
  );
}

export function BeachesList(tab) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const query = useBeaches({ search });
  return (
    <TabList
      query={query}
      {...tab}
      controls={<ListSearch query={query} search={search} onSearch={setSearch} />}
      empty={<EmptyList name="beaches" icon="beach" search={search} />}
      footer={
        <Button
          variant="outline"
          icon="plus"
          label={t('beaches.add')}
          onPress={() => navigation.navigate('BeachForm', {})}
        />
      }
      cardShape={{ buttons: 3 }}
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

export function LockersList(tab) {
  const [search, setSearch] = useState('');
  const query = useFleet({ search });
  return (
    <TabList
      query={query}
      {...tab}
      controls={<ListSearch query={query} search={search} onSearch={setSearch} />}
      empty={<EmptyList name="lockers" icon="locker" search={search} />}
      entries={byBeach(query.data)}
      cardShape={{ hasTitle: true, rows: 3 }}
      renderCard={({ name, entries }) => (
        <Card title={name}>
          {entries.map((locker) => (
            <LockerLine key={locker.id} locker={locker} />
          ))}
        </Card>
      )}
    />
  );
}

export function ReportsList(tab) {
  const { t } = useTranslation();
  const [status, setStatus] = useState('open');
  return (
    <TabList
      query={useReports({ status })}
      {...tab}
      controls={
        <Row>
          {['open', 'resolved'].map((each) => (
            <Chip
              key={each}
              label={t(`reports.statuses.${each}`)}
              selected={each === status}
              onPress={() => setStatus(each)}
            />
          ))}
        </Row>
      }
      empty={
        <EmptyList
          name={status === 'open' ? 'reports' : 'resolvedReports'}
          icon="message-check-outline"
        />
      }
      cardShape={{ hasTitle: true, hasIcons: true, buttons: 1 }}
      renderCard={(report) => <ReportCard key={report.id} report={report} />}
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
