import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, tones } from '../../theme';

export function ReportPhoto({ source }) {
  const { t } = useTranslation();
  // Cached in memory only, so that no renter's photo stays on an operator's phone.
  return (
    <Image
      accessible
      alt={t('report.photo')}
      source={source}
      cachePolicy="memory"
      contentFit="contain"
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({
  photo: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radius.tile,
    backgroundColor: tones.neutral.tint,
  },
});
