import { zodResolver } from '@hookform/resolvers/zod';
import { createPlacePayload, hasCoordinates, sharePlaceFormSchema } from '@wellmet/core';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useDiscardGuard } from '../../../hooks/use-discard-guard';
import { useOwnProfile, useRecord } from '../../../hooks/use-records';
import type { ScreenProps } from '../../../navigation/route-params';
import { useAccount } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { ListRow } from '../../ui/elements/ListRow';
import { FormTextField } from '../../ui/inputs/FormTextField';
import { Screen } from '../../ui/layout/Screen';
import { DeletedRecordScreen } from '../shared-records/DeletedRecordScreen';
import { CategoryIcon } from './CategoryIcon';
import { getCategoryStyle } from './place-categories';

export function SharePlaceScreen({ navigation, route }: ScreenProps<'SharePlace'>) {
  const fromUserId = useAccount().userId;
  const fromName = useOwnProfile().displayName;
  const place = useRecord('places', route.params.placeId);
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(sharePlaceFormSchema),
    defaultValues: { message: '' },
    mode: 'onChange',
  });
  useDiscardGuard(formState.isDirty);

  if (!place || !hasCoordinates(place))
    return <DeletedRecordScreen title="This place was deleted" />;
  const { label, themeId } = getCategoryStyle(place.category);
  const showCode = handleSubmit(({ message }) => {
    // The message stays for another edit, but no longer counts as unsaved.
    reset({ message });
    Keyboard.dismiss();
    const payload = createPlacePayload(place, { fromUserId, fromName, message });
    navigation.navigate('PlaceCode', { placeId: place.id, payload });
  });

  return (
    <Screen
      title="Share place"
      themeId={themeId}
      footer={<Button icon={QrCodeIcon} label="Show code" onPress={showCode} />}
    >
      <ListRow
        title={place.name}
        subtitle={label}
        leading={<CategoryIcon category={place.category} />}
      />
      <FormTextField
        control={control}
        name="message"
        label="Message (optional)"
        placeholder="Why should they go?"
        hint="They get the place, its location, your name and this message. Your private note stays with you."
        multiline
      />
    </Screen>
  );
}
