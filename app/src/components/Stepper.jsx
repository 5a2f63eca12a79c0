import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, size, space, tones } from '../theme';
import { Copy } from './Copy';
import { Icon } from './Icon';
import { Row } from './Row';
import { Tap } from './Tap';

export function Stepper({ label, value, min, max, onChange }) {
  const { t } = useTranslation();
  const step = (icon, name, to) => {
    const isPastEnd = to < min || to > max;
    return (
      <Tap
        aria-label={t(name, { label })}
        disabled={isPastEnd}
        onPress={() => onChange(to)}
        style={styles.step}>
        <Icon name={icon} color={isPastEnd ? colors.chipEdge : colors.navy} />
      </Tap>
    );
  };

  return (
    <Row apart>
      <Copy aria-hidden variant="strong">
        {label}
      </Copy>
      <View style={styles.steps}>
        {step('minus', 'common.fewer', value - 1)}
        <Copy
          aria-label={`${label}: ${value}`}
          aria-live="polite"
          variant="action"
          centered
          style={styles.value}>
          {value}
        </Copy>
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
    backgroundColor: tones.navy.tint,
  },
  value: { minWidth: space.xxl },
});
