import { z } from 'zod';
import { createTextFieldSchema } from '../profile/profile-form';
import { MAX_MET_PLACE_LENGTH, MAX_NOTES_LENGTH } from './connection';
import { MAX_TAG_LENGTH } from './tags';

/** The fields of a connection that save as the user types. */
export const CONNECTION_TEXT_SCHEMAS = {
  notes: createTextFieldSchema(MAX_NOTES_LENGTH),
  metPlace: createTextFieldSchema(MAX_MET_PLACE_LENGTH),
};
export type ConnectionTextField = keyof typeof CONNECTION_TEXT_SCHEMAS;

export const tagFormSchema = z.object({
  tag: createTextFieldSchema(MAX_TAG_LENGTH).min(1, 'Enter a tag.'),
});

export function createMeetupFormSchema(getNowMs: () => number) {
  return z.object({
    date: z.date().refine((date) => date.getTime() <= getNowMs(), 'Choose a time in the past.'),
    note: createTextFieldSchema(MAX_NOTES_LENGTH),
  });
}
export type MeetupFormValues = z.infer<ReturnType<typeof createMeetupFormSchema>>;
