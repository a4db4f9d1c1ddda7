import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme';

export const IsInRowGroupContext = createContext(false);

/** Puts several <ListRow>s or <SwitchRow>s on one surface. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View style={styles.group}>
      <IsInRowGroupContext value>{children}</IsInRowGroupContext>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
