import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { Copy } from './Copy';
import { RoundButton } from './RoundButton';

export function TopBar({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <RoundButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
      <Copy role="heading" variant="action" numberOfLines={2}>
        {title}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.side,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
});
