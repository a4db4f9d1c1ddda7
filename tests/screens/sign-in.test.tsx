import { createAppWorld } from '../support/app-world';

async function launchSignedOut(configure?) {
  const world = createAppWorld();
  const ada = await world.launchApp('Ada Okafor', { isSignedOut: true, configure });
  return { world, ada };
}

async function signIn(phone) {
  await phone.press('I am 18 or older');
  await phone.press('Sign in with Apple');
}

describe('Sign-in', () => {
  it('requires the age confirmation', async () => {
    const { ada } = await launchSignedOut();
    await ada.press('Sign in with Apple');
    expect(ada.screen.getByText(/Confirm your age/)).toBeOnTheScreen();
    expect(ada.fakes.auth.getUserId()).toBeNull();
  });

  it('leads to Profile Setup with the name prefilled', async () => {
    const { ada } = await launchSignedOut();
    await signIn(ada);
    expect(ada.screen.getByLabelText('Name')).toHaveDisplayValue('Ada Okafor');
  });

  it('says that it needs a connection when offline', async () => {
    const { ada } = await launchSignedOut((fakes) => fakes.networkStatus.setMode('offline'));
    await signIn(ada);
    expect(ada.screen.getByText('Sign-in needs a connection')).toBeOnTheScreen();
  });

  it('shows progress until the timeout', async () => {
    const { world, ada } = await launchSignedOut((fakes) => fakes.networkStatus.setMode('hanging'));
    await signIn(ada);
    await world.advance(14_999);
    expect(ada.screen.getByRole('button', { name: 'Signing in…' })).toBeBusy();
  });

  it('times out after 15 s with a retry message', async () => {
    const { world, ada } = await launchSignedOut((fakes) => fakes.networkStatus.setMode('hanging'));
    await signIn(ada);
    await world.advance(15_000);
    expect(ada.screen.getByText(/taking too long.*try again/)).toBeOnTheScreen();
  });

  it('stays on Sign-in when the server refuses', async () => {
    const { ada } = await launchSignedOut((fakes) => (fakes.auth.isRefusing = true));
    await signIn(ada);
    expect(ada.screen.getByText(/wasn’t accepted/)).toBeOnTheScreen();
  });

  it('shows no error when the user cancels', async () => {
    const { ada } = await launchSignedOut((fakes) => (fakes.platformSignIn.login = null));
    await signIn(ada);
    expect(ada.screen.queryByRole('alert')).toBeNull();
  });
});

describe('launch of a signed-in user', () => {
  it.each(['offline', 'hanging'])('opens Home at once when the network is %s', async (mode) => {
    const ada = await createAppWorld().launchApp('Ada', {
      configure: (fakes) => fakes.networkStatus.setMode(mode),
    });
    expect(ada.screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('deletes the files that the previous launch exported', async () => {
    const ada = await createAppWorld().launchApp('Ada', {
      configure: (fakes) => fakes.shareSheet.cachedFileNames.add('people.csv'),
    });
    expect(ada.fakes.shareSheet.cachedFileNames.size).toBe(0);
  });

  it('asks for an update when the stored format is newer', async () => {
    const ada = await createAppWorld().launchApp('Ada', {
      configure: (fakes) => fakes.disk.entries.set('accounts/ada/formatVersion', '99'),
    });
    expect(ada.screen.getByText('Update Wellmet to continue')).toBeOnTheScreen();
  });

  it('reports an unreadable record in Settings', async () => {
    const ada = await createAppWorld().launchApp('Ada', {
      configure: (fakes) => fakes.disk.entries.set('accounts/ada/records/connections/x', '{'),
    });
    await ada.press('Profile');
    await ada.press('Settings');
    expect(ada.screen.getByText('1 saved item couldn’t be opened')).toBeOnTheScreen();
  });
});

describe('a lost server session', () => {
  async function openSettings() {
    const ada = await createAppWorld().launchApp('Ada', {
      configure: (fakes) => fakes.auth.signOut(),
    });
    await ada.press('Profile');
    await ada.press('Settings');
    return ada;
  }

  it('is renewed from Settings', async () => {
    const ada = await openSettings();
    await ada.press('Sign in with Apple');
    expect(ada.fakes.auth.getUserId()).toBe('ada');
  });

  it('is not renewed with another account', async () => {
    const ada = await openSettings();
    ada.fakes.platformSignIn.login = { id: 'ben', displayName: 'Ben' };
    await ada.press('Sign in with Apple');
    expect(ada.screen.getByText(/different account/)).toBeOnTheScreen();
    expect(ada.fakes.auth.getUserId()).toBeNull();
  });
});
