import { expect, it } from 'vitest';
import { getMapsUrl } from './maps-url';

const POSITION = { lat: 38.7076, lng: -9.1365 };

it.each([
  ['ios', 'https://maps.apple.com/?ll=38.7076,-9.1365&q=Caf%C3%A9%20Lumen'],
  ['android', 'geo:38.7076,-9.1365?q=38.7076,-9.1365(Caf%C3%A9%20Lumen)'],
] as const)('opens a labelled pin on %s', (platform, expectedUrl) => {
  expect(getMapsUrl({ ...POSITION, name: 'Café Lumen' }, platform)).toBe(expectedUrl);
});

it('keeps a name that resembles parameters as text on iOS', () => {
  const name = 'Fish & Chips&ll=0,0#1 + 50%? 🐟';
  const { searchParams } = new URL(getMapsUrl({ ...POSITION, name }, 'ios'));
  expect([...searchParams]).toEqual([
    ['ll', '38.7076,-9.1365'],
    ['q', name],
  ]);
});

it('keeps a name with parentheses inside the label on Android', () => {
  expect(getMapsUrl({ ...POSITION, name: 'Bar)&q=0,0(x' }, 'android')).toBe(
    'geo:38.7076,-9.1365?q=38.7076,-9.1365(Bar%5D%26q%3D0%2C0%5Bx)',
  );
});

it('replaces an unpaired surrogate and a line break', () => {
  expect(getMapsUrl({ ...POSITION, name: 'a\ud83db\nc' }, 'ios')).toMatch(/&q=a%20b%20c$/);
});

it('prints a tiny coordinate without an exponent', () => {
  expect(getMapsUrl({ lat: 1e-7, lng: -1e-6, name: 'Buoy' }, 'ios')).toContain('ll=0,-0.000001&');
});
