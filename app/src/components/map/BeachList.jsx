import { useTranslation } from 'react-i18next';

import { colors } from '../../theme';
import { Card } from '../Card';
import { CardList } from '../CardList';
import { Column } from '../Column';
import { Copy } from '../Copy';
import { FlagPill } from '../FlagPill';
import { Frame } from '../Frame';
import { Hero } from '../Hero';
import { RoundButton } from '../RoundButton';
import { Row } from '../Row';
import { Spotlight } from '../Spotlight';
import { LockerRows } from './LockerRows';

function beachesByName(lockers) {
  const beaches = new Map();
  for (const locker of lockers) {
    if (!beaches.has(locker.beachId)) beaches.set(locker.beachId, { ...locker.beach, lockers: [] });
    beaches.get(locker.beachId).lockers.push(locker);
  }
  return [...beaches.values()].sort((one, other) => one.name.localeCompare(other.name));
}

export function BeachList({ query, onShowMap, onChoose, children }) {
  const { t } = useTranslation();
  const toMap = onShowMap && (
    <RoundButton icon="map-outline" label={t('map.showMap')} onPress={onShowMap} />
  );
  const header = (
    <>
      <Hero eyebrow={t('bookings.find')} title={t('map.beaches')} end={toMap} />
      <Column>{children}</Column>
    </>
  );
  const renderCard = (beach) => (
    <Card>
      <Row apart>
        <Copy variant="heading">{beach.name}</Copy>
        <FlagPill flag={beach.flag} />
      </Row>
      <LockerRows lockers={beach.lockers} onChoose={onChoose} />
    </Card>
  );

  return (
    <Frame heroColor={colors.navy}>
      <CardList
        query={query}
        entries={beachesByName(query.data?.lockers ?? [])}
        header={header}
        empty={<Spotlight icon="beach" title={t('map.empty')} body={t('map.emptyDetail')} />}
        renderCard={renderCard}
      />
    </Frame>
  );
}
