import { useNavigation, usePreventRemove } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Users from 'lucide-react-native/icons/users';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { EmptyState } from '../../ui/elements/EmptyState';
import { ProgressBar } from '../../ui/elements/ProgressBar';
import { Screen } from '../../ui/layout/Screen';

interface ImportProgressProps {
  step: 'reading' | 'saving';
  fileName: string;
  fraction: number;
}

export function ImportProgress({ step, fileName, fraction }: ImportProgressProps) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const isSaving = step === 'saving';
  const title = isSaving ? 'Adding people' : 'Reading your file';

  usePreventRemove(isSaving, async ({ data }) => {
    const shouldStop = await requestConfirmation({
      title: 'Stop importing?',
      message: 'The people added so far stay. Import the file again to add the rest.',
      confirmLabel: 'Stop',
      cancelLabel: 'Keep importing',
      isDestructive: true,
    });
    if (shouldStop) navigation.dispatch(data.action);
  });

  return (
    <Screen title="Import">
      <EmptyState icon={isSaving ? Users : FileText} title={title} message={fileName}>
        <ProgressBar fraction={fraction} accessibilityLabel={title} />
      </EmptyState>
    </Screen>
  );
}
