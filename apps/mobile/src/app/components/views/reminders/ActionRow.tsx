import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../theme';
import { Button, type ButtonAction } from '../../ui/buttons/Button';
import { PressableScale } from '../../ui/buttons/PressableScale';

interface ActionRowProps {
  leading: ReactNode;
  /** An <IconButton>. */
  trailing: ReactNode;
  /** Buttons below the text. */
  actions: readonly ButtonAction[];
  onPress(): void;
  children: ReactNode;
}

/** A list row with buttons. Unlike in <ListRow>, they lie outside the pressable area, where screen readers reach them. */
export function ActionRow({ leading, trailing, actions, onPress, children }: ActionRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <PressableScale onPress={onPress} style={styles.summary}>
          {leading}
          <View style={styles.text}>{children}</View>
        </PressableScale>
        {trailing}
      </View>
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
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  summary: { flex: 1, flexDirection: 'row', gap: spacing.md, minHeight: sizes.touchTarget },
  text: { flex: 1, justifyContent: 'center' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
});
