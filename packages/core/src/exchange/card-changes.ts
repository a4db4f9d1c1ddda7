import { deepEqual } from 'fast-equals';
import { z } from 'zod';
import type { CardFields } from '../profile/profile';

export const cardFieldNameSchema = z.enum([
  'displayName',
  'headline',
  'company',
  'message',
  'emails',
  'phones',
  'links',
  'socials',
  'themeId',
  'photo',
]);
export type CardFieldName = z.infer<typeof cardFieldNameSchema>;

/** An absent field equals an empty one. Photos are files, which the caller compares. */
export function findChangedCardFields(previous: CardFields, current: CardFields): CardFieldName[] {
  const normalizeValue = (value?: string | unknown[]) => (value?.length ? value : undefined);
  return cardFieldNameSchema.options.filter(
    (name) =>
      name !== 'photo' && !deepEqual(normalizeValue(previous[name]), normalizeValue(current[name])),
  );
}
