import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../../../hooks/use-is-text-large';
import { colors, spacing } from '../../../theme';
import { CenteredHeading, type CenteredHeadingProps } from './CenteredHeading';
import type { Icon } from './icon';
import { IconBadge } from './IconBadge';

interface EmptyStateProps extends CenteredHeadingProps {
  icon?: Icon;
  /** Shows a spinner instead of the icon. */
  isLoading?: boolean;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Fills the free space of a screen that is empty, loading or has failed. */
export function EmptyState({ title, message, icon, isLoading, children }: EmptyStateProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.container, isTextLarge && styles.largeTextContainer]}>
      {isLoading ? (
        <ActivityIndicator size="large" color={colors.text} />
      ) : (
        icon && !isTextLarge && <IconBadge icon={icon} size={72} />
      )}
      <CenteredHeading title={title} message={message} />
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  largeTextContainer: { paddingHorizontal: 0 },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.sm },
});
