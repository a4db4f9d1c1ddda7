// SCAFFOLD
import { Screen } from '../../ui/layout/Screen';

export function ReminderEditorScreen() {
  return <Screen title="ReminderEditor">{null}</Screen>;
}
