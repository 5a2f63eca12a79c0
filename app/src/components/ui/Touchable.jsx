import { Pressable, StyleSheet } from 'react-native';

/** Whatever can be pressed: it has a role, and it shows the press. */
export function Touchable({ role = 'button', onPress, style, ...props }) {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
});
