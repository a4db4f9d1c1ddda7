// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function ArcadeScreen() {
  return (
    <Screen title="Arcade" headerLeft={null}>
      {null}
    </Screen>
  );
}
