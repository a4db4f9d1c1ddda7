// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function PlacesScreen() {
  return (
    <Screen title="Places" headerLeft={null}>
      {null}
    </Screen>
  );
}
