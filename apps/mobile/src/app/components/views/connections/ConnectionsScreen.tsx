// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function ConnectionsScreen() {
  return (
    <Screen title="Connections" headerLeft={null}>
      {null}
    </Screen>
  );
}
