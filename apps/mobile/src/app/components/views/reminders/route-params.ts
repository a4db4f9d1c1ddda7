export type RemindersParams = {
  Reminders: undefined;
  ReminderPerson: undefined;
  /** Sets one reminder per connection. With `reminderId`, edits that reminder of the one connection. */
  ReminderEditor: { connectionIds: string[]; reminderId?: string };
};
