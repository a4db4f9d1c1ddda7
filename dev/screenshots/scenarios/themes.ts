import { CARD_THEMES } from '@wellmet/core';
import type { Scenario } from '../scenario';

export const scenario: Scenario = {
  phoneCount: 1,
  async run({ getPhone, capture }) {
    const ada = getPhone(0);
    for (const { id, name } of CARD_THEMES) {
      await ada.seed({ card: { themeId: id, headline: name, emails: ['ada@example.com'] } });
      await ada.press('Profile');
      await capture(ada, id);
    }
  },
};
