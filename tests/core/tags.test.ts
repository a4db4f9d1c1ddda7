import { addTags, getTagUsage, suggestTags } from '@wellmet/core';
import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { expect, it } from 'vitest';

const tagUsage = getTagUsage([
  buildConnection('Ben', { tags: ['Café', 'investor'] }),
  buildConnection('Cleo', { tags: ['Investor'] }),
  buildConnection('Dev', { tags: ['Investor'] }),
]);

it('treats "Investor" and "investor " as one tag', () => {
  expect(addTags(['Investor'], ['investor ']).tags).toEqual(['Investor']);
});

it('rejects the 21st tag', () => {
  const tags = Array.from({ length: 20 }, (_, index) => `Tag ${index}`);
  expect(addTags(tags, ['Extra'])).toEqual({ tags, rejectedTags: ['Extra'] });
});

it('counts a tag under its most common spelling', () => {
  expect(tagUsage[0]).toEqual({ key: 'investor', tag: 'Investor', count: 3 });
});

it('suggests used tags before the default tags', () => {
  expect(suggestTags(tagUsage, '', []).slice(0, 3)).toEqual(['Investor', 'Café', 'Follow up']);
});

it('matches suggestions without regard to accents', () => {
  expect(suggestTags(tagUsage, 'CAFE', [])).toEqual(['Café']);
});

it('does not suggest an excluded tag', () => {
  expect(suggestTags(tagUsage, 'inv', ['INVESTOR'])).toEqual([]);
});
