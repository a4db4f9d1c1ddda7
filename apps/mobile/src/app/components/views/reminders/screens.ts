import { ReminderEditorScreen } from './ReminderEditorScreen';
import { ReminderPersonScreen } from './ReminderPersonScreen';
import { RemindersScreen } from './RemindersScreen';

export const REMINDERS_SCREENS = {
  Reminders: RemindersScreen,
  ReminderPerson: ReminderPersonScreen,
  ReminderEditor: ReminderEditorScreen,
};
