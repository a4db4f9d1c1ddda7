import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { encodeCompressedJson } from '../qr/compressed-json';
import { createInviteLink, INVITE_APP_URL, parseInviteLink } from './invite-link';

const PAGE_URL = 'https://invite.example.com/';
const CARD = {
  displayName: 'Zoë 山田 🚀',
  headline: 'مهندسة',
  company: 'Tarn & Sons; Ltd',
  message: 'Line one\nLine "two"',
  themeId: 'lagoon',
  emails: ['zoe@example.com'],
  phones: ['+1 415 555 0132'],
  socials: [{ network: 'github', handle: 'zoe' }],
  links: [{ label: 'Site', url: 'https://example.com/?a=1&b=2#top' }],
};

function parseJsonLink(json: unknown) {
  return parseInviteLink(`${PAGE_URL}#card=${encodeCompressedJson(json)}&v=1`);
}

describe('createInviteLink', () => {
  it('puts the card in the fragment only', () => {
    expect(createInviteLink(PAGE_URL, CARD)).toMatch(
      /^https:\/\/invite\.example\.com\/#card=[\w-]+&v=1$/,
    );
  });

  it('leaves out the id, version and photo of a profile', () => {
    const profile = { ...CARD, id: 'profile-id', version: 7, photoUri: 'photo.jpg' };
    expect(createInviteLink(PAGE_URL, profile)).toBe(createInviteLink(PAGE_URL, CARD));
  });
});

describe('parseInviteLink', () => {
  it.each([PAGE_URL, `${PAGE_URL}?fbclid=1`, INVITE_APP_URL])(
    'reads the card back from %s',
    (pageUrl) => {
      expect(parseInviteLink(createInviteLink(pageUrl, CARD))).toEqual({
        type: 'card',
        card: CARD,
      });
    },
  );

  it('reads a link that version 1 of the app shared', () => {
    expect(
      parseInviteLink(
        `${PAGE_URL}#card=q1bKU7JS8izLVwhJLMpT0lEqUbJSSksFM1OVrKKVMsvyHVIrEnMLclL1kvNzlWJrAQ&v=1`,
      ),
    ).toMatchObject({
      card: { displayName: 'Ivo Tarn', themeId: 'fern', emails: ['ivo@example.com'] },
    });
  });

  it('reports a link that is cut anywhere in the card as damaged', () => {
    const link = createInviteLink(PAGE_URL, CARD);
    for (let length = `${PAGE_URL}#card=`.length; length < link.indexOf('&v='); length += 1) {
      expect(parseInviteLink(link.slice(0, length))).toEqual({ type: 'damaged' });
    }
  });

  it('reports a later format version', () => {
    expect(parseInviteLink(`${PAGE_URL}#card=abc&v=2`)).toEqual({ type: 'newerVersion' });
  });

  it('ignores keys that a later app version adds', () => {
    expect(parseJsonLink({ n: 'Ivo', t: 'fern', x: 1 })?.type).toBe('card');
  });

  it.each([
    ['a blank name', { n: ' ' }],
    ['a 51-character name', { n: 'a'.repeat(51) }],
    ['a javascript: link', { l: [['Site', 'javascript:alert(1)']] }],
    ['11 links', { l: Array(11).fill(['', 'https://example.com']) }],
    ['a line break in a phone number', { p: ['555\nNOTE:x'] }],
    ['more than 64 KB of JSON', { x: 'a'.repeat(70_000) }],
  ])('rejects a card with %s', (_description, fields) => {
    expect(parseJsonLink({ n: 'Ivo', t: 'fern', ...fields })).toEqual({ type: 'damaged' });
  });

  it('returns undefined for a URL without a card', () => {
    expect(parseInviteLink(`${PAGE_URL}#about`)).toBeUndefined();
  });

  it('reports arbitrary JSON as damaged', () => {
    fc.assert(
      fc.property(fc.jsonValue(), (json) => parseJsonLink(json)?.type === 'damaged'),
      { seed: 1 },
    );
  });
});
