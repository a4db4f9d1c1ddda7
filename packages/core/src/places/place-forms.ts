import { z } from 'zod';
import { MAX_NOTES_LENGTH } from '../connections/connection';
import { createTextFieldSchema } from '../profile/profile-form';

const MAX_PLACE_NAME_LENGTH = 100;
const MAX_PLACE_MESSAGE_LENGTH = 500;

export const placeFormSchema = z.object({
  name: createTextFieldSchema(MAX_PLACE_NAME_LENGTH).min(1, 'Enter the name of the place.'),
  category: z.string(),
  note: createTextFieldSchema(MAX_NOTES_LENGTH),
});
export type PlaceFields = z.infer<typeof placeFormSchema>;

export const sharePlaceFormSchema = z.object({
  message: createTextFieldSchema(MAX_PLACE_MESSAGE_LENGTH),
});
