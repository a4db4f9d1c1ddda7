import { StyleSheet, View } from 'react-native';
import { useCardTheme } from '../../../providers/contexts';
import { colors, radii, sizes } from '../../../theme';
import type { Icon } from '../elements/icon';
import { PressableScale } from './PressableScale';

interface IconButtonProps {
  icon: Icon;
  /** Read by screen readers. */
  label: string;
  isActive?: boolean;
  isDisabled?: boolean;
  /** Shows a dot. State its meaning in `label` too. */
  hasIndicator?: boolean;
  onPress(): void;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  isActive,
  isDisabled,
  hasIndicator,
  onPress,
}: IconButtonProps) {
  const { accent } = useCardTheme();
  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isActive && styles.active]}
    >
      <ButtonIcon size={sizes.icon} color={isActive ? colors.textOnLight : colors.text} />
      {hasIndicator && <View style={[styles.indicator, { backgroundColor: accent }]} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  active: { backgroundColor: colors.light },
  indicator: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 12,
    height: 12,
    borderRadius: radii.pill,
  },
});
