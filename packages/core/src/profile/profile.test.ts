import { describe, expect, it } from 'vitest';
import { receivedProfileSchema } from './profile';
import { cardFormSchema, isCardWithinSizeLimit, toCardFormValues } from './profile-form';

const CARD = { displayName: 'Ada', themeId: 'afterglow', links: [], socials: [] };
const PROFILE = {
  ...CARD,
  id: '8f0c5d1e-6b7a-4c39-9e52-3d41a7b6c980',
  version: 1,
  updatedAt: '2027-01-01T00:00:00.000Z',
};

describe('receivedProfileSchema', () => {
  it.each([
    ['a blank name', { displayName: ' ' }],
    ['a name of 51 characters', { displayName: 'a'.repeat(51) }],
    ['a javascript link', { links: [{ label: '', url: 'javascript:alert(1)' }] }],
    ['11 links', { links: Array(11).fill({ label: '', url: 'https://example.com' }) }],
    ['more than 4,096 bytes', { message: 'a'.repeat(4_096) }],
  ])('rejects %s', (_title, fields) => {
    expect(receivedProfileSchema.safeParse({ ...PROFILE, ...fields }).success).toBe(false);
  });

  it('removes the sender’s photoUri', () => {
    expect(
      receivedProfileSchema.parse({ ...PROFILE, photoUri: 'https://tracker.example/a.jpg' }),
    ).toEqual(PROFILE);
  });

  it('accepts the largest card that the editor saves', () => {
    let message = 'a'.repeat(4_096);
    while (!isCardWithinSizeLimit({ ...CARD, message })) message = message.slice(1);
    expect(receivedProfileSchema.safeParse({ ...PROFILE, message, version: 99_999 }).success).toBe(
      true,
    );
  });
});

describe('cardFormSchema', () => {
  const parseForm = (card) => cardFormSchema.safeParse(toCardFormValues({ ...CARD, ...card }));

  it('counts an emoji as one character', () => {
    expect(parseForm({ displayName: '🚀'.repeat(50) }).success).toBe(true);
  });

  it('states the limit and the length of a long name', () => {
    expect(parseForm({ displayName: 'a'.repeat(51) }).error.issues[0].message).toBe(
      'Use 50 characters or fewer. This has 51.',
    );
  });

  it('drops empty rows', () => {
    expect(parseForm({ emails: [' '], links: [{ label: '', url: '' }] }).data).toMatchObject({
      emails: [],
      links: [],
    });
  });

  it('removes direction marks from a pasted phone number', () => {
    expect(parseForm({ phones: ['\u202a+1 415 555 0132\u202c'] }).data.phones).toEqual([
      '+1 415 555 0132',
    ]);
  });
});
