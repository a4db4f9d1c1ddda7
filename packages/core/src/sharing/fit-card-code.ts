import { countUtf8Bytes } from '../common/text';
import type { CardFields } from '../profile/profile';
import { MAX_QR_BYTES } from '../qr/compressed-json';
import {
  listSharedFields,
  pickSharedFields,
  type SharedCard,
  type SharedField,
} from './shared-fields';

export interface CardCode {
  /** At most MAX_QR_BYTES in UTF-8. */
  text: string;
  includedFields: SharedField[];
  /** The fields that did not fit. A photo is in neither list: no code holds one. */
  omittedFields: SharedField[];
  isNameShortened: boolean;
}

/** Encodes as much of `card` as one code holds, trying the first email and the first phone first. */
export function fitCardCode(card: SharedCard, encodeCard: (card: CardFields) => string): CardCode {
  const fields = listSharedFields(card).filter(({ kind }) => kind !== 'photo');
  const nameCharacters = Array.from(card.displayName);
  const encodeFields = (pickedFields: SharedField[]) =>
    encodeCard({ ...pickSharedFields(card, pickedFields), displayName: nameCharacters.join('') });
  const canFit = (pickedFields: SharedField[]) =>
    countUtf8Bytes(encodeFields(pickedFields)) <= MAX_QR_BYTES;

  // A vCard holds the name twice, so 50 four-byte characters alone exceed the limit.
  while (!canFit([]) && nameCharacters.length > 1) nameCharacters.pop();

  const priorityFields = ['email', 'phone'].flatMap(
    (kind) => fields.find((field) => field.kind === kind) ?? [],
  );
  const fittingFields: SharedField[] = [];
  for (const field of new Set([...priorityFields, ...fields])) {
    if (canFit([...fittingFields, field])) fittingFields.push(field);
  }

  return {
    text: encodeFields(fittingFields),
    includedFields: fields.filter((field) => fittingFields.includes(field)),
    omittedFields: fields.filter((field) => !fittingFields.includes(field)),
    isNameShortened: nameCharacters.join('') !== card.displayName,
  };
}
