import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@wellmet/core';
import { seedAccount } from '@wellmet/dev/sample-data/seed-account';
import { unavailablePushTransport } from '@wellmet/functions/src/nudges/push-transport';
import { createSendNudge } from '@wellmet/functions/src/nudges/send-nudge';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { expect, it, vi } from 'vitest';
import { createEmulatorPhone } from './support/emulator-phone';

const NUDGE = { dueAt: '2027-03-10T11:00:00.000Z', overdueCount: 1, followUpCount: 2 };

async function writeEntitlement(userId: string, remainingMs = DAY_MS) {
  const expiresAt = Timestamp.fromMillis(Date.now() + remainingMs);
  await getFirestore().doc(`entitlements/${userId}`).set({ pro: true, expiresAt });
}

async function signInPhone() {
  const { services } = createEmulatorPhone();
  const { userId } = await seedAccount(services, {});
  return { userId, push: services.push };
}

async function runAsProUser(transport, userId: string) {
  await writeEntitlement(userId);
  return createSendNudge(transport).run({
    auth: { uid: userId },
    data: { userId, payload: NUDGE },
  });
}

it('passes the nudge of a Pro caller to the transport, addressed to that caller', async () => {
  const userId = randomUUID();
  const sendMessage = vi.fn(async () => 'sent');
  await runAsProUser({ sendMessage }, userId);
  expect(sendMessage.mock.calls).toEqual([[userId, NUDGE]]);
});

it('reports push as unavailable with the production transport', async () => {
  await expect(runAsProUser(unavailablePushTransport, randomUUID())).rejects.toMatchObject({
    code: 'unavailable',
  });
});

it('delivers a nudge through the emulator to the registered phone', async () => {
  const { userId, push } = await signInPhone();
  const listener = vi.fn();
  await writeEntitlement(userId);
  await push.register();
  push.onMessage(listener);
  await push.send(userId, NUDGE);
  expect(listener.mock.calls).toEqual([[{ userId, payload: NUDGE }]]);
});

it('refuses a signed-out caller', async () => {
  await expect(createEmulatorPhone().services.push.send('ada', NUDGE)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

it('refuses a free caller', async () => {
  const { userId, push } = await signInPhone();
  await expect(push.send(userId, NUDGE)).rejects.toMatchObject({ code: 'permission-denied' });
});

it('refuses a caller whose Pro has expired', async () => {
  const { userId, push } = await signInPhone();
  await writeEntitlement(userId, -DAY_MS);
  await expect(push.send(userId, NUDGE)).rejects.toMatchObject({ code: 'permission-denied' });
});

it('refuses a recipient other than the caller', async () => {
  const { userId, push } = await signInPhone();
  await writeEntitlement(userId);
  await expect(push.send(randomUUID(), NUDGE)).rejects.toMatchObject({ code: 'permission-denied' });
});

it.each([{ displayName: 'Ben' }, { overdueCount: -1 }, { overdueCount: 0, followUpCount: 0 }])(
  'refuses a payload with %o',
  async (fields) => {
    const { userId, push } = await signInPhone();
    await writeEntitlement(userId);
    await expect(push.send(userId, { ...NUDGE, ...fields })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  },
);
