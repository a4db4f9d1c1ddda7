import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../theme';
import { AppText, TONE_COLORS } from '../elements/AppText';
import type { Icon } from '../elements/icon';
import { PressableScale } from './PressableScale';

const VARIANT_TONES = {
  primary: 'onLight',
  secondary: 'default',
  danger: 'error',
  plain: 'default',
} as const;

export interface ButtonAction {
  label: string;
  icon?: Icon;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  isLoading?: boolean;
  onPress(): void;
}

interface ButtonProps extends ButtonAction {
  /** A screen has one `primary` button. */
  variant?: keyof typeof VARIANT_TONES;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon: ButtonIcon,
  accessibilityLabel = label,
  variant = 'primary',
  isLoading,
  isDisabled,
  onPress,
  style,
}: ButtonProps) {
  const tone = VARIANT_TONES[variant];
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading ? (
        <ActivityIndicator color={TONE_COLORS[tone]} />
      ) : (
        ButtonIcon && <ButtonIcon size={sizes.icon} color={TONE_COLORS[tone]} />
      )}
      <AppText
        variant={variant === 'primary' ? 'bodyStrong' : 'smallStrong'}
        tone={tone}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  primary: { minHeight: sizes.control, backgroundColor: colors.light },
  secondary: { borderWidth: 1, borderColor: colors.borderStrong, backgroundColor: colors.surface },
  danger: { borderWidth: 1, borderColor: colors.textError, backgroundColor: colors.surface },
  plain: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
