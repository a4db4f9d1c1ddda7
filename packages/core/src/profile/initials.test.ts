import { expect, it } from 'vitest';
import { abbreviateName } from './initials';

it.each([
  ['ada van okafor', 'AO'],
  ['Ada', 'A'],
  ['Ada 🚀', 'A'],
  ['🚀', '🚀'],
  ['山田 太郎', '山太'],
  ['', ''],
])('abbreviates %j as %j', (displayName, expected) => {
  expect(abbreviateName(displayName)).toBe(expected);
});
