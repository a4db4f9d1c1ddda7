import { useIsFocused, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { Button } from '../../ui/buttons/Button';
import { EmptyState } from '../../ui/elements/EmptyState';
import { Screen } from '../../ui/layout/Screen';

interface DeletedRecordScreenProps {
  title: string;
  message?: string;
  /** After the user's own deletion, the screen stays blank while it closes. */
  isDeleting?: boolean;
}

/** Replaces a screen whose record is deleted while it is open, for example by sync. */
export function DeletedRecordScreen({ title, message, isDeleting }: DeletedRecordScreenProps) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  return (
    <Screen title="">
      {isFocused && !isDeleting && (
        <EmptyState icon={Trash} title={title} message={message}>
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
