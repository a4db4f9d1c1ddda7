import type { Connection } from '../connections/connection';
import { deriveThemeId } from '../profile/card-themes';
import type { CardFields, Link } from '../profile/profile';
import type { Social } from '../profile/social-networks';

/** A person read from a file or a QR code, before it becomes a connection. */
export interface Contact {
  displayName: string;
  headline?: string;
  company?: string;
  message?: string;
  themeId?: string;
  links: Link[];
  socials: Social[];
  phones: string[];
  emails: string[];
  tags: string[];
  notes?: string;
  metAt?: string;
  metPlace?: string;
}

/** Accepts a Contact, CardFields or a Profile. */
export type PartialContact = Pick<Contact, 'displayName'> & Partial<Contact>;

export function toCardFields(contact: Contact): CardFields {
  const { displayName, headline, company, message, links, socials, phones, emails } = contact;
  const themeId = contact.themeId ?? deriveThemeId(displayName);
  return { displayName, headline, company, message, themeId, links, socials, phones, emails };
}

/** Includes the user's private notes and tags. */
export function convertConnectionToContact(connection: Connection): Contact {
  const { cardSnapshot: card, tags, notes, metAt, metPlace } = connection;
  return {
    displayName: card.displayName,
    headline: card.headline,
    company: card.company,
    message: card.message,
    themeId: card.themeId,
    links: card.links,
    socials: card.socials,
    phones: card.phones ?? [],
    emails: card.emails ?? [],
    tags,
    notes,
    metAt,
    metPlace,
  };
}
