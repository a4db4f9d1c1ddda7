import { expect, it } from 'vitest';
import { formatVCard } from './format-vcard';
import { parseVCards } from './parse-vcards';

it('writes only the required properties for a name', () => {
  expect(formatVCard({ displayName: 'Ada Okafor' })).toBe(
    'BEGIN:VCARD\r\nVERSION:3.0\r\nN:Okafor;Ada;;;\r\nFN:Ada Okafor\r\nEND:VCARD\r\n',
  );
});

it('keeps a Japanese name in one component', () => {
  expect(formatVCard({ displayName: '山田 太郎' })).toContain('\r\nN:;山田 太郎;;;\r\n');
});

it('embeds the photo as base64', () => {
  const text = formatVCard({ displayName: 'Ada' }, { photoBytes: Uint8Array.of(0xff, 0xd8, 0xff) });
  expect(text).toContain('\r\nPHOTO;ENCODING=b;TYPE=JPEG:/9j/\r\n');
});

it('folds lines at 75 bytes', () => {
  const lines = formatVCard({ displayName: 'Ada', notes: 'aé山🚀'.repeat(60) }).split('\r\n');
  expect(Math.max(...lines.map((line) => Buffer.byteLength(line)))).toBe(75);
});

it('never folds inside a surrogate pair', () => {
  const text = formatVCard({ displayName: 'Ada', notes: 'a🚀'.repeat(100) });
  expect(Buffer.from(text).toString()).toBe(text);
});

it.each(['\r\n', '\r', '\n', '\u2028'])('lets no field start a property with %j', (lineEnd) => {
  const text = ['x', 'END:VCARD', 'BEGIN:VCARD', 'EMAIL:added@example.com'].join(lineEnd);
  const vCard = formatVCard({
    displayName: text,
    notes: text,
    tags: [text],
    phones: [text],
    links: [{ label: text, url: text }],
    socials: [{ network: text, handle: text }],
  });
  expect(parseVCards(vCard).contacts).toMatchObject([{ emails: [] }]);
});
