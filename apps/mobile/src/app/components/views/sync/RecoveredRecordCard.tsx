import { connectionSchema, getRecoveredText, type RecoveredRecord } from '@wellmet/core';
import { StyleSheet, View } from 'react-native';
import {
  getRestorableValue,
  restoreRecoveredRecord,
} from '../../../../client/sync/restore-recovered-record';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { useAccount } from '../../../providers/contexts';
import { useToast } from '../../../providers/ToastProvider';
import { spacing } from '../../../theme';
import { Button } from '../../ui/buttons/Button';
import { AppText } from '../../ui/elements/AppText';
import { ListRow } from '../../ui/elements/ListRow';

const KIND_TITLES: Partial<Record<string, string>> = {
  meetups: 'Meetup note',
  reminders: 'Reminder',
  recommendations: 'Recommendation',
};

function getTitle({ collectionName, value }: RecoveredRecord): string {
  const name = connectionSchema.safeParse(value).data?.cardSnapshot.displayName ?? value.name;
  return typeof name === 'string' ? name : (KIND_TITLES[collectionName] ?? 'Note');
}

export function RecoveredRecordCard({ recovered }: { recovered: RecoveredRecord }) {
  const account = useAccount();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const title = getTitle(recovered);
  const text = getRecoveredText(recovered);

  const restore = useAsyncAction(async () => {
    await restoreRecoveredRecord(account, recovered);
    showToast({ message: `${title} restored` });
  });
  const share = useAsyncAction(() => account.services.shareSheet.shareText(text));
  const discard = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard for good?',
      message: 'This is the last copy.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await account.records.recoveredRecords.delete(recovered.id);
  });
  const mainAction = getRestorableValue(account, recovered)
    ? { label: 'Restore', onPress: restore.run }
    : { label: 'Share text', onPress: share.run };

  return (
    <ListRow title={title}>
      <AppText selectable variant="small" tone="muted" style={styles.text}>
        {text || 'No notes'}
      </AppText>
      <View style={styles.actions}>
        <Button
          {...mainAction}
          accessibilityLabel={`${mainAction.label}: ${title}`}
          variant="secondary"
        />
        <Button
          label="Discard"
          accessibilityLabel={`Discard: ${title}`}
          variant="plain"
          onPress={discard.run}
        />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
});
