import { createInviteLink } from '@wellmet/core';
import { getFunctionUrl } from '../../emulators/emulator-config';
import { LONG_CARD, SHORT_CARD } from '../../sample-data/sample-cards';
import type { Scenario } from '../scenario';

const PAGE_URL = `${getFunctionUrl('invite')}/`;
const NAME_ONLY_CARD = {
  displayName: 'Maximiliana Wolfeschlegelstein-Hausenberger 山田 🚀',
  themeId: 'fern',
  links: [],
  socials: [],
};
const URLS_BY_NAME = {
  card: createInviteLink(PAGE_URL, SHORT_CARD),
  'long-card': createInviteLink(PAGE_URL, LONG_CARD),
  'name-only': createInviteLink(PAGE_URL, NAME_ONLY_CARD),
  damaged: createInviteLink(PAGE_URL, SHORT_CARD).slice(0, -40),
  'no-card': PAGE_URL,
};

export const scenario: Scenario = {
  phoneCount: 1,
  async run({ captureWebPage }) {
    for (const [name, url] of Object.entries(URLS_BY_NAME)) await captureWebPage(url, name);
  },
};
