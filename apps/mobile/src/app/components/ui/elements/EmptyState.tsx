import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../theme';
import { AppText } from './AppText';
import type { Icon } from './icon';
import { IconBadge } from './IconBadge';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: Icon;
  /** Shows a spinner instead of the icon. */
  isLoading?: boolean;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Fills the free space of a screen that is empty, loading or has failed. */
export function EmptyState({ title, message, icon, isLoading, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {isLoading ? (
        <ActivityIndicator size="large" color={colors.text} />
      ) : (
        icon && <IconBadge icon={icon} size={72} />
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText variant="small" tone="muted" isCentered>
            {message}
          </AppText>
        ) : null}
      </View>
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
  text: { alignSelf: 'stretch', gap: spacing.sm },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.sm },
});
