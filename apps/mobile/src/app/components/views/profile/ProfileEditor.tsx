import { isCardWithinSizeLimit, toJpegDataUri, type CardFields, type Profile } from '@wellmet/core';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { getOwnProfile, saveOwnProfile } from '../../../../client/profile/own-profile';
import { pickPhoto, type EncodedPhoto } from '../../../../client/profile/pick-photo';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useDiscardGuard } from '../../../hooks/use-discard-guard';
import { useAccount } from '../../../providers/contexts';
import { useToast } from '../../../providers/ToastProvider';
import { spacing } from '../../../theme';
import { Button } from '../../ui/buttons/Button';
import { AppText } from '../../ui/elements/AppText';
import { FormTextField } from '../../ui/inputs/FormTextField';
import { Screen } from '../../ui/layout/Screen';
import type { ScreenHeaderProps } from '../../ui/layout/ScreenHeader';
import { CardPreview } from './CardPreview';
import { ContactFields } from './ContactFields';
import { NameFields } from './NameFields';
import { ThemePicker } from './ThemePicker';
import { useCardForm } from './use-card-form';

interface ProfileEditorProps extends ScreenHeaderProps {
  initialProfile: Partial<Profile>;
  onSaved?(): void;
}

export function ProfileEditor({ initialProfile, onSaved, ...headerProps }: ProfileEditorProps) {
  const account = useAccount();
  const showToast = useToast();
  const { control, handleSubmit, formState } = useCardForm(initialProfile);
  const [profileAtMount] = useState(getOwnProfile(account));
  const themeId = useWatch({ control, name: 'themeId' });
  /** Undefined keeps the saved photo; null removes it. */
  const [newPhoto, setNewPhoto] = useState<EncodedPhoto | null>();
  const disableDiscardGuard = useDiscardGuard(formState.isDirty || newPhoto !== undefined);
  const savedPhotoName = newPhoto === undefined ? initialProfile.photoUri : undefined;
  const hasPhoto = Boolean(newPhoto ?? savedPhotoName);

  const choosePhoto = useAsyncAction(
    async () => {
      const photo = await pickPhoto(account.services.photoLibrary);
      if (photo) setNewPhoto(photo);
    },
    { default: 'That photo couldn’t be used. Try another one.' },
  );

  const saveProfile = useAsyncAction(async (card: CardFields) => {
    if (!isCardWithinSizeLimit(card)) {
      return showToast({
        message: 'Your card is too long to swap. Shorten your message or remove a link.',
        tone: 'error',
      });
    }
    await saveOwnProfile(account, card, newPhoto, profileAtMount);
    disableDiscardGuard();
    onSaved?.();
  });

  const submitForm = handleSubmit(saveProfile.run, () =>
    showToast({ message: 'Check the highlighted fields.', tone: 'error' }),
  );

  return (
    <Screen
      {...headerProps}
      themeId={themeId}
      footer={<Button label="Save" isLoading={saveProfile.isRunning} onPress={submitForm} />}
    >
      <CardPreview
        control={control}
        photoUri={savedPhotoName}
        photoDataUri={newPhoto ? toJpegDataUri(newPhoto.photoBytes) : undefined}
      />
      <View style={styles.photoActions}>
        <Button
          variant="secondary"
          icon={ImagePlus}
          label={hasPhoto ? 'Change photo' : 'Add photo'}
          isLoading={choosePhoto.isRunning}
          onPress={choosePhoto.run}
        />
        {hasPhoto && (
          <Button
            variant="plain"
            label="Remove"
            accessibilityLabel="Remove photo"
            onPress={() => setNewPhoto(null)}
          />
        )}
      </View>
      <AppText variant="small" tone="muted" isCentered>
        Only your name is required. People you swap with get everything on this card.
      </AppText>
      <NameFields control={control} />
      <FormTextField
        control={control}
        name="message"
        label="Personal message"
        placeholder="What should people remember about you?"
        multiline
      />
      <ContactFields control={control} />
      <ThemePicker control={control} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  photoActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
