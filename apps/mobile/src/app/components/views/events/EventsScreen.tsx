// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function EventsScreen() {
  return <Screen title="Events">{null}</Screen>;
}
