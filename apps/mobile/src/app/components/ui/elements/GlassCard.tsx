import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../../../theme';

const HAS_BLUR = Platform.OS === 'ios';

/** Too costly for list rows; use <ListRow> there. */
export function GlassCard({ style, children, ...viewProps }: ViewProps) {
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {HAS_BLUR && <BlurView tint="dark" intensity={50} style={StyleSheet.absoluteFill} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: HAS_BLUR ? colors.surfaceTint : colors.surface,
    overflow: 'hidden',
  },
});
