import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../../theme';
import { TONE_COLORS, type TextTone } from './AppText';
import type { Icon } from './icon';

interface IconBadgeProps {
  icon: Icon;
  size?: number;
  tone?: TextTone;
}

/** A decorative icon on a round background. */
export function IconBadge({
  icon: BadgeIcon,
  size = sizes.avatar,
  tone = 'default',
}: IconBadgeProps) {
  return (
    <View aria-hidden style={[styles.badge, { width: size, height: size }]}>
      <BadgeIcon size={Math.round(size * 0.46)} color={TONE_COLORS[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.highlight,
  },
});
