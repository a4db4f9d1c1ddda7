import { StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../../theme';
import { PressableScale } from '../buttons/PressableScale';
import type { Icon } from '../elements/icon';

interface InputButtonProps {
  icon: Icon;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
}

export function InputButton({ icon: ButtonIcon, label, onPress }: InputButtonProps) {
  return (
    <PressableScale aria-label={label} onPress={onPress} style={styles.button}>
      <ButtonIcon size={sizes.icon} color={colors.textMuted} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -spacing.sm,
  },
});
