import type { Place, PlaceFields } from '@wellmet/core';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { tagPlace } from '../../../../client/places/tag-place';
import { useAsyncAction } from '../../../hooks/use-async-action';
import type { ScreenProps } from '../../../navigation/route-params';
import { useAccount } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { AppText } from '../../ui/elements/AppText';
import { Screen } from '../../ui/layout/Screen';
import { LocationFailureDialog } from './LocationFailureDialog';
import { LocationPermissionBanner } from './LocationPermissionBanner';
import { PlaceFormFields } from './PlaceFormFields';
import { TagMatchDialog, type TagMatch } from './TagMatchDialog';
import { useLocationCheck } from './use-location-check';
import { usePlaceForm } from './use-place-form';
import { useTagFeedback } from './use-tag-feedback';

export function TagPlaceScreen({ navigation }: ScreenProps<'TagPlace'>) {
  const account = useAccount();
  const showTagFeedback = useTagFeedback();
  const { control, handleSubmit, disableDiscardGuard, themeId } = usePlaceForm({});
  const { checkLocation, failure, setFailure } = useLocationCheck();
  const [match, setMatch] = useState<TagMatch>();

  function finishTag(place: Place) {
    setMatch(undefined);
    disableDiscardGuard();
    navigation.popTo('Tabs', { screen: 'Places', params: { status: 'been' } });
    showTagFeedback(place);
  }

  const saveTag = useAsyncAction(async (fields: PlaceFields) => {
    Keyboard.dismiss();
    const location = await checkLocation();
    if (!location) return;
    const result = await tagPlace(account, fields, location);
    if (result.type === 'created') finishTag(result.draft);
    else setMatch(result);
  });
  const submitForm = handleSubmit(saveTag.run);

  return (
    <Screen
      title="Tag Here"
      themeId={themeId}
      footer={
        <Button
          icon={LocateFixed}
          label={saveTag.isRunning ? 'Checking you’re here' : 'Tag this place'}
          isLoading={saveTag.isRunning}
          onPress={submitForm}
        />
      }
    >
      {!failure && <LocationPermissionBanner />}
      <PlaceFormFields control={control} isDisabled={saveTag.isRunning} />
      <AppText variant="caption" tone="muted" isCentered>
        Tagging reads your location once, to confirm that you’re here.
      </AppText>
      {failure && (
        <LocationFailureDialog
          failure={failure}
          onRetry={submitForm}
          onClose={() => setFailure(undefined)}
        />
      )}
      {match && (
        <TagMatchDialog match={match} onFinish={finishTag} onCancel={() => setMatch(undefined)} />
      )}
    </Screen>
  );
}
