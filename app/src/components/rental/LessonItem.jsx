import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListItem } from '../ui/ListItem';

export function LessonItem({ bookingId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListItem
      icon="school-outline"
      title={t('lesson.title')}
      detail={t('lesson.offer')}
      onPress={() => navigation.navigate('Lesson', { bookingId })}
    />
  );
}
