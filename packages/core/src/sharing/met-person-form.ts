import { z } from 'zod';
import { MAX_NOTES_LENGTH } from '../connections/connection';
import { PROFILE_LIMITS } from '../profile/profile-limits';
import { createTextFieldSchema } from '../profile/profile-form';

/** What the user types about a person who was met without an exchange. */
export const metPersonFormSchema = z.object({
  displayName: createTextFieldSchema(PROFILE_LIMITS.displayNameLength).min(1, 'Enter their name.'),
  notes: createTextFieldSchema(MAX_NOTES_LENGTH),
});
export type MetPersonForm = z.infer<typeof metPersonFormSchema>;
