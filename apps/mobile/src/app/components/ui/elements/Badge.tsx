import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme';
import { AppText, TONE_COLORS, type TextTone } from './AppText';
import type { Icon } from './icon';

interface BadgeProps {
  label: string;
  icon?: Icon;
  tone?: TextTone;
}

/** A short label that cannot be pressed, such as "Pro" or a tag in a list row. */
export function Badge({ label, icon: BadgeIcon, tone = 'default' }: BadgeProps) {
  return (
    <View style={styles.badge}>
      {BadgeIcon && <BadgeIcon size={12} color={TONE_COLORS[tone]} />}
      <AppText variant="captionStrong" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.highlight,
  },
  label: { flexShrink: 1 },
});
