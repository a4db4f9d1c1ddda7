import type { MetPersonForm } from '@wellmet/core';
import { saveMetPerson } from '../../../../client/sharing/save-met-person';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useDiscardGuard } from '../../../hooks/use-discard-guard';
import type { ScreenProps } from '../../../navigation/route-params';
import { useAccount } from '../../../providers/contexts';
import { useToast } from '../../../providers/ToastProvider';
import { Button } from '../../ui/buttons/Button';
import { AppText } from '../../ui/elements/AppText';
import { Screen } from '../../ui/layout/Screen';
import { MetPersonNameField, MetPersonNoteField } from './MetPersonFields';
import { useMetPersonForm } from './use-met-person-form';

/** Returns to the code after saving, ready for the next person. */
export function MetPersonScreen({ navigation }: ScreenProps<'MetPerson'>) {
  const account = useAccount();
  const showToast = useToast();
  const { control, handleSubmit, formState } = useMetPersonForm();
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  const savePerson = useAsyncAction(async (form: MetPersonForm) => {
    await saveMetPerson(account, form);
    disableDiscardGuard();
    navigation.goBack();
    showToast({ message: `You met ${form.displayName}`, maxLineCount: 2 });
  });

  return (
    <Screen
      title="Who you met"
      footer={
        <Button
          label="Save connection"
          isLoading={savePerson.isRunning}
          onPress={handleSubmit(savePerson.run)}
        />
      }
    >
      <AppText variant="small" tone="muted" isCentered>
        They have your card. Jot down who they are while it’s fresh.
      </AppText>
      <MetPersonNameField control={control} autoFocus />
      <MetPersonNoteField control={control} />
    </Screen>
  );
}
