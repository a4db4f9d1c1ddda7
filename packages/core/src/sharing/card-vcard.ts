import { formatVCard } from '../contacts/vcard/format-vcard';
import type { CardFields } from '../profile/profile';

/** A vCard for another person's address book, which shows a note but no message or theme. */
export function formatCardVCard(card: CardFields, photoBytes?: Uint8Array | null): string {
  const { displayName, headline, company, message, emails, phones, socials, links } = card;
  return formatVCard(
    { displayName, headline, company, emails, phones, socials, links, notes: message },
    { photoBytes },
  );
}

/** Keeps only letters, digits and hyphens, which every file system accepts. */
export function getVCardFileName(displayName: string): string {
  const words = displayName.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*/gu) ?? ['Contact'];
  return `${words.join(' ')}.vcf`;
}
