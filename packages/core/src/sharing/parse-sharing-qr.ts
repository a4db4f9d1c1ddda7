import type { Contact } from '../contacts/contact';
import type { ContactFileResult } from '../contacts/contact-file-result';
import { parseVCards } from '../contacts/vcard/parse-vcards';
import { getSocialUrl, parseSocialUrl } from '../profile/social-networks';
import { parseInviteLink } from './invite-link';
import { parseMeCard } from './parse-mecard';

export interface ContactPayload {
  type: 'contact';
  /** `displayName` is empty for a profile link, which holds no name. */
  contact: Contact;
  /** User text for each value of the code that is invalid or over a limit. */
  problems: string[];
}

export type SharingPayload = ContactPayload | { type: 'damaged' } | { type: 'newerVersion' };

/** A person known only by one web address. */
export function createLinkPayload(url: string): ContactPayload {
  const links = [{ label: '', url }];
  const contact = { displayName: '', links, socials: [], phones: [], emails: [], tags: [] };
  return { type: 'contact', contact, problems: [] };
}

/** Tags and the time and place of meeting are the user's own, so a code cannot set them. */
function toContactPayload({ contacts: [contact], errors }: ContactFileResult): SharingPayload {
  if (!contact) return { type: 'damaged' };
  return {
    type: 'contact',
    contact: { ...contact, tags: [], metAt: undefined, metPlace: undefined },
    problems: errors.map(({ message }) => message),
  };
}

function parseInviteQr(text: string): SharingPayload | undefined {
  const invite = parseInviteLink(text);
  if (invite?.type !== 'card') return invite;
  const { phones = [], emails = [] } = invite.card;
  return { type: 'contact', contact: { ...invite.card, phones, emails, tags: [] }, problems: [] };
}

/** Keeps the profile's plain URL, without the tracking parameters that networks add to a code. */
function parseProfileQr(text: string): SharingPayload | undefined {
  const social = parseSocialUrl(text);
  const url = social && getSocialUrl(social);
  return url ? createLinkPayload(url) : undefined;
}

/** Reads an invite link, a vCard, a MECARD or a profile link; otherwise returns undefined. */
export function parseSharingQr(untrimmedText: string): SharingPayload | undefined {
  const text = untrimmedText.trim();
  if (/^BEGIN: ?VCARD/i.test(text)) return toContactPayload(parseVCards(text));
  if (/^MECARD:/i.test(text)) return toContactPayload(parseMeCard(text));
  return parseInviteQr(text) ?? parseProfileQr(text);
}
