import { authenticateUser } from '@wellmet/mobile/src/client/session/authenticate-user';
import { getAuth } from 'firebase-admin/auth';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createEmulatorPhone } from './support/emulator-phone';

it.each([
  ['apple', 'apple.com'],
  ['google', 'google.com'],
])('exchanges an ID token from %s for a Firebase user', async (provider, providerId) => {
  const user = await authenticateUser(createEmulatorPhone().services, provider);

  expect((await getAuth().getUser(user.userId)).providerData).toMatchObject([{ providerId }]);
});

it('gives one login the same user id on two phones', async () => {
  const { loginId, services } = createEmulatorPhone();
  const firstUser = await authenticateUser(services, 'google');

  const secondUser = await authenticateUser(createEmulatorPhone({ loginId }).services, 'google');

  expect(secondUser.userId).toBe(firstUser.userId);
});

it('rejects a disabled account with the code refused', async () => {
  const { services } = createEmulatorPhone();
  const { userId } = await authenticateUser(services, 'google');
  await getAuth().updateUser(userId, { disabled: true });

  await expect(authenticateUser(services, 'google')).rejects.toMatchObject({ code: 'refused' });
});

it.each([
  ['apple', true],
  ['google', false],
])('after a sign-in with %s, isAppleUser returns %s', async (provider, expected) => {
  const { services } = createEmulatorPhone();
  await authenticateUser(services, provider);

  expect(services.auth.isAppleUser()).toBe(expected);
});

// A stub receives the request, because only Apple can issue an authorization code.
it('sends the authorization code and the ID token to accounts:revokeToken', async () => {
  const { services, firebase } = createEmulatorPhone();
  await authenticateUser(services, 'apple');
  const fetchStub = vi.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json({}));
  onTestFinished(() => fetchStub.mockRestore());

  await services.auth.revokeAppleToken('code');

  const [url, { body }] = fetchStub.mock.lastCall;
  expect(url).toContain('/v2/accounts:revokeToken?key=emulator');
  expect(JSON.parse(body)).toEqual({
    providerId: 'apple.com',
    tokenType: 'CODE',
    token: 'code',
    idToken: await firebase.auth.currentUser.getIdToken(),
  });
});
