import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TodayAlerts } from '../../components/operator/TodayAlerts';
import { TodayHero } from '../../components/operator/TodayHero';
import { Chip } from '../../components/ui/Chip';
import { Row } from '../../components/ui/Row';
import { ScreenLayout } from '../../components/ui/ScreenLayout';
import { useToday } from '../../queries/today';
import { colors } from '../../theme';
import { AfloatList, BeachesList, BookedList, LockersList, ReportsList } from './OperatorLists';

const LISTS = {
  rentals: AfloatList,
  booked: BookedList,
  beaches: BeachesList,
  lockers: LockersList,
  reports: ReportsList,
};

export function OperatorScreen() {
  const { t } = useTranslation();
  const [listName, setListName] = useState('rentals');
  const { data: today } = useToday();
  const List = LISTS[listName];

  return (
    <ScreenLayout heroColor={colors.primary}>
      <List hero={<TodayHero today={today} />}>
        <TodayAlerts total={today?.openAlerts} />
        <Row>
          {Object.keys(LISTS).map((name) => (
            <Chip
              key={name}
              compact
              label={t(`${name}.title`)}
              selected={name === listName}
              onPress={() => setListName(name)}
            />
          ))}
        </Row>
      </List>
    </ScreenLayout>
  );
}
