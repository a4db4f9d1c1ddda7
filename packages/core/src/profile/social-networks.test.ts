import { expect, it } from 'vitest';
import {
  getSocialUrl,
  normalizeSocialHandle,
  parseSocialUrl,
  SOCIAL_NETWORKS,
} from './social-networks';

it.each([
  ['x', '@ada', 'ada'],
  ['x', ' ada ', 'ada'],
  ['x', 'https://twitter.com/ada?s=21', 'ada'],
  ['linkedin', 'linkedin.com/in/ada-okafor/', 'ada-okafor'],
  ['linkedin', 'https://pt.linkedin.com/in/in%C3%AAs?trk=share', 'inês'],
  ['tiktok', 'https://www.tiktok.com/@ada.o', 'ada.o'],
  ['facebook', 'https://m.facebook.com/profile.php?id=1000123&ref=x', '1000123'],
  ['bluesky', '@ada', 'ada.bsky.social'],
  ['bluesky', 'ada.example.com', 'ada.example.com'],
])('reads the %s input %j as the handle %j', (networkId, input, expected) => {
  expect(normalizeSocialHandle(networkId, input)).toBe(expected);
});

it.each([
  ['x', 'https://instagram.com/ada'],
  ['x', 'ada okafor'],
  ['x', '..'],
  ['github', 'https://github.com/ada/repository'],
  ['linkedin', 'https://linkedin.com.evil.example/in/ada'],
])('rejects the %s input %j', (networkId, input) => {
  expect(normalizeSocialHandle(networkId, input)).toBeUndefined();
});

it.each(SOCIAL_NETWORKS)('parses the profile URL that it builds for $name', ({ id }) => {
  expect(parseSocialUrl(getSocialUrl({ network: id, handle: 'ada_1' }))).toEqual({
    network: id,
    handle: 'ada_1',
  });
});

it('builds no URL for an unknown network', () => {
  expect(getSocialUrl({ network: 'future', handle: 'ada' })).toBeUndefined();
});

it('builds no URL for a handle that contains a path', () => {
  expect(getSocialUrl({ network: 'x', handle: '../settings' })).toBeUndefined();
});
