import type { CardFields } from '@wellmet/core';

/** Has every kind of field, and fits in one invite or vCard code. */
export const SHORT_CARD = {
  displayName: 'Ivo Tarn',
  headline: 'Cartographer',
  company: 'Fjord Maps',
  message: 'Ask me about glaciers.',
  themeId: 'lagoon',
  emails: ['ivo@example.com'],
  phones: ['+1 415 555 0132'],
  socials: [{ network: 'linkedin', handle: 'ivo-tarn' }],
  links: [{ label: 'Portfolio', url: 'https://example.com/ivo' }],
} satisfies CardFields;

/** Too long for one code of either kind. */
export const LONG_CARD = {
  displayName: 'Ada Okafor',
  headline: 'Robotics engineer',
  company: 'Northwind Labs',
  message:
    'I build robots that pick strawberries without bruising them. Always happy to talk about ' +
    'soft grippers, field trials in bad weather, or where to find the best jollof in town.',
  themeId: 'afterglow',
  emails: ['ada@example.com', 'ada.okafor@northwind.example.org'],
  phones: ['+44 20 7946 0958'],
  socials: [
    { network: 'linkedin', handle: 'ada-okafor' },
    { network: 'github', handle: 'adabuilds' },
    { network: 'instagram', handle: 'strawberry.robots' },
  ],
  links: [{ label: 'Talk slides', url: 'https://example.com/talks/soft-grippers' }],
} satisfies CardFields;
