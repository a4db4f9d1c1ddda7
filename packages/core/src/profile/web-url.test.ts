import { expect, it } from 'vitest';
import { formatWebUrl, normalizeWebUrl } from './web-url';

it.each([
  ['example.com', 'https://example.com'],
  [' www.example.com/a?b=1#c ', 'https://www.example.com/a?b=1#c'],
  ['example.com:8080/path', 'https://example.com:8080/path'],
  ['http://example.com', 'http://example.com'],
  ['Https://example.com/Case', 'https://example.com/Case'],
  ['bücher.example', 'https://bücher.example'],
  ['mastodon.example/@ada', 'https://mastodon.example/@ada'],
])('normalizes %j to %j', (input, expected) => {
  expect(normalizeWebUrl(input)).toBe(expected);
});

it.each([
  'javascript:alert(1)',
  'JavaScript://example.com/%0aalert(1)',
  'ftp://example.com',
  'mailto:ada@example.com',
  'data:text/html,x',
  'com.example.app://open',
  'https://bank.example@evil.example',
  'ada@example.com',
  'two words.com',
  'example',
  'https://',
  '',
])('rejects %j', (input) => {
  expect(normalizeWebUrl(input)).toBeUndefined();
});

it('formats a URL without its scheme, "www." and trailing slash', () => {
  expect(formatWebUrl('https://www.example.com/ada/')).toBe('example.com/ada');
});
