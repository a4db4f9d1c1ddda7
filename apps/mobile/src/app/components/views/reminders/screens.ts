import { ReminderEditorScreen } from './ReminderEditorScreen';
import { RemindersScreen } from './RemindersScreen';

export const REMINDERS_SCREENS = {
  Reminders: RemindersScreen,
  ReminderEditor: ReminderEditorScreen,
};
