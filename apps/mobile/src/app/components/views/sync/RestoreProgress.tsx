import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useAccount } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { EmptyState } from '../../ui/elements/EmptyState';
import { Screen } from '../../ui/layout/Screen';
import { ReauthenticationCard } from '../sign-in/ReauthenticationCard';
import { useSyncStatus } from './use-sync-status';

export function RestoreProgress({ onSkip }: { onSkip(): void }) {
  const { syncEngine } = useAccount();
  const status = useSyncStatus();
  const hasProblem = status.kind === 'problem';

  const footer = (
    <>
      {hasProblem && <Button label="Try again" onPress={syncEngine.syncNow} />}
      <Button label="Continue without waiting" variant="plain" onPress={onSkip} />
    </>
  );
  return (
    <Screen footer={footer}>
      {hasProblem ? (
        <EmptyState icon={CloudAlert} title={status.title} message={status.advice} />
      ) : (
        <EmptyState
          isLoading
          title="Restoring…"
          message={status.details[0] ?? 'Keep Wellmet open'}
        />
      )}
      <ReauthenticationCard />
    </Screen>
  );
}
