import { expect, it } from 'vitest';
import { decodeCompressedJson, encodeCompressedJson } from './compressed-json';

it('round-trips text in any script', () => {
  expect(decodeCompressedJson(encodeCompressedJson({ name: '山田 🚀 مرحبا' }))).toEqual({
    name: '山田 🚀 مرحبا',
  });
});

it('decodes JSON of exactly 64 KB', () => {
  expect(decodeCompressedJson(encodeCompressedJson('a'.repeat(65_534)))).toHaveLength(65_534);
});

it('rejects JSON that inflates past 64 KB', () => {
  expect(decodeCompressedJson(encodeCompressedJson('a'.repeat(65_535)))).toBeUndefined();
});

it.each(['', '!!!', 'AAAA'])('rejects the malformed text %j', (text) => {
  expect(decodeCompressedJson(text)).toBeUndefined();
});
