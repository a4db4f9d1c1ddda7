import { z } from 'zod';
import { toIsoDateTime } from '../common';
import { createTextFieldSchema } from '../profile/profile-form';
import { reminderSchema, type Reminder } from './reminder';
import { getReminderPresetMs } from './reminder-dates';
import type { ReminderFields } from './reminder-state';

const MAX_NOTE_LENGTH = 500;

interface ReminderFormValues extends Pick<Reminder, 'repeat' | 'note'> {
  dueMs: number;
}

/** The due time must be in the future, unless it is the unchanged one of `editedReminder`. */
export function createReminderFormSchema(getNowMs: () => number, editedReminder?: Reminder) {
  const savedDueMs = editedReminder && Date.parse(editedReminder.dueAt);
  return z
    .object({
      dueMs: z.number().refine((dueMs) => dueMs > getNowMs() || dueMs === savedDueMs, {
        error: 'That time has passed. Pick a later one.',
      }),
      repeat: reminderSchema.shape.repeat,
      note: createTextFieldSchema(MAX_NOTE_LENGTH),
    })
    .transform(({ dueMs, ...fields }): ReminderFields => ({
      ...fields,
      dueAt: toIsoDateTime(dueMs),
    }));
}

export function toReminderFormValues(
  reminder: Reminder | undefined,
  nowMs: number,
): ReminderFormValues {
  if (!reminder) return { dueMs: getReminderPresetMs('tomorrow', nowMs), repeat: 'none', note: '' };
  return { dueMs: Date.parse(reminder.dueAt), repeat: reminder.repeat, note: reminder.note };
}
