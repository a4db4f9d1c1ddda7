import type { PlaceFields } from '@wellmet/core';
import { useState } from 'react';
import { savePlaceEdit } from '../../../../client/places/update-place';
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
  const account = useAccount();
  const [initialPlace] = useState(useRecord('places', route.params.placeId));
  const { control, handleSubmit, disableDiscardGuard, themeId } = usePlaceForm(initialPlace ?? {});

  const savePlace = useAsyncAction(async (fields: PlaceFields) => {
    if (initialPlace) await savePlaceEdit(account, initialPlace, fields);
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
