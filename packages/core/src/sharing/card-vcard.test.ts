import { expect, it } from 'vitest';
import { formatCardVCard, getVCardFileName } from './card-vcard';

it('writes the personal message as the note', () => {
  const card = { displayName: 'Ivo', message: 'Hello', themeId: 'fern', links: [], socials: [] };
  expect(formatCardVCard(card)).toContain('\r\nNOTE:Hello\r\nEND:VCARD');
});

it.each([
  ['Zoë Tarn-Ng', 'Zoë Tarn-Ng.vcf'],
  ['山田 太郎', '山田 太郎.vcf'],
  ['../AC/DC: "live"', 'AC DC live.vcf'],
  ['❤️', 'Contact.vcf'],
])('names the file of %s %s', (displayName, expected) => {
  expect(getVCardFileName(displayName)).toBe(expected);
});
