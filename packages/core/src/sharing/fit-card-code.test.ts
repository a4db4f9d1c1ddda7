import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { countUtf8Bytes } from '../common/text';
import { formatCardVCard } from './card-vcard';
import { fitCardCode } from './fit-card-code';
import { createInviteLink } from './invite-link';

const CARD = { displayName: 'Ivo Tarn', themeId: 'fern', links: [], socials: [] };
const formatInvite = (card) => createInviteLink('https://invite.example.com/', card);
const listLabels = (fields) => fields.map(({ label }) => label);

describe('fitCardCode', () => {
  it('reports nothing omitted for a card with a photo', () => {
    expect(fitCardCode({ ...CARD, photoUri: 'photo.jpg' }, formatCardVCard)).toEqual({
      text: 'BEGIN:VCARD\r\nVERSION:3.0\r\nN:Tarn;Ivo;;;\r\nFN:Ivo Tarn\r\nEND:VCARD\r\n',
      includedFields: [],
      omittedFields: [],
      isNameShortened: false,
    });
  });

  it('skips a field that is too long and keeps a later one', () => {
    const links = [{ label: 'Long', url: `https://example.com/${'a'.repeat(400)}` }];
    const code = fitCardCode({ ...CARD, links, message: 'Hello' }, formatCardVCard);
    expect(listLabels(code.omittedFields)).toEqual(['Long']);
    expect(listLabels(code.includedFields)).toEqual(['Message']);
  });

  it('prefers the first email and phone to the headline', () => {
    const card = {
      ...CARD,
      headline: '山'.repeat(100),
      emails: ['ivo@example.com'],
      phones: ['+1 415 555 0132'],
    };
    expect(listLabels(fitCardCode(card, formatCardVCard).includedFields)).toEqual([
      'Email',
      'Phone',
    ]);
  });

  it('shortens a name that alone exceeds the limit', () => {
    const code = fitCardCode({ ...CARD, displayName: '🚀'.repeat(50) }, formatCardVCard);
    expect(code.isNameShortened).toBe(true);
  });

  it.each([
    ['a vCard', formatCardVCard],
    ['an invite', formatInvite],
  ])('keeps %s code within 425 bytes', (_name, encodeCard) => {
    const createText = (maxLength) =>
      fc.string({ unit: 'binary', minLength: 1, maxLength, size: 'max' });
    const fields = fc.record({
      displayName: createText(50),
      headline: createText(100),
      message: createText(500),
      emails: fc.array(fc.emailAddress(), { maxLength: 5 }),
      links: fc.array(fc.record({ label: createText(50), url: fc.webUrl() }), { maxLength: 10 }),
    });
    fc.assert(
      fc.property(
        fields,
        (card) => countUtf8Bytes(fitCardCode({ ...CARD, ...card }, encodeCard).text) <= 425,
      ),
      { seed: 1 },
    );
  });
});
