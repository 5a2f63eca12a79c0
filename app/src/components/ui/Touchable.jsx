import { Pressable, StyleSheet } from 'react-native';

import { useServices } from '../../stores/services';

/** Whatever can be pressed: it has a role, shows the press, and takes a double tap as one. */
export function Touchable({ role = 'button', onPress, style, ...props }) {
  const { isSecondTap } = useServices();

  function handlePress({ nativeEvent }) {
    if (!isSecondTap(nativeEvent)) onPress();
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
