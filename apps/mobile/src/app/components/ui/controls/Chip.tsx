import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../theme';
import { PressableScale } from '../buttons/PressableScale';
import { AppText, TONE_COLORS } from '../elements/AppText';
import type { Icon } from '../elements/icon';

interface ChipProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon?: Icon;
  trailingIcon?: Icon;
  isSelected?: boolean;
  onPress(): void;
}

/** A 36-point pill inside a 44-point target: a tag, filter or option. */
export function Chip({
  label,
  accessibilityLabel = label,
  icon: LeadingIcon,
  trailingIcon: TrailingIcon,
  isSelected,
  onPress,
}: ChipProps) {
  const tone = isSelected ? 'onLight' : 'default';
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {LeadingIcon && <LeadingIcon size={16} color={TONE_COLORS[tone]} />}
        <AppText variant="smallStrong" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {TrailingIcon && <TrailingIcon size={16} color={TONE_COLORS[tone]} />}
      </View>
    </PressableScale>
  );
}

/** Wraps chips onto as many lines as they need. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  target: { maxWidth: '100%', minWidth: sizes.touchTarget, paddingVertical: spacing.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: colors.light, backgroundColor: colors.light },
  label: { flexShrink: 1 },
});
