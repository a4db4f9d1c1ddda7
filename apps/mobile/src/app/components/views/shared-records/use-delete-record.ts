import { useNavigation } from '@react-navigation/native';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { useAccount } from '../../../providers/contexts';

/** An action that asks `question`, deletes the record and closes the screen. */
export function useDeleteRecord(
  collectionName: 'places' | 'recommendations',
  id: string,
  question: { title: string; message: string },
) {
  const navigation = useNavigation();
  const collection = useAccount().records[collectionName];
  const requestConfirmation = useConfirm();

  return useAsyncAction(
    async () => {
      const options = { ...question, confirmLabel: 'Delete', isDestructive: true };
      if (!(await requestConfirmation(options))) return;
      await collection.delete(id);
      navigation.goBack();
    },
    { storageFailed: 'That wasn’t deleted. Free up some space on your phone and try again.' },
  );
}
