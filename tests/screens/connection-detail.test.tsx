import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { createAppWorld } from '../support/app-world';

const MEETUP = { id: 'm', connectionId: 'ben', date: '2027-02-01T10:00:00.000Z', note: 'Coffee' };

async function openDetail(overrides = {}, meetups = []) {
  const connections = [buildConnection('Ben', overrides)];
  const ada = await createAppWorld().launchApp('Ada Okafor', { records: { connections, meetups } });
  await ada.press('Connections');
  await ada.press('Ben');
  return ada;
}

it('saves both text fields on Back', async () => {
  const ada = await openDetail();
  await ada.fill('Notes', 'Robots');
  await ada.fill('Where you met', 'Lisbon');
  await ada.press('Back');
  expect(ada.screen.queryByLabelText('Notes')).toBeNull();
  expect(await ada.readRecords('connections')).toMatchObject([
    { notes: 'Robots', metPlace: 'Lisbon' },
  ]);
});

it('shows an over-limit note and its message again after Back', async () => {
  const ada = await openDetail();
  await ada.fill('Notes', 'x'.repeat(5_001));
  await ada.press('Back');
  await ada.press('Ben');
  expect(ada.screen.getByLabelText('Notes')).toHaveDisplayValue('x'.repeat(5_001));
  expect(ada.screen.getByText(/Use 5,000 characters or fewer/)).toBeOnTheScreen();
});

it.each([
  ['2026-05-01T10:00:00.000Z', 'First met'],
  ['2027-01-04T10:00:00.000Z', 'Imported'],
])('labels the metAt %s of an imported person as %s', async (metAt, expectedLabel) => {
  const ada = await openDetail({
    creationSource: 'import',
    createdAt: '2027-01-04T10:00:00.000Z',
    metAt,
  });
  expect(ada.screen.getByText(expectedLabel)).toBeOnTheScreen();
});

describe('when Back cannot save a note', () => {
  async function pressBackOnFullDisk() {
    const ada = await openDetail();
    ada.fakes.disk.remainingWriteCount = 0;
    await ada.fill('Notes', 'Robots');
    await ada.press('Back');
    return ada;
  }

  it('lets the user stay and save again', async () => {
    const ada = await pressBackOnFullDisk();
    await ada.press('Keep editing');
    ada.fakes.disk.remainingWriteCount = Infinity;
    await ada.press('Save again');
    expect(await ada.readRecords('connections')).toMatchObject([{ notes: 'Robots' }]);
  });

  it('leaves the screen after Discard', async () => {
    const ada = await pressBackOnFullDisk();
    await ada.press('Discard');
    expect(ada.screen.queryByLabelText('Notes')).toBeNull();
  });
});

it('explains the limit of 20 tags', async () => {
  const ada = await openDetail({ tags: Array.from({ length: 20 }, (_, index) => `T${index}`) });
  await ada.press('Add tag');
  expect(ada.screen.getByText(/up to 20 tags/)).toBeOnTheScreen();
});

it('restores a removed tag with Undo', async () => {
  const ada = await openDetail({ tags: ['Press', 'Mentor'] });
  await ada.press('Remove tag Mentor');
  await ada.press('Remove tag Press');
  await ada.press('Undo');
  expect(await ada.readRecords('connections')).toMatchObject([{ tags: ['Press'] }]);
});

it('lists a logged meetup under its local date', async () => {
  const ada = await openDetail();
  await ada.press('Log meetup');
  await ada.press(/^When date/);
  await ada.pickDateTime(new Date(2027, 1, 8, 8));
  await ada.press('Save meetup');
  expect(ada.screen.getByText('Feb 8')).toBeOnTheScreen();
});

it('refuses a meetup in the future', async () => {
  const ada = await openDetail();
  await ada.press('Log meetup');
  await ada.press(/^When time/);
  await ada.pickDateTime(new Date('2027-03-10T13:00:00Z'));
  await ada.press('Save meetup');
  expect(ada.screen.getByText('Choose a time in the past.')).toBeOnTheScreen();
});

it('saves a meetup edit on the retry after a failed write', async () => {
  const ada = await openDetail({}, [MEETUP]);
  await ada.press(/Coffee/);
  await ada.fill('Meetup note', 'Lunch');
  ada.fakes.disk.remainingWriteCount = 0;
  await ada.press('Save meetup');
  expect(ada.screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  ada.fakes.disk.remainingWriteCount = Infinity;
  await ada.press('Save meetup');
  expect(await ada.readRecords('meetups')).toEqual([{ ...MEETUP, note: 'Lunch' }]);
});

it('deletes a meetup after confirmation', async () => {
  const ada = await openDetail({}, [MEETUP]);
  await ada.press(/Coffee/);
  await ada.press('Delete meetup');
  await ada.press('Delete');
  expect(await ada.readRecords('meetups')).toEqual([]);
});

it('logs a follow-up with one tap after an email was opened', async () => {
  const ada = await openDetail({ card: { emails: ['ben@example.com'] } });
  await ada.press('Email: ben@example.com');
  await ada.press('Log follow-up');
  expect(ada.screen.getByText('Followed up by email')).toBeOnTheScreen();
  expect(await ada.readRecords('connections')).toMatchObject([
    { lastInteractionAt: '2027-03-10T12:00:00.000Z' },
  ]);
});

it('returns to the list after a deletion that interrupts typing', async () => {
  const ada = await openDetail();
  await ada.fill('Notes', 'Robots');
  await ada.press('Delete');
  await ada.press('Delete');
  expect(ada.screen.getByText('Your first tap starts here')).toBeOnTheScreen();
  expect(await ada.readRecords('connections')).toEqual([]);
});
