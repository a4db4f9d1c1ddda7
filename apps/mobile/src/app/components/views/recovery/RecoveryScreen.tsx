import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Button } from '../../ui/buttons/Button';
import { EmptyState } from '../../ui/elements/EmptyState';
import { Screen } from '../../ui/layout/Screen';

const TEXT_BY_CAUSE = {
  newerFormat: {
    title: 'Update Wellmet to continue',
    message:
      'Your data was saved by a newer version of Wellmet. It hasn’t been changed, and it will open once you update.',
  },
  storage: {
    title: 'Wellmet couldn’t open your data',
    message: 'Nothing has been deleted. Check that your phone has free space, then try again.',
  },
  erasureFailed: {
    title: 'Deleting didn’t finish',
    message: 'Some of your data is still on this phone. Try again to remove it.',
  },
  unexpected: {
    title: 'Something went wrong',
    message: 'Your saved connections and notes are safe on this phone.',
  },
};

export function RecoveryScreen({
  cause,
  onRetry,
}: {
  cause: keyof typeof TEXT_BY_CAUSE;
  onRetry(): void;
}) {
  return (
    <Screen footer={<Button label="Try again" onPress={onRetry} />}>
      <EmptyState icon={LifeBuoy} {...TEXT_BY_CAUSE[cause]} />
    </Screen>
  );
}
