import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/use-announcement';
import { useIsTextLarge } from '../../../hooks/use-is-text-large';
import { colors, radii, sizes, spacing } from '../../../theme';
import { Button, type ButtonAction } from '../buttons/Button';
import { AppText, TONE_COLORS } from './AppText';
import type { Icon } from './icon';

const TONE_ICONS = {
  default: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface BannerProps {
  title: string;
  message?: string;
  tone?: keyof typeof TONE_ICONS;
  icon?: Icon;
  /** The user's next step. */
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function Banner({
  title,
  message,
  tone = 'default',
  icon,
  action,
  secondaryAction,
}: BannerProps) {
  const isTextLarge = useIsTextLarge();
  const BannerIcon = icon ?? TONE_ICONS[tone];
  useAnnouncement(tone === 'warning' || tone === 'error' ? title : undefined);
  return (
    <View role="alert" aria-live="polite" style={styles.banner}>
      {!isTextLarge && (
        <View>
          <BannerIcon size={sizes.icon} color={TONE_COLORS[tone]} />
        </View>
      )}
      <View style={styles.content}>
        <AppText variant="smallStrong" tone={tone}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="small" tone="muted">
            {message}
          </AppText>
        ) : null}
        {action && (
          <View style={styles.actions}>
            <Button {...action} variant="secondary" />
            {secondaryAction && <Button {...secondaryAction} variant="plain" />}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  content: { flex: 1, gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
