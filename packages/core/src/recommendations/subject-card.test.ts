import { expect, it } from 'vitest';
import type { CardFields } from '../profile/profile';
import { recommendationPayloadSchema } from './recommendation-payload';
import { createSubjectCard } from './subject-card';

const CARD: CardFields = {
  displayName: 'Ivo Tarn',
  headline: 'Cartographer',
  company: 'Fjord Maps',
  message: 'Ask me about glaciers.',
  themeId: 'lagoon',
  emails: ['ivo@example.com'],
  phones: ['+1 415 555 0132'],
  socials: [{ network: 'linkedin', handle: 'ivo-tarn', unknownField: 1 }],
  links: [{ label: 'Portfolio', url: 'https://example.com/ivo', unknownField: 1 }],
};
const subjectCardSchema = recommendationPayloadSchema.shape.subjectCard;

it('keeps only the name, headline, company, theme and public links', () => {
  expect(createSubjectCard(CARD)).toEqual({
    displayName: 'Ivo Tarn',
    headline: 'Cartographer',
    company: 'Fjord Maps',
    themeId: 'lagoon',
    socials: [{ network: 'linkedin', handle: 'ivo-tarn' }],
    links: [{ label: 'Portfolio', url: 'https://example.com/ivo' }],
  });
});

it.each(['IVO@example.com', '+1 415 555 0132', '(415) 555-0132'])(
  'replaces the name %s',
  (displayName) => {
    expect(createSubjectCard({ ...CARD, displayName }).displayName).toBe('Unnamed contact');
  },
);

it.each(['Write to hire@tarn.example', 'Call +44 20 7946 0958'])(
  'omits the headline %j',
  (headline) => {
    expect(createSubjectCard({ ...CARD, headline }).headline).toBeUndefined();
  },
);

it.each(['Engineer @ Fjord.io', 'CTO @fjord.io', 'C++17 trainer, 2019-2026'])(
  'keeps the headline %j',
  (headline) => {
    expect(createSubjectCard({ ...CARD, headline }).headline).toBe(headline);
  },
);

it.each([
  'https://wa.me/442079460958',
  'https://api.whatsapp.com/send?phone=442079460958',
  'https://signal.me/#p/+442079460958',
  'https://example.com/call/415-555-0132',
  'https://example.com/book?email=ivo%40example.com',
  'mailto:ivo@example.com',
])('omits the link %s', (url) => {
  expect(createSubjectCard({ ...CARD, links: [{ label: '', url }] }).links).toEqual([]);
});

it('keeps the name of a card whose phone is all zeros', () => {
  expect(createSubjectCard({ ...CARD, phones: ['000'] }).displayName).toBe('Ivo Tarn');
});

it('keeps a link to a handle', () => {
  const links = [{ label: '', url: 'https://example.social/@ivo.tarn' }];
  expect(createSubjectCard({ ...CARD, links }).links).toEqual(links);
});

it('fits an oversized card to the payload schema', () => {
  const card = createSubjectCard({
    ...CARD,
    headline: '🗺'.repeat(300),
    themeId: 'x'.repeat(500),
    links: [{ label: '', url: `https://example.com/${'a'.repeat(400)}` }],
    socials: new Array(30).fill({ network: 'github', handle: 'ivo' }),
  });
  expect(subjectCardSchema.parse(card)).toEqual(card);
});

it('removes a phone, an email and a photo name from a received card', () => {
  expect(subjectCardSchema.parse({ ...CARD, photoUri: 'a.jpg' })).toEqual(createSubjectCard(CARD));
});

it('rejects a received card with a link that is not http or https', () => {
  const links = [{ label: '', url: 'javascript:alert(1)' }];
  expect(subjectCardSchema.safeParse({ ...CARD, links }).success).toBe(false);
});
