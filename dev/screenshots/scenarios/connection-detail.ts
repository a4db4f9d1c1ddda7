import { DAY_MS, toIsoDateTime } from '@wellmet/core';
import { buildConnection } from '../../sample-data/sample-connections';
import type { Scenario } from '../scenario';

function createRecords(nowMs: number) {
  const exchanged = buildConnection('Inês Almeida', {
    peerUserId: 'ines',
    metAt: toIsoDateTime(nowMs),
    metPlace: 'Hardware meetup',
    card: {
      themeId: 'lagoon',
      headline: 'Robotics engineer',
      company: 'Tessel',
      message: 'Ask me about robots that pick strawberries.',
      emails: ['ines@example.com'],
      socials: [{ network: 'linkedin', handle: 'ines-almeida' }],
      links: [{ label: 'Portfolio', url: 'https://ines.example.com' }],
    },
  });
  const addedByHand = buildConnection('Ines', {
    metAt: toIsoDateTime(nowMs - 40 * DAY_MS),
    metPlace: 'Lisbon',
    notes: 'Wants an introduction to a firmware lead.',
    tags: ['Robotics', 'Hiring'],
    card: { emails: ['ines@example.com'], phones: ['+351 912 345 678'] },
  });
  return { connections: [exchanged, addedByHand] };
}

export const scenario: Scenario = {
  phoneCount: 1,
  async run({ getPhone, capture }) {
    const ada = getPhone(0);
    await ada.seed({ records: createRecords(Date.now()) });
    await ada.press('Connections');
    await ada.press('Inês Almeida');
    await capture(ada, 'merge-offer');
    await ada.press('Add a note');
    await capture(ada, 'note-shortcut');
    await ada.press('Merge');
    await capture(ada, 'merge-confirmation');
    await ada.press('Merge');
    await ada.frame.getByText('Merged').click();

    await ada.press('Email: ines@example.com');
    await capture(ada, 'follow-up');
    await ada.press('Log follow-up');
    await ada.frame.getByText('Follow-up logged').click();
    await ada.scrollToText('Notes');
    await capture(ada, 'notes');
    await ada.fill('Notes', 'A very long pasted text. '.repeat(210));
    await capture(ada, 'notes-over-limit');
    await ada.fill('Notes', 'Send the slides.');

    await ada.press('Add tag');
    await ada.fill('Tag', 'inv');
    await capture(ada, 'add-tag');
    await ada.press('Add Investor');
    await ada.scrollToText('Meetups');
    await capture(ada, 'meetups');
    await ada.press(/Followed up by email/);
    await capture(ada, 'edit-meetup');
    await ada.press('Close');
    await ada.scrollToText('Delete');
    await capture(ada, 'actions');
    await ada.press('Delete');
    await capture(ada, 'delete');
  },
};
