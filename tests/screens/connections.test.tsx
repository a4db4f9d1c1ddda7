import { fireEvent } from '@testing-library/react-native';
import { buildConnection } from '@wellmet/dev/sample-data/sample-connections';
import { createAppWorld } from '../support/app-world';

const NOW_MS = new Date(2027, 2, 10, 20).getTime();
const PEOPLE = [
  buildConnection('Zoë Weiss', {
    metAt: '2027-03-01T10:00:00.000Z',
    metPlace: 'Lisbon',
    notes: 'Builds robotics kits.',
  }),
  buildConnection('Ben Lindqvist', { metAt: '2027-02-01T10:00:00.000Z', tags: ['Investor'] }),
  buildConnection('Cleo Tanaka', { eventId: 'expo' }),
];
const EVENT = {
  id: 'expo',
  name: 'Expo Day',
  startAt: '2027-01-04T08:00:00.000Z',
  endAt: '2027-01-04T18:00:00.000Z',
  active: false,
};

async function openList(connections = PEOPLE) {
  const world = createAppWorld({ startMs: NOW_MS });
  const ada = await world.launchApp('Ada Okafor', { records: { connections, events: [EVENT] } });
  await ada.press('Connections');
  const getRowNames = () =>
    ada.screen
      .queryAllByRole('button', { name: /^(Zoë|Ben|Cleo) \w+$/ })
      .map((row) => row.props.accessibilityLabel);
  return { world, ada, getRowNames };
}

it('shows the empty state when the only connection is blocked', async () => {
  const { ada } = await openList([buildConnection('Ben', { peerUserId: 'ben', blocked: true })]);
  expect(ada.screen.getByText('Your first tap starts here')).toBeOnTheScreen();
});

it('finds a person by remembered words and shows the matching text', async () => {
  const { ada, getRowNames } = await openList();
  await ada.fill('Search connections', 'robotics, lisbon');
  expect(getRowNames()).toEqual(['Zoë Weiss']);
  expect(ada.screen.getByText('Builds robotics kits.')).toBeOnTheScreen();
});

it('applies on focus an edit that was saved while the list was covered', async () => {
  const { ada, getRowNames } = await openList();
  await ada.fill('Search connections', 'robotics');
  await ada.press('Zoë Weiss');
  await ada.fill('Notes', 'Send the slides.');
  await ada.press('Back');
  expect(getRowNames()).toEqual([]);
  expect(ada.screen.getByText('No one found')).toBeOnTheScreen();
});

it('remembers the sort order after a restart', async () => {
  const { ada, getRowNames } = await openList();
  await ada.press('Sort and filter');
  await ada.press('Name');
  await ada.restart();
  await ada.press('Connections');
  expect(getRowNames()).toEqual(['Ben Lindqvist', 'Cleo Tanaka', 'Zoë Weiss']);
});

it.each([
  ['Tag: Investor', 'Ben Lindqvist'],
  ['Event: Expo Day', 'Cleo Tanaka'],
])('filters by %s', async (option, expectedName) => {
  const { ada, getRowNames } = await openList();
  await ada.press('Sort and filter');
  await ada.press(option);
  expect(getRowNames()).toEqual([expectedName]);
});

it('tags the people selected after a long press', async () => {
  const { world, ada } = await openList();
  await world.runAction(() => fireEvent(ada.screen.getByLabelText('Zoë Weiss'), 'longPress'));
  await ada.press('Cleo Tanaka');
  await ada.press('Tag');
  await ada.fill('Tag', 'Press');
  await ada.press('Add “Press”');
  const tags = (await ada.readRecords('connections')).map((connection) => connection.tags);
  expect(tags).toEqual([['Press'], ['Investor'], ['Press']]);
});

it('deletes only the search results after Select all', async () => {
  const { ada } = await openList();
  await ada.press('Select');
  await ada.fill('Search connections', 'lisbon');
  await ada.press('Select all');
  await ada.press('Delete');
  await ada.press('Delete');
  const ids = (await ada.readRecords('connections')).map(({ id }) => id);
  expect(ids).toEqual(['ben-lindqvist', 'cleo-tanaka']);
});

describe('evening notes', () => {
  async function openEveningNotes() {
    const { ada } = await openList([
      buildConnection('Ben Lindqvist', { metAt: new Date(2027, 2, 10, 9).toISOString() }),
      buildConnection('Cleo Tanaka', { metAt: new Date(2027, 2, 10, 15).toISOString() }),
    ]);
    await ada.press('Add notes for 2 people you met today');
    return ada;
  }

  it('saves one note per step', async () => {
    const ada = await openEveningNotes();
    await ada.fill('Notes', 'Robots');
    await ada.press('Next');
    await ada.fill('Notes', 'Pottery');
    await ada.press('Done');
    expect(await ada.readRecords('connections')).toMatchObject([
      { id: 'ben-lindqvist', notes: 'Robots' },
      { id: 'cleo-tanaka', notes: 'Pottery' },
    ]);
    expect(ada.screen.queryByText(/^(Add notes|Done)$/)).toBeNull();
  });

  it('stays on a person whose note failed to save', async () => {
    const ada = await openEveningNotes();
    ada.fakes.disk.remainingWriteCount = 0;
    await ada.fill('Notes', 'Robots');
    await ada.press('Next');
    expect(ada.screen.getByLabelText('Notes')).toHaveDisplayValue('Robots');
  });
});

it('adds a person without the app', async () => {
  const { ada } = await openList([]);
  await ada.press('Add a person');
  await ada.fill('Name', 'Ivo Tarn');
  await ada.press('Save');
  expect(await ada.readRecords('connections')).toMatchObject([
    { creationSource: 'manual', cardSnapshot: { displayName: 'Ivo Tarn' } },
  ]);
});

it('edits the card of a person without the app', async () => {
  const { ada } = await openList([buildConnection('Ivo Tarn')]);
  await ada.press('Ivo Tarn');
  await ada.press('Edit card');
  await ada.fill('Company', 'Tessel');
  await ada.press('Save');
  expect(await ada.readRecords('connections')).toMatchObject([
    { cardSnapshot: { displayName: 'Ivo Tarn', company: 'Tessel' } },
  ]);
});

describe('the merge offer', () => {
  const card = { emails: ['ben@example.com'] };
  const duplicates = [
    buildConnection('Ben Lindqvist', { peerUserId: 'ben', card }),
    buildConnection('Ben L', { card }),
  ];

  it('includes a note that was typed just before the merge', async () => {
    const { ada } = await openList(duplicates);
    await ada.press('Ben L');
    await ada.fill('Notes', 'Robots');
    await ada.press('Merge');
    await ada.press('Merge');
    expect(ada.screen.getByLabelText('Notes')).toHaveDisplayValue(/^Robots/);
    expect(await ada.readRecords('connections')).toMatchObject([{ peerUserId: 'ben' }]);
  });

  it('is not repeated on either card after Keep both', async () => {
    const { ada } = await openList(duplicates);
    await ada.press('Ben Lindqvist');
    await ada.press('Keep both');
    await ada.press('Back');
    await ada.press('Ben L');
    expect(ada.screen.queryByText('Same person?')).toBeNull();
  });
});
