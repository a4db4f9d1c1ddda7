import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { AppText } from '../../ui/elements/AppText';
import { ProgressBar } from '../../ui/elements/ProgressBar';
import type { SyncStatus } from './describe-sync-status';

export function SyncStatusDetails({ status: { details, fraction } }: { status: SyncStatus }) {
  return (
    <>
      {details.map((detail) => (
        <AppText key={detail} variant="caption" tone="muted" style={styles.detail}>
          {detail}
        </AppText>
      ))}
      {fraction !== undefined && (
        <View style={styles.progress}>
          <ProgressBar fraction={fraction} accessibilityLabel="Sync progress" />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  detail: { marginTop: spacing.xs },
  progress: { marginTop: spacing.sm },
});
