import { describe, expect, it } from 'vitest';
import { PROFILE_LIMITS } from '../profile/profile-limits';
import { mergeEdit, mergeEventEdit, mergeOwnCardEdit } from './merge-edit';

describe('mergeEdit', () => {
  it('takes the edited value of a field that both sides changed', () => {
    const edit = { initial: { name: 'A' }, edited: { name: 'B' }, current: { name: 'C' } };
    expect(mergeEdit(edit)).toEqual({ name: 'B' });
  });

  it('clears a note that only the editor cleared', () => {
    const edit = { initial: { note: 'Tea' }, edited: { note: '' }, current: { note: 'Tea' } };
    expect(mergeEdit(edit)).toEqual({ note: '' });
  });
});

describe('mergeEventEdit', () => {
  it('takes the edited times if the synced end is before the edited start', () => {
    const formatHour = (hour: number) => `2027-03-01T${hour}:00:00.000Z`;
    const initial = { name: 'Expo', startAt: formatHour(10), endAt: formatHour(18) };
    const edited = { ...initial, startAt: formatHour(14) };
    const current = { ...initial, name: 'Gala', endAt: formatHour(12) };
    expect(mergeEventEdit({ initial, edited, current })).toEqual({ ...edited, name: 'Gala' });
  });
});

describe('mergeOwnCardEdit', () => {
  it('takes the edited card if the merged links exceed linkCount', () => {
    const createLinks = (host: string) =>
      Array.from({ length: PROFILE_LIMITS.linkCount }, (_, index) => ({
        label: '',
        url: `https://${host}/${index}`,
      }));
    const initial = { displayName: 'Ada', themeId: 'ocean', links: [], socials: [] };
    const edited = { ...initial, links: createLinks('example.com') };
    const current = { ...initial, links: createLinks('example.org') };
    expect(mergeOwnCardEdit({ initial, edited, current })).toEqual(edited);
  });
});
