import { distanceText, metresBetween } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';

import { FlagPill } from '../../components/beach/FlagPill';
import { AVAILABILITY_LOOKS, offerText } from '../../components/map/availability';
import { Card } from '../../components/ui/Card';
import { CardList } from '../../components/ui/CardList';
import { Column } from '../../components/ui/Column';
import { Hero } from '../../components/ui/Hero';
import { ListItem } from '../../components/ui/ListItem';
import { RoundButton } from '../../components/ui/RoundButton';
import { Row } from '../../components/ui/Row';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { StatusView } from '../../components/ui/StatusView';
import { Typography } from '../../components/ui/Typography';
import { useOwnPosition } from '../../hooks/useOwnPosition';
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
  const { t, i18n } = useTranslation();
  const position = useOwnPosition();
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
      {beach.lockers.map((locker) => (
        <ListItem
          key={locker.id}
          {...AVAILABILITY_LOOKS[locker.availability]}
          title={locker.name}
          detail={offerText(t, locker)}
          end={
            position && (
              <Typography variant="pill">
                {distanceText(metresBetween(position, locker), i18n.language)}
              </Typography>
            )
          }
          onPress={() => onChoose(locker)}
        />
      ))}
    </Card>
  );

  return (
    <ScreenLayout heroColor={colors.primary}>
      <CardList
        query={query}
        entries={beachesByName(query.data?.lockers ?? [])}
        header={header}
        hidesAge
        empty={<StatusView icon="beach" title={t('map.empty')} body={t('map.emptyDetail')} />}
        cardShape={{ hasTitle: true, rows: 3, hasIcons: true }}
        renderCard={renderCard}
      />
    </ScreenLayout>
  );
}
