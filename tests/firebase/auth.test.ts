import { authenticateUser } from '@wellmet/mobile/src/client/session/authenticate-user';
import { getAuth } from 'firebase-admin/auth';
import { expect, it } from 'vitest';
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
