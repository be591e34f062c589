import { Pressable, StyleSheet } from 'react-native';

export function Touchable({
  role = 'button',
  disabled = false,
  isBusy = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && !isBusy && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
