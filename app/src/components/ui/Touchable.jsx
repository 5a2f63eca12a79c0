import { Pressable, StyleSheet } from 'react-native';

import { useServices } from '../../stores/services';

/** Whatever can be pressed. It takes a double tap as one unless it `repeats`. */
export function Touchable({ role = 'button', repeats, onPress, style, ...props }) {
  const { isSecondTap } = useServices();

  function handlePress({ nativeEvent }) {
    if (repeats || !isSecondTap(nativeEvent)) onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
