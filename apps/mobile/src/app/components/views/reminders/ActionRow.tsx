import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../theme';
import { Button, type ButtonAction } from '../../ui/buttons/Button';
import { PressableScale } from '../../ui/buttons/PressableScale';

interface ActionRowProps {
  leading: ReactNode;
  /** An <IconButton>. */
  trailing: ReactNode;
  /** Below `children`, and wider: it extends under `trailing`. */
  details?: ReactNode;
  /** Buttons at the bottom. */
  actions: readonly ButtonAction[];
  onPress(): void;
  children: ReactNode;
}

/** Unlike <ListRow>, it keeps its buttons outside the pressable, where screen readers reach them. */
export function ActionRow({
  leading,
  trailing,
  details,
  actions,
  onPress,
  children,
}: ActionRowProps) {
  return (
    <View style={styles.row}>
      <PressableScale onPress={onPress} style={styles.summary}>
        {leading}
        <View style={styles.text}>
          <View style={styles.heading}>{children}</View>
          {details}
        </View>
      </PressableScale>
      <View style={styles.trailing}>{trailing}</View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} variant="secondary" style={styles.action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  summary: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  heading: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingRight: sizes.touchTarget + spacing.xs,
  },
  trailing: { position: 'absolute', top: spacing.md, right: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
});
