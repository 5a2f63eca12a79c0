import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CurrentBookingBar } from '../components/bookings/CurrentBookingBar';
import { Icon } from '../components/ui/Icon';
import { Touchable } from '../components/ui/Touchable';
import { Typography } from '../components/ui/Typography';
import { useToday } from '../queries/today';
import { colors, radius, size, space } from '../theme';

const ICONS = {
  Map: 'map-outline',
  Bookings: 'ticket-confirmation-outline',
  Profile: 'account-outline',
  Operator: 'lifebuoy',
};

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const paddingBottom = Math.max(insets.bottom, space.md);

  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
      style={[styles.dock, { paddingBottom }]}>
      <CurrentBookingBar />
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? colors.accent : colors.textOnPrimaryMuted;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}>
              <Icon name={ICONS[name]} size={24} color={color} />
              <Typography variant="tab" color={color}>
                {t(`tabs.${name}`)}
              </Typography>
              {name === 'Operator' && <UrgentBadge />}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

function UrgentBadge() {
  const { t } = useTranslation();
  const count = useToday().data?.urgentAlerts;
  if (!count) return null;
  return (
    <View style={styles.badge}>
      <Typography
        aria-label={t('operator.urgentAlerts', { count })}
        variant="tab"
        color={colors.textOnPrimary}>
        {count}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: space.sm,
    paddingTop: space.sm,
    paddingHorizontal: space.side,
    backgroundColor: colors.background,
  },
  bar: {
    flexDirection: 'row',
    height: size.tabBar,
    paddingHorizontal: space.xs,
    borderRadius: radius.hero,
    backgroundColor: colors.primary,
  },
  badge: {
    position: 'absolute',
    top: space.sm,
    left: '55%',
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.danger,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
