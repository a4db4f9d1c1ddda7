import type { CardFields, Link } from '../profile/profile';
import { getSocialNetwork, getSocialUrl } from '../profile/social-networks';
import type { Contact, PartialContact } from './contact';
import { hasCommonIdentifier, hasIdentifier, hasCompatibleName } from './contact-matcher';
import { findMissingDetails } from './merge-contact';

/** The ways to reach a person, as the phone's address book stores them. */
export type AddressBookDetails = Pick<Contact, 'phones' | 'emails' | 'links'>;

/** Social profiles become links, because Android has no field for them. */
export function getAddressBookDetails(card: CardFields): AddressBookDetails {
  const socialLinks = card.socials.flatMap((social): Link[] => {
    const url = getSocialUrl(social);
    return url ? [{ label: getSocialNetwork(social.network)?.name ?? '', url }] : [];
  });
  return {
    phones: card.phones ?? [],
    emails: card.emails ?? [],
    links: [...socialLinks, ...card.links],
  };
}

/** Requires compatible names and a common identifier, or equal names when neither side has one. */
export function findAddressBookEntry<Entry extends PartialContact>(
  entries: readonly Entry[],
  card: CardFields,
): Entry | undefined {
  if (!hasIdentifier(card)) {
    return entries.find((entry) => entry.displayName === card.displayName && !hasIdentifier(entry));
  }
  return entries.find(
    (entry) => hasCompatibleName(card, entry) && hasCommonIdentifier(card, entry),
  );
}

export function getMissingAddressBookDetails(
  entry: PartialContact,
  card: CardFields,
): AddressBookDetails {
  const contact = { displayName: card.displayName, ...getAddressBookDetails(card) };
  const { phones, emails, links } = findMissingDetails(entry, contact);
  return { phones, emails, links };
}
