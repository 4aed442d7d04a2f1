import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../../config/theme';
import { useTapGuard } from '../../context/useTapGuard';

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET },
  dimmed: { opacity: 0.55 },
});

// Whatever can be pressed: a role, a thumb-sized target, and a sign that it was.
export function Tap({ style, label, role = 'button', onPress, isRepeatable, ...props }) {
  const guarded = useTapGuard();
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...props}
      onPress={guarded(onPress, isRepeatable)}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}
