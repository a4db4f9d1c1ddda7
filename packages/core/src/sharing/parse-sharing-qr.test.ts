import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseQrPayload } from '../qr/parse-qr-payload';
import { createInviteLink } from './invite-link';

function parseVCardCode(...lines: string[]) {
  return parseQrPayload(['BEGIN:VCARD', 'VERSION:3.0', ...lines, 'END:VCARD'].join('\n'));
}

describe('an invite code', () => {
  it('gives the card as a contact', () => {
    const card = { displayName: 'Ivo Tarn', themeId: 'fern', links: [], socials: [] };
    expect(parseQrPayload(createInviteLink('https://invite.example.com/', card))).toEqual({
      type: 'contact',
      contact: { ...card, phones: [], emails: [], tags: [] },
      problems: [],
    });
  });
});

describe('a vCard code', () => {
  it('gives its contact', () => {
    expect(parseVCardCode('N:Tarn;Ivo;;;', 'EMAIL:ivo@example.com')).toMatchObject({
      contact: { displayName: 'Ivo Tarn', emails: ['ivo@example.com'] },
    });
  });

  it('is read after a byte order mark', () => {
    expect(parseQrPayload('\ufeffBEGIN:VCARD\nFN:Ivo\nEND:VCARD').type).toBe('contact');
  });

  it('cannot set the tags or the meeting date', () => {
    const payload = parseVCardCode('FN:Ivo', 'CATEGORIES:VIP', 'X-WELLMET-MET-AT:2020-01-01');
    expect(payload).toMatchObject({ contact: { tags: [], metAt: undefined } });
  });

  it('reports an invalid value and keeps the rest', () => {
    expect(parseVCardCode('FN:Ivo', 'URL:javascript:alert(1)')).toMatchObject({
      contact: { displayName: 'Ivo', links: [] },
      problems: [expect.stringContaining('isn’t a web address')],
    });
  });

  it('is damaged without its end', () => {
    expect(parseQrPayload('BEGIN:VCARD\nFN:Ivo')).toEqual({ type: 'damaged' });
  });
});

describe('a MECARD code', () => {
  it('gives its contact', () => {
    const text =
      'MECARD:N:Tarn,Ivo;ORG:Fjord;TEL:5550132;TEL:5550133;EMAIL:ivo@example.com;URL:https://example.com;;';
    expect(parseQrPayload(text)).toMatchObject({
      contact: {
        displayName: 'Ivo Tarn',
        company: 'Fjord',
        phones: ['5550132', '5550133'],
        emails: ['ivo@example.com'],
        links: [{ label: '', url: 'https://example.com' }],
      },
    });
  });

  it('unescapes its values', () => {
    expect(parseQrPayload(String.raw`MECARD:N:Ivo\, Jr;NOTE:a\;TEL\:1\\;;`)).toMatchObject({
      contact: { displayName: 'Ivo, Jr', notes: 'a;TEL:1\\', phones: [] },
    });
  });

  it('names a contact without a name by its email', () => {
    expect(parseQrPayload('mecard:email:ivo@example.com')).toMatchObject({
      contact: { displayName: 'ivo@example.com' },
    });
  });

  it('is damaged without any field', () => {
    expect(parseQrPayload('MECARD:;;')).toEqual({ type: 'damaged' });
  });
});

describe('a profile link', () => {
  it.each([
    ['https://uk.linkedin.com/in/ivo-tarn?utm_source=qr', 'https://www.linkedin.com/in/ivo-tarn'],
    ['https://instagram.com/ivo.tarn?igsh=abc', 'https://www.instagram.com/ivo.tarn'],
    ['t.me/ivo', 'https://t.me/ivo'],
  ])('%s gives an unnamed contact with the link %s', (text, url) => {
    expect(parseQrPayload(text)).toMatchObject({ contact: { displayName: '', links: [{ url }] } });
  });
});

describe('any other code', () => {
  it.each(['', 'hello', 'WIFI:S:Lobby;;', 'https://example.com/menu', 'javascript:alert(1)'])(
    '"%s" is unknown',
    (text) => {
      expect(parseQrPayload(text)).toEqual({ type: 'unknown' });
    },
  );

  it('never throws', () => {
    const prefixes = fc.constantFrom(
      '',
      'MECARD:N:',
      'BEGIN:VCARD\n',
      'https://x.com/',
      'https://a.example/#card=',
    );
    fc.assert(
      fc.property(prefixes, fc.string({ unit: 'binary' }), (prefix, text) => {
        expect(() => parseQrPayload(prefix + text)).not.toThrow();
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
