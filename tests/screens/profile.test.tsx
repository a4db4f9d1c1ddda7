import { createAppWorld } from '../support/app-world';

async function openEditor(card = {}) {
  const ada = await createAppWorld().launchApp('Ada Okafor', { card });
  await ada.press('Profile');
  await ada.press('Edit card');
  return ada;
}

const createLinks = (count, path = '') =>
  Array.from({ length: count }, (_, index) => ({
    label: '',
    url: `https://example.com/${index}${path}`,
  }));

it('finishes Profile Setup with only the prefilled name', async () => {
  const ada = await createAppWorld().launchApp('Ada Okafor', { isSignedOut: true });
  await ada.press('I am 18 or older');
  await ada.press('Sign in with Google');
  await ada.press('Save');
  expect(ada.screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('shows typed text in the card preview', async () => {
  const ada = await openEditor();
  await ada.fill('Headline', 'Robotics engineer');
  expect(ada.screen.getByText('Robotics engineer')).toBeOnTheScreen();
});

it('increments the version on save', async () => {
  const ada = await openEditor();
  await ada.fill('Company', 'Tessel');
  await ada.press('Save');
  expect(await ada.readRecords('profiles')).toMatchObject([{ company: 'Tessel', version: 2 }]);
});

it('refuses an empty name', async () => {
  const ada = await openEditor();
  await ada.fill('Name', '  ');
  await ada.press('Save');
  expect(ada.screen.getByText('Enter a name.')).toBeOnTheScreen();
});

it('refuses a link that is not http or https', async () => {
  const ada = await openEditor();
  await ada.press('Add link');
  await ada.fill('Link', 'javascript:alert(1)');
  await ada.press('Save');
  expect(ada.screen.getByText(/Only http and https/)).toBeOnTheScreen();
});

it('opens the profile of a pasted social URL', async () => {
  const ada = await openEditor();
  await ada.press('Add social');
  await ada.press('Instagram');
  await ada.fill('Instagram', 'https://instagram.com/ada?igsh=abc');
  await ada.press('Save');
  await ada.press('Instagram: @ada');
  expect(ada.fakes.linking.openedUrls).toEqual(['https://www.instagram.com/ada']);
});

it('offers no eleventh link', async () => {
  const ada = await openEditor({ links: createLinks(10) });
  expect(ada.screen.queryByRole('button', { name: 'Add link' })).toBeNull();
});

it('refuses a card over the exchange size limit', async () => {
  const ada = await openEditor({ links: createLinks(10, 'a'.repeat(400)) });
  await ada.press('Save');
  expect(ada.screen.getByText(/too long to swap/)).toBeOnTheScreen();
});

it('asks before it discards an edit', async () => {
  const ada = await openEditor();
  await ada.fill('Company', 'Tessel');
  await ada.press('Back');
  await ada.press('Keep editing');
  expect(ada.screen.getByLabelText('Company')).toHaveDisplayValue('Tessel');
});

it('keeps the input when the save fails', async () => {
  const ada = await openEditor();
  await ada.fill('Company', 'Tessel');
  ada.fakes.disk.remainingWriteCount = 0;
  await ada.press('Save');
  expect(ada.screen.getByText(/wasn’t saved/)).toBeOnTheScreen();
  expect(ada.screen.getByLabelText('Company')).toHaveDisplayValue('Tessel');
});

it('stores a chosen photo and its thumbnail', async () => {
  const ada = await openEditor();
  await ada.press('Add photo');
  await ada.press('Save');
  const [{ photoUri }] = await ada.readRecords('profiles');
  expect([...ada.fakes.disk.files.keys()]).toEqual([
    `accounts/ada/photos/${photoUri}`,
    `accounts/ada/photos/thumbnail-${photoUri}`,
  ]);
});

it('deletes the files of a removed photo', async () => {
  const ada = await openEditor();
  await ada.press('Add photo');
  await ada.press('Save');
  await ada.press('Edit card');
  await ada.press('Remove photo');
  await ada.press('Save');
  expect(ada.fakes.disk.files.size).toBe(0);
});
