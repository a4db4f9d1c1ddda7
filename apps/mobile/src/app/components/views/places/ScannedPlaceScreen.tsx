import { getErrorCode } from '@wellmet/core';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useCallback, useEffect, useState } from 'react';
import { receivePlace, type ReceivePlaceResult } from '../../../../client/places/receive-place';
import { getErrorMessage } from '../../../hooks/use-async-action';
import { useRecord } from '../../../hooks/use-records';
import type { ScreenProps } from '../../../navigation/route-params';
import { useAccount } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { EmptyState } from '../../ui/elements/EmptyState';
import { Screen } from '../../ui/layout/Screen';
import { DeletedRecordScreen } from '../shared-records/DeletedRecordScreen';
import { RefusedCodeScreen } from '../shared-records/RefusedCodeScreen';
import { getCategoryStyle } from './place-categories';
import { ReceivedPlace } from './ReceivedPlace';

type SaveState =
  | { status: 'saving' }
  | { status: 'failed'; error: unknown }
  | ({ status: 'saved' } & ReceivePlaceResult);

/** Saves the place as it opens: scanning the code is all that receiving takes. */
export function ScannedPlaceScreen({ navigation, route }: ScreenProps<'ScannedPlace'>) {
  const { payload } = route.params;
  const account = useAccount();
  const [state, setState] = useState<SaveState>({ status: 'saving' });
  const place = useRecord('places', state.status === 'saved' ? state.placeId : undefined);

  const savePlace = useCallback(() => {
    receivePlace(account, payload).then(
      (result) => setState({ status: 'saved', ...result }),
      (error) => setState({ status: 'failed', error }),
    );
  }, [account, payload]);
  useEffect(savePlace, [savePlace]);

  if (state.status === 'saving') {
    return (
      <Screen title="Shared place">
        <EmptyState isLoading title={payload.name} />
      </Screen>
    );
  }
  if (state.status === 'failed') {
    const code = getErrorCode(state.error);
    if (code === 'senderBlocked') return <RefusedCodeScreen refusal={code} />;
    return (
      <Screen title="Shared place">
        <EmptyState icon={MapPinOff} title={payload.name} message={getErrorMessage(state.error)}>
          <Button label="Try again" onPress={savePlace} />
        </EmptyState>
      </Screen>
    );
  }
  if (!place) return <DeletedRecordScreen title="This place was deleted" />;

  const openList = () =>
    navigation.popTo('Tabs', { screen: 'Places', params: { status: place.status } });
  return (
    <Screen
      title="Shared place"
      themeId={getCategoryStyle(place.category).themeId}
      footer={<Button label="See my places" onPress={openList} />}
    >
      <ReceivedPlace place={place} payload={payload} isNew={state.isNew} />
    </Screen>
  );
}
