import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/use-announcement';
import { colors, radii, sizes, spacing } from '../../../theme';
import { AppText } from '../elements/AppText';

export interface FieldFrameProps {
  label: string;
  /** Screen readers still read the label. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** The label above an input, and its error or hint below. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="smallStrong" tone="muted" style={styles.text}>
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <AppText role="alert" variant="small" tone="error" style={styles.text}>
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" tone="muted" style={styles.text}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export const inputBoxStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceSubtle,
  },
  focused: { borderColor: colors.borderFocused },
  invalid: { borderColor: colors.textError },
});

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  text: { paddingHorizontal: spacing.lg },
});
