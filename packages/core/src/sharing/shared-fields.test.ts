import { describe, expect, it } from 'vitest';
import { applyFieldChoices, listSharedFields, setFieldChoice } from './shared-fields';

const CARD = {
  displayName: 'Ivo Tarn',
  headline: 'Cartographer',
  themeId: 'fern',
  photoUri: 'photo.jpg',
  emails: ['work@example.com', 'home@example.com'],
  phones: ['+1 415 555 0132'],
  socials: [{ network: 'github', handle: 'ivo' }],
  links: [{ label: '', url: 'https://example.com' }],
};

function hideField(text: string) {
  const { key } = listSharedFields(CARD).find((field) => field.text === text);
  return setFieldChoice(CARD, {}, key, false);
}

describe('listSharedFields', () => {
  it('lists the fields that have a value', () => {
    expect(listSharedFields(CARD).map(({ label }) => label)).toEqual([
      'Headline',
      'Email',
      'Email',
      'Phone',
      'GitHub',
      'Link',
      'Photo',
    ]);
  });

  it('lists a repeated value once', () => {
    const fields = listSharedFields({ ...CARD, emails: ['a@example.com', 'a@example.com'] });
    expect(fields.filter(({ kind }) => kind === 'email')).toHaveLength(1);
  });
});

describe('applyFieldChoices', () => {
  it('shares every field until the user chooses', () => {
    expect(applyFieldChoices(CARD, {})).toEqual(CARD);
  });

  it('removes a hidden email and keeps the other', () => {
    expect(applyFieldChoices(CARD, hideField('home@example.com')).emails).toEqual([
      'work@example.com',
    ]);
  });

  it('keeps a hidden phone number hidden after it is edited', () => {
    const editedCard = { ...CARD, phones: ['+1 415 555 0199'] };
    expect(applyFieldChoices(editedCard, hideField('+1 415 555 0132')).phones).toEqual([]);
  });

  it('shares a new link when only a phone number is hidden', () => {
    const links = [{ label: '', url: 'https://example.org' }];
    expect(applyFieldChoices({ ...CARD, links }, hideField('+1 415 555 0132')).links).toEqual(
      links,
    );
  });

  it('removes a hidden photo', () => {
    expect(applyFieldChoices(CARD, hideField('photo.jpg')).photoUri).toBeUndefined();
  });
});
