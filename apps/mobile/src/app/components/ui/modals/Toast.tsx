import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MAX_PINNED_FONT_SCALE, motion, radii, sizes, spacing } from '../../../theme';
import { Button, type ButtonAction } from '../buttons/Button';
import { AppText, MaxFontScaleContext, TONE_COLORS } from '../elements/AppText';

/** Keeps the header's buttons within reach while a toast is shown. */
const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'error';
  /** Replaces the icon: an <Avatar>, for example. */
  leading?: ReactNode;
  /** Truncates a message that ends with a name, so that it covers no QR code. */
  maxLineCount?: number;
  action?: ButtonAction;
}

export function Toast({
  message,
  tone = 'success',
  leading,
  maxLineCount,
  action,
  onDismiss,
}: ToastOptions & { onDismiss(): void }) {
  const insets = useSafeAreaInsets();
  const ToneIcon = tone === 'error' ? CircleAlert : CircleCheck;

  function handleActionPress() {
    onDismiss();
    action?.onPress();
  }

  return (
    <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
      <View style={[styles.container, { top: insets.top + HEADER_HEIGHT }]}>
        <Animated.View
          entering={FadeInUp.duration(motion.transitionDurationMs)}
          style={styles.toast}
        >
          <Pressable
            role="alert"
            accessibilityHint="Dismisses this message"
            onPress={onDismiss}
            style={styles.body}
          >
            <View>{leading ?? <ToneIcon size={sizes.icon} color={TONE_COLORS[tone]} />}</View>
            <AppText variant="smallStrong" numberOfLines={maxLineCount} style={styles.message}>
              {message}
            </AppText>
          </Pressable>
          {action && <Button {...action} variant="secondary" onPress={handleActionPress} />}
        </Animated.View>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.maxContentWidth - 2 * spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderFocused,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  message: { flex: 1 },
});
