// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function EventDetailScreen() {
  return <Screen title="EventDetail">{null}</Screen>;
}
