import type { CardFields, Profile } from '../profile/profile';
import {
  describeEmail,
  describeLink,
  describePhone,
  describeSocial,
  getContactMethods,
  type ContactMethod,
} from './contact-methods';

export type SharedCard = CardFields & Pick<Profile, 'photoUri'>;

/** A part of the card that the user may leave out. The name and the theme are always shared. */
export interface SharedField {
  /** `kind`, followed by a colon and the value where a card can have several. */
  key: string;
  kind: ContactMethod['kind'] | 'headline' | 'company' | 'message' | 'photo';
  label: string;
  text: string;
}

/** Whether each field is shared, by `SharedField.key`. */
type FieldChoices = Record<string, boolean>;

function getMethodKey({ kind, url, text }: ContactMethod): string {
  return `${kind}:${url ?? text}`;
}

function listSingleField(kind: SharedField['kind'], label: string, text?: string): SharedField[] {
  return text ? [{ key: kind, kind, label, text }] : [];
}

/** The card's optional fields that have a value, without repeats. */
export function listSharedFields(card: SharedCard): SharedField[] {
  const fields = [
    ...listSingleField('headline', 'Headline', card.headline),
    ...listSingleField('company', 'Company', card.company),
    ...getContactMethods(card).map((method) => ({ ...method, key: getMethodKey(method) })),
    ...listSingleField('message', 'Message', card.message),
    ...listSingleField('photo', 'Photo', card.photoUri),
  ];
  return [...new Map(fields.map((field) => [field.key, field])).values()];
}

/** A copy of `card` with its name, its theme and `fields`, and nothing else. */
export function pickSharedFields(card: SharedCard, fields: readonly SharedField[]): SharedCard {
  const keys = new Set(fields.map(({ key }) => key));
  const isPicked = (method: ContactMethod) => keys.has(getMethodKey(method));
  return {
    displayName: card.displayName,
    themeId: card.themeId,
    headline: keys.has('headline') ? card.headline : undefined,
    company: keys.has('company') ? card.company : undefined,
    message: keys.has('message') ? card.message : undefined,
    photoUri: keys.has('photo') ? card.photoUri : undefined,
    emails: card.emails?.filter((email) => isPicked(describeEmail(email))),
    phones: card.phones?.filter((phone) => isPicked(describePhone(phone))),
    socials: card.socials.filter((social) => isPicked(describeSocial(social))),
    links: card.links.filter((link) => isPicked(describeLink(link))),
  };
}

/**
 * A field without a choice is shared, unless the user left out another of its kind: correcting a
 * hidden phone number must not publish it.
 */
export function isFieldChosen({ key, kind }: SharedField, choices: FieldChoices): boolean {
  const hasHiddenSibling = Object.entries(choices).some(
    ([otherKey, isChosen]) => !isChosen && otherKey.startsWith(`${kind}:`),
  );
  return choices[key] ?? !hasHiddenSibling;
}

/** Records a choice for every field of `card`, and drops those of values that it no longer has. */
export function setFieldChoice(
  card: SharedCard,
  choices: FieldChoices,
  key: string,
  isChosen: boolean,
): FieldChoices {
  const entries = listSharedFields(card).map((field) => [field.key, isFieldChosen(field, choices)]);
  return { ...Object.fromEntries(entries), [key]: isChosen };
}

export function applyFieldChoices(card: SharedCard, choices: FieldChoices): SharedCard {
  return pickSharedFields(
    card,
    listSharedFields(card).filter((field) => isFieldChosen(field, choices)),
  );
}
