import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, size, space, tones } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export function Stepper({ label, value, min, max, disabled, onChange }) {
  const { t } = useTranslation();
  const step = (icon, name, to) => {
    const isOff = disabled || to < min || to > max;
    return (
      <Touchable
        aria-label={t(name, { label })}
        disabled={isOff}
        onPress={() => onChange(to)}
        style={styles.step}>
        <Icon name={icon} color={isOff ? colors.borderStrong : colors.primary} />
      </Touchable>
    );
  };

  return (
    <Row apart>
      <Typography aria-hidden variant="strong">
        {label}
      </Typography>
      <View style={styles.steps}>
        {step('minus', 'common.fewer', value - 1)}
        <Typography
          aria-label={`${label}: ${value}`}
          aria-live="polite"
          variant="action"
          centered
          style={styles.value}>
          {value}
        </Typography>
        {step('plus', 'common.more', value + 1)}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  step: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: tones.info.tint,
  },
  value: { minWidth: space.xxl },
});
