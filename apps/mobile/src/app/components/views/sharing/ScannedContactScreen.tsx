import type { MetPersonForm } from '@wellmet/core';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import {
  mergeScannedContact,
  saveScannedContact,
} from '../../../../client/sharing/save-met-person';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useDiscardGuard } from '../../../hooks/use-discard-guard';
import type { ScreenProps } from '../../../navigation/route-params';
import { useAccount } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { Banner } from '../../ui/elements/Banner';
import { Screen } from '../../ui/layout/Screen';
import { DuplicateBanner } from './DuplicateBanner';
import { MetPersonNameField, MetPersonNoteField } from './MetPersonFields';
import { ScannedCardPreview } from './ScannedCardPreview';
import { useDuplicate } from './use-duplicate';
import { useMetPersonForm } from './use-met-person-form';

/** Previews a card from a code or an invite link. Nothing is saved until the user confirms. */
export function ScannedContactScreen({ navigation, route }: ScreenProps<'ScannedContact'>) {
  const { payload, isFromLink = false } = route.params;
  const { contact, problems } = payload;
  const account = useAccount();
  const { duplicate, rejectDuplicate } = useDuplicate(contact);
  const { control, handleSubmit, formState } = useMetPersonForm({
    displayName: contact.displayName || duplicate?.cardSnapshot.displayName,
    notes: contact.notes,
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  async function storeContact(form: MetPersonForm): Promise<string> {
    if (!duplicate) return (await saveScannedContact(account, { ...contact, ...form })).id;
    const meetup = isFromLink ? undefined : { note: form.notes };
    await mergeScannedContact(account, duplicate.id, { ...contact, notes: undefined }, meetup);
    return duplicate.id;
  }

  const saveContact = useAsyncAction(async (form: MetPersonForm) => {
    const connectionId = await storeContact(form);
    void notificationAsync(NotificationFeedbackType.Success);
    disableDiscardGuard();
    navigation.replace('ConnectionDetail', { connectionId });
  });

  return (
    <Screen
      title="Their card"
      themeId={contact.themeId}
      footer={
        <Button
          label={duplicate ? 'Update connection' : 'Save connection'}
          isLoading={saveContact.isRunning}
          onPress={handleSubmit(saveContact.run)}
        />
      }
    >
      {duplicate && (
        <DuplicateBanner
          connection={duplicate}
          isMeetupLogged={!isFromLink}
          onReject={rejectDuplicate}
        />
      )}
      {!duplicate && contact.displayName === '' && (
        <MetPersonNameField
          control={control}
          autoFocus
          hint="Their code has a link, but no name."
        />
      )}
      <ScannedCardPreview contact={contact} control={control} />
      {problems.length > 0 && (
        <Banner tone="warning" title="Some details were left out" message={problems.join('\n')} />
      )}
      {!(duplicate && isFromLink) && <MetPersonNoteField control={control} />}
    </Screen>
  );
}
