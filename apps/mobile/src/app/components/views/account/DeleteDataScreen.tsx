import { usePreventRemove } from '@react-navigation/native';
import { getErrorCode } from '@wellmet/core';
import Archive from 'lucide-react-native/icons/archive';
import CreditCard from 'lucide-react-native/icons/credit-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { deleteAllData } from '../../../../client/account-deletion/delete-all-data';
import { useAsyncAction } from '../../../hooks/use-async-action';
import type { ScreenProps } from '../../../navigation/route-params';
import { useAccount, useAppSession } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { Banner } from '../../ui/elements/Banner';
import { TextField } from '../../ui/inputs/TextField';
import { Screen } from '../../ui/layout/Screen';
import { DeletionFailureDialog } from './DeletionFailureDialog';
import { FactList, type Fact } from './FactList';

const CONFIRMATION_WORD = 'DELETE';

const DELETION_FACTS: Fact[] = [
  {
    icon: Trash,
    title: 'Deleted for good',
    text: 'Your account, card, connections, notes, photos, reminders and places, on this phone and in the cloud.',
  },
  {
    icon: Archive,
    title: 'What stays',
    text: 'Cards and files you’ve shared, your phone’s contacts, reports, and the data on your other phones.',
  },
  {
    icon: CreditCard,
    title: 'Pro isn’t canceled',
    text: 'If you subscribe, cancel in the App Store, or you’ll keep being charged.',
  },
];
const APPLE_FACT: Fact = {
  icon: KeyRound,
  title: 'Apple asks you to sign in',
  text: 'That removes Wellmet from your Apple Account. Your data is deleted even if you cancel there.',
};

export function DeleteDataScreen({ route }: ScreenProps<'DeleteData'>) {
  const { wasInterrupted } = route.params;
  const account = useAccount();
  const session = useAppSession();
  const [typedText, setTypedText] = useState('');
  const [errorCode, setErrorCode] = useState<string>();

  const deleteData = useAsyncAction(async () => {
    Keyboard.dismiss();
    try {
      await deleteAllData(account, session);
    } catch (error) {
      setErrorCode(getErrorCode(error) ?? 'unknown');
    }
  });
  // Leaving would hide a failure, and the user would take the data for deleted.
  usePreventRemove(deleteData.isRunning, () => {});

  const footer = (
    <Button
      label={deleteData.isRunning ? 'Deleting…' : 'Delete everything'}
      variant="danger"
      isDisabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
      isLoading={deleteData.isRunning}
      onPress={deleteData.run}
    />
  );
  return (
    <Screen title="Delete data" footer={footer}>
      {wasInterrupted && (
        <Banner
          tone="warning"
          title="Deleting didn’t finish"
          message="Wellmet was closed too early. Confirm again to finish."
        />
      )}
      <FactList
        facts={DELETION_FACTS.concat(account.services.auth.isAppleUser() ? APPLE_FACT : [])}
      />
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={typedText}
        onChangeText={setTypedText}
        editable={!deleteData.isRunning}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      {errorCode !== undefined && (
        <DeletionFailureDialog errorCode={errorCode} onClose={() => setErrorCode(undefined)} />
      )}
    </Screen>
  );
}
