import type { CardFields } from '@wellmet/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  createCardSnapshot,
  createConnection,
} from '../../../../client/connections/create-connection';
import { editConnectionCard } from '../../../../client/connections/edit-connection-card';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useDiscardGuard } from '../../../hooks/use-discard-guard';
import { useRecord } from '../../../hooks/use-records';
import type { ScreenProps } from '../../../navigation/route-params';
import { useAccount } from '../../../providers/contexts';
import { useToast } from '../../../providers/ToastProvider';
import { Button } from '../../ui/buttons/Button';
import { AppText } from '../../ui/elements/AppText';
import { FormTextField } from '../../ui/inputs/FormTextField';
import { Screen } from '../../ui/layout/Screen';
import { ContactFields } from '../profile/ContactFields';
import { NameFields } from '../profile/NameFields';
import { ThemePicker } from '../profile/ThemePicker';
import { useCardForm } from '../profile/use-card-form';

/** Adds a person who has no app, or edits that person's card. */
export function PersonEditorScreen({ navigation, route }: ScreenProps<'PersonEditor'>) {
  const connectionId = route.params?.connectionId;
  const account = useAccount();
  const showToast = useToast();
  const [initialCard] = useState(useRecord('connections', connectionId)?.cardSnapshot);
  const { control, handleSubmit, formState } = useCardForm(initialCard ?? {});
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);
  const themeId = useWatch({ control, name: 'themeId' });

  const saveCard = useAsyncAction(
    async (card: CardFields) => {
      if (connectionId) {
        await editConnectionCard(account, connectionId, card, initialCard);
        disableDiscardGuard();
        return navigation.goBack();
      }
      const cardSnapshot = createCardSnapshot(account, card);
      const { id } = await createConnection(account, { cardSnapshot, creationSource: 'manual' });
      disableDiscardGuard();
      navigation.replace('ConnectionDetail', { connectionId: id });
    },
    { connectionDeleted: 'This person was deleted on another phone.' },
  );
  const showFormError = () =>
    showToast({ message: 'Check the highlighted fields.', tone: 'error' });

  return (
    <Screen
      title={connectionId ? 'Edit card' : 'Add a person'}
      themeId={themeId}
      footer={
        <Button
          label="Save"
          isLoading={saveCard.isRunning}
          onPress={handleSubmit(saveCard.run, showFormError)}
        />
      }
    >
      {!connectionId && (
        <AppText variant="small" tone="muted" isCentered>
          For someone who isn’t on Wellmet. Only the name is required.
        </AppText>
      )}
      <NameFields control={control} />
      {initialCard?.message ? (
        <FormTextField control={control} name="message" label="Personal message" multiline />
      ) : null}
      <ContactFields control={control} />
      <ThemePicker control={control} />
    </Screen>
  );
}
