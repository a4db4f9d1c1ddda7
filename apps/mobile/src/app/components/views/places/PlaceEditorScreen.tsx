import type { PlaceFields } from '@wellmet/core';
import { updatePlace } from '../../../../client/places/update-place';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useRecord } from '../../../hooks/use-records';
import type { ScreenProps } from '../../../navigation/route-params';
import { useAccount } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { Screen } from '../../ui/layout/Screen';
import { PLACE_ERROR_MESSAGES } from './place-text';
import { PlaceFormFields } from './PlaceFormFields';
import { usePlaceForm } from './use-place-form';

export function PlaceEditorScreen({ navigation, route }: ScreenProps<'PlaceEditor'>) {
  const { placeId } = route.params;
  const account = useAccount();
  const { control, handleSubmit, dirtyFields, disableDiscardGuard, themeId } = usePlaceForm(
    useRecord('places', placeId) ?? {},
  );

  const savePlace = useAsyncAction(async ({ name, category, note }: PlaceFields) => {
    // An unedited field keeps its stored value, which sync may have changed since the form opened.
    await updatePlace(account, placeId, (place) => ({
      ...place,
      name: dirtyFields.name ? name : place.name,
      category: dirtyFields.category ? category : place.category,
      note: dirtyFields.note ? note : place.note,
    }));
    disableDiscardGuard();
    navigation.goBack();
  }, PLACE_ERROR_MESSAGES);

  return (
    <Screen
      title="Edit place"
      themeId={themeId}
      footer={
        <Button
          label="Save"
          isLoading={savePlace.isRunning}
          onPress={handleSubmit(savePlace.run)}
        />
      }
    >
      <PlaceFormFields control={control} isDisabled={savePlace.isRunning} />
    </Screen>
  );
}
