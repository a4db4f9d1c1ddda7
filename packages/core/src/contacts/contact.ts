import { DEFAULT_CARD_THEME, type CardFields, type Link, type Social } from '../profile';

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

export function toCardFields(contact: Contact): CardFields {
  const { displayName, headline, company, message, links, socials, phones, emails } = contact;
  const themeId = contact.themeId ?? DEFAULT_CARD_THEME.id;
  return { displayName, headline, company, message, themeId, links, socials, phones, emails };
}
