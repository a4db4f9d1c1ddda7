import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { ToastOutlet } from '../../../providers/ToastProvider';
import { colors, MAX_FONT_SCALE, motion, spacing } from '../../../theme';
import { MaxFontScaleContext } from '../elements/AppText';
import { IsInRowGroupContext } from '../elements/RowGroup';

interface OverlayProps {
  alignment: 'center' | 'flex-end';
  /** A tap on the scrim, Android's back button or VoiceOver's escape gesture. */
  onClose(): void;
  children: ReactNode;
}

/** A scrim over the whole window, shown while mounted. */
export function Overlay({ alignment, onClose, children }: OverlayProps) {
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  useEffect(() => Keyboard.dismiss(), []);

  // A link or a notification can open a screen above the one that owns this overlay.
  if (!isScreenFocused) return null;

  const content = (
    <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onClose} style={styles.scrim}>
      <Pressable aria-hidden accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        entering={FadeIn.duration(motion.transitionDurationMs / 2)}
        style={[
          styles.content,
          { justifyContent: alignment, marginTop: insets.top, marginBottom: insets.bottom },
        ]}
      >
        {/* The overlay's owner may be in a row group or a footer. */}
        <IsInRowGroupContext value={false}>
          <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
        </IsInRowGroupContext>
      </Animated.View>
      <ToastOutlet />
    </KeyboardAvoidingView>
  );

  // UIKit refuses to present a <Modal> while another is open or closing; window overlays stack.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1, alignItems: 'center', padding: spacing.lg, pointerEvents: 'box-none' },
});
