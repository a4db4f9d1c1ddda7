import {
  CARD_THEMES,
  DAY_MS,
  getConnectionId,
  toIsoDateTime,
  type Connection,
  type Profile,
} from '@wellmet/core';
import { createSeededRandom } from '../fakes/seeded-random';

const GIVEN_NAMES =
  'Amara Bao Camille Dmitri Elif Farid Greta Hiro Inês Jonas Kavya Léon Maya Noor Óscar Priya Quinn Rafael Sofía Tomás Uma Viktor Wen Ximena Yusuf Zoë'.split(
    ' ',
  );
const FAMILY_NAMES =
  'Almeida Brandt Chen Dubois Eriksen Fofana García Haddad Ito Jansen Kowalski Larsen Müller Nakamura O’Neill Patel Rossi Silva Thompson Usman Varga Weiss Yilmaz Zhang'.split(
    ' ',
  );
const HEADLINES = [
  'Robotics engineer',
  'Founder',
  'Product designer',
  'Seed investor',
  'Head of research',
  'Data scientist',
  'Climate journalist',
  'Recruiter',
  'Architect',
];
const COMPANIES = [
  'Northwind Labs',
  'Tessel',
  'Fieldnote',
  'Arbor Capital',
  'Kite & Key',
  'Halcyon Health',
  'Moraine',
  'Studio Plover',
  'Orbital Works',
];
const MET_PLACES = [
  'Lisbon',
  'Design Week, Milan',
  'Hardware meetup',
  'Zürich airport',
  'Climate forum',
  'São Paulo',
  'Founders’ breakfast',
];
const TAGS = [
  'Investor',
  'Robotics',
  'Design',
  'Hiring',
  'Climate',
  'Speaker',
  'Friend',
  'Customer',
  'Press',
  'Mentor',
  'Hardware',
  'Health',
];
const NOTE_SENTENCES = [
  'Talked about warehouse robots over coffee.',
  'Is raising a seed round in the spring.',
  'Wants an introduction to a firmware lead.',
  'Recommended a book on urban planning.',
  'Moving to Copenhagen next year with two kids and a dog.',
  'Promised to send the slides from the battery talk.',
  'Runs a small pottery studio at weekends.',
  'Asked for a demo once the pilot is finished.',
  'Knows the organisers and offered a speaking slot.',
];

export type ConnectionOverrides = Partial<Connection> & { card?: Partial<Profile> };

/** A person without the app, unless `peerUserId` is given. The id defaults to the name. */
export function buildConnection(
  displayName: string,
  { card, ...overrides }: ConnectionOverrides = {},
): Connection {
  const slug = displayName.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, '-');
  const id = overrides.peerUserId ? getConnectionId(overrides.peerUserId) : slug;
  const metAt = overrides.metAt ?? '2027-01-04T10:00:00.000Z';
  return {
    id,
    creationSource: overrides.peerUserId ? 'exchange' : 'manual',
    cardSnapshot: {
      id,
      displayName,
      themeId: 'afterglow',
      links: [],
      socials: [],
      version: 1,
      updatedAt: metAt,
      ...card,
    },
    metAt,
    notes: '',
    tags: [],
    lastInteractionAt: metAt,
    createdAt: metAt,
    blocked: false,
    ...overrides,
  };
}

/** Invented people, met in the 180 days before `nowMs`, with notes of up to about 500 characters. */
export function createSampleConnections(
  count: number,
  nowMs: number,
  seed: string | number = 1,
): Connection[] {
  const { getFraction, getIndex, pickItem } = createSeededRandom(seed);
  return Array.from({ length: count }, (_, index) => {
    const displayName = `${pickItem(GIVEN_NAMES)} ${pickItem(FAMILY_NAMES)}`;
    const handle =
      displayName
        .normalize('NFD')
        .toLowerCase()
        .replace(/[^a-z]/g, '') + index;
    return buildConnection(displayName, {
      peerUserId: `sample-${seed}-${index}`,
      metAt: toIsoDateTime(nowMs - getFraction() * 180 * DAY_MS),
      metPlace: pickItem(MET_PLACES),
      notes: Array.from({ length: getIndex(11) }, () => pickItem(NOTE_SENTENCES)).join(' '),
      tags: [...new Set(Array.from({ length: getIndex(4) }, () => pickItem(TAGS)))],
      card: {
        headline: pickItem(HEADLINES),
        company: pickItem(COMPANIES),
        themeId: pickItem(CARD_THEMES).id,
        emails: [`${handle}@example.com`],
        phones: [`+1 555 ${String(index).padStart(7, '0')}`],
        socials: [{ network: 'linkedin', handle }],
        links: [{ label: 'Website', url: `https://${handle}.example.com` }],
      },
    });
  });
}
