import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { LESSON_PICTURES } from '../../components/drawings/lessonPictures';
import { LaunchTips } from '../../components/rental/LaunchTips';
import { Button } from '../../components/ui/Button';
import { PageTitle } from '../../components/ui/PageTitle';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Touchable } from '../../components/ui/Touchable';
import { Typography } from '../../components/ui/Typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBooking } from '../../queries/bookings';
import { useProfile, useRecordLessonSeen } from '../../queries/profile';
import { radius, size } from '../../theme';

const CARDS = Object.keys(LESSON_PICTURES);
const LAST_PAGE = CARDS.length;

export function LessonScreen({ navigation, route }) {
  const { bookingId, startsAtTips } = route.params;
  const { data: booking } = useBooking(bookingId);
  return <LessonView booking={booking} startsAtTips={startsAtTips} onDone={navigation.goBack} />;
}

export function LessonView({ booking, startsAtTips, onDone }) {
  const { t } = useTranslation();
  const { data: profile } = useProfile();
  const recordSeen = useRecordLessonSeen();
  const [page, setPage] = useState(startsAtTips ? LAST_PAGE : 0);
  const card = CARDS[page];
  useAnnouncement(card && t(`lesson.${card}.title`));

  function finish() {
    if (!profile.lessonSeenAt) recordSeen.mutate();
    onDone();
  }

  const otherCards = (
    <Row noWrap>
      {CARDS.filter((other) => other !== card).map((other) => (
        <Touchable
          key={other}
          aria-label={t(`lesson.${other}.title`)}
          onPress={() => setPage(CARDS.indexOf(other))}
          style={styles.thumbnail}>
          <Picture card={other} borderRadius={radius.tile} />
        </Touchable>
      ))}
    </Row>
  );

  if (!card) {
    return (
      <Screen
        key="tips"
        title={t('briefing.tips')}
        footer={<Button label={t('briefing.done')} onPress={finish} />}>
        <LaunchTips booking={booking} />
        {otherCards}
      </Screen>
    );
  }

  const footer = (
    <Row noWrap>
      <Button variant="outline" label={t('lesson.skip')} onPress={() => setPage(LAST_PAGE)} />
      <Button grow label={t('lesson.next')} onPress={() => setPage(page + 1)} />
    </Row>
  );
  const count = (
    <Typography variant="small">
      {t('lesson.count', { page: page + 1, pages: CARDS.length })}
    </Typography>
  );
  return (
    <Screen title={t('lesson.title')} titleEnd={count} footer={footer}>
      <Picture card={card} borderRadius={radius.card} />
      <PageTitle title={t(`lesson.${card}.title`)} />
      <Typography>{t(`lesson.${card}.detail`)}</Typography>
      {otherCards}
    </Screen>
  );
}

function Picture({ card, borderRadius }) {
  return (
    <View aria-hidden style={[styles.picture, { borderRadius }]}>
      <SvgXml xml={LESSON_PICTURES[card]} width="100%" height="100%" />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 342 / 240, overflow: 'hidden' },
  thumbnail: { flex: 1, justifyContent: 'center', minHeight: size.target },
});
