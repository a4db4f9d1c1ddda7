// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function HomeScreen() {
  return (
    <Screen title="Home" headerLeft={null}>
      {null}
    </Screen>
  );
}
