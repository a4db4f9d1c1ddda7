import type { ScreenProps } from '../../../navigation/route-params';
import { Button } from '../../ui/buttons/Button';
import { Screen } from '../../ui/layout/Screen';
import { PayloadCode } from '../shared-records/PayloadCode';
import { getCategoryStyle } from './place-categories';

export function PlaceCodeScreen({ navigation, route }: ScreenProps<'PlaceCode'>) {
  const { placeId, payload } = route.params;
  return (
    <Screen
      title="Share place"
      themeId={getCategoryStyle(payload.category).themeId}
      footer={<Button label="Done" onPress={() => navigation.popTo('PlaceDetail', { placeId })} />}
    >
      <PayloadCode
        payload={payload}
        title={payload.name}
        instruction="Ask them to scan this in Wellmet."
      />
    </Screen>
  );
}
