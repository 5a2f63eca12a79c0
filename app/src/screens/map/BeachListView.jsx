import { useTranslation } from 'react-i18next';

import { FlagPill } from '../../components/beach/FlagPill';
import { LockerRows } from '../../components/map/LockerRows';
import { Card } from '../../components/ui/Card';
import { CardList } from '../../components/ui/CardList';
import { Column } from '../../components/ui/Column';
import { Hero } from '../../components/ui/Hero';
import { RoundButton } from '../../components/ui/RoundButton';
import { Row } from '../../components/ui/Row';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { StatusView } from '../../components/ui/StatusView';
import { Typography } from '../../components/ui/Typography';
import { colors } from '../../theme';

function beachesByName(lockers) {
  const beaches = new Map();
  for (const locker of lockers) {
    if (!beaches.has(locker.beachId)) beaches.set(locker.beachId, { ...locker.beach, lockers: [] });
    beaches.get(locker.beachId).lockers.push(locker);
  }
  return [...beaches.values()].sort((one, other) => one.name.localeCompare(other.name));
}

export function BeachListView({ query, onShowMap, onChoose, children }) {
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
        <Typography variant="heading">{beach.name}</Typography>
        <FlagPill flag={beach.flag} />
      </Row>
      <LockerRows lockers={beach.lockers} onChoose={onChoose} />
    </Card>
  );

  return (
    <ScreenLayout heroColor={colors.primary}>
      <CardList
        query={query}
        entries={beachesByName(query.data?.lockers ?? [])}
        header={header}
        empty={<StatusView icon="beach" title={t('map.empty')} body={t('map.emptyDetail')} />}
        renderCard={renderCard}
      />
    </ScreenLayout>
  );
}
