export type RemindersParams = {
  Reminders: undefined;
  ReminderEditor: { connectionIds: string[]; reminderId?: string };
};
