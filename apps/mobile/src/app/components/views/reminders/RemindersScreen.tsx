// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function RemindersScreen() {
  return <Screen title="Reminders">{null}</Screen>;
}
