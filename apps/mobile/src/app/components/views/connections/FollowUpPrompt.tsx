import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { logFollowUp } from '../../../../client/connections/log-follow-up';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useAccount } from '../../../providers/contexts';
import { useToast } from '../../../providers/ToastProvider';
import { spacing } from '../../../theme';
import { Button } from '../../ui/buttons/Button';
import { IconButton } from '../../ui/buttons/IconButton';
import type { CardEntry } from '../../ui/elements/card-entries';

interface FollowUpPromptProps {
  connectionId: string;
  /** The email, phone or social entry that the user opened. */
  entry: CardEntry;
  onClose(): void;
}

/** A footer and not a toast, which would expire while the user is in the other app. */
export function FollowUpPrompt({ connectionId, entry, onClose }: FollowUpPromptProps) {
  const account = useAccount();
  const showToast = useToast();

  const saveFollowUp = useAsyncAction(async () => {
    const channel = entry.kind === 'social' ? `on ${entry.label}` : `by ${entry.kind}`;
    await logFollowUp(account, connectionId, `Followed up ${channel}`);
    onClose();
    showToast({ message: 'Follow-up logged' });
  });

  return (
    <View style={styles.row}>
      <Button
        icon={Check}
        label="Log follow-up"
        isLoading={saveFollowUp.isRunning}
        onPress={saveFollowUp.run}
        style={styles.button}
      />
      <IconButton icon={X} label="Don’t log a follow-up" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  button: { flex: 1 },
});
