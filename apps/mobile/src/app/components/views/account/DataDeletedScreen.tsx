import Check from 'lucide-react-native/icons/check';
import type { ErasureScope } from '../../../../client/account-deletion/erase-local-data';
import { Button } from '../../ui/buttons/Button';
import { EmptyState } from '../../ui/elements/EmptyState';
import { Screen } from '../../ui/layout/Screen';

const RESULTS: Record<ErasureScope, { title: string; message: string }> = {
  everywhere: {
    title: 'Your data is deleted',
    message:
      'Your account is gone from this phone and from Wellmet’s servers. If you pay for Pro, cancel it in the App Store.',
  },
  thisPhone: {
    title: 'Deleted from this phone',
    message:
      'Your account and any cloud copy may still be on Wellmet’s servers. To remove them, sign in again and choose Delete all data.',
  },
};

export function DataDeletedScreen({ scope, onDone }: { scope: ErasureScope; onDone(): void }) {
  return (
    <Screen footer={<Button label="Done" onPress={onDone} />}>
      <EmptyState icon={Check} {...RESULTS[scope]} />
    </Screen>
  );
}
