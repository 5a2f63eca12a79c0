import { KIT_ITEMS } from '@paddlehatch/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radius, space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Typography } from '../ui/Typography';
import { KitDrawing } from './KitDrawing';

/** The kit side by side. With `onToggle`, each item is a checkbox. */
export function KitRow({ items = KIT_ITEMS, ticked, onToggle }) {
  const { t } = useTranslation();
  const size = useWindowDimensions().width < 375 ? 39 : 52;

  return (
    <View style={styles.row}>
      {items.map((item) => {
        const content = (
          <>
            <KitDrawing item={item} size={size} />
            <Typography variant="small">{t(`kit.${item}.short`)}</Typography>
          </>
        );
        if (!onToggle) {
          return (
            <View key={item} style={styles.item}>
              {content}
            </View>
          );
        }
        return (
          <Touchable
            key={item}
            role="checkbox"
            aria-label={t(`kit.${item}.name`)}
            aria-checked={ticked.includes(item)}
            onPress={() => onToggle(item)}
            style={styles.item}>
            {content}
            {ticked.includes(item) && (
              <View style={styles.tick}>
                <Icon name="check-circle" color={colors.success} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  item: { flexGrow: 1, alignItems: 'center', gap: space.xs },
  tick: {
    position: 'absolute',
    top: -space.xs,
    right: 0,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
});
