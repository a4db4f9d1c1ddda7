import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@wellmet/core';
import { seedAccount } from '@wellmet/dev/sample-data/seed-account';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { describe, expect, it } from 'vitest';
import { createEmulatorPhone } from './support/emulator-phone';

const reports = getFirestore().collection('reports');

function buildReport(fields = {}) {
  return { id: randomUUID(), reportedUserId: 'ben', reason: 'spam', text: 'Adverts', ...fields };
}

async function signInReporter() {
  const { services } = createEmulatorPhone();
  const { userId } = await seedAccount(services, {});
  return {
    userId,
    submitReport: (report) => services.cloudFunctions.callFunction('submitReport', report),
    async readReports() {
      const { docs } = await reports.where('reporterUserId', '==', userId).get();
      return docs.map((snapshot) => snapshot.data());
    },
    seedReports(count: number, ageMs = 0) {
      const report = { reporterUserId: userId, createdAt: new Date(Date.now() - ageMs) };
      return Promise.all(Array.from({ length: count }, () => reports.add(report)));
    },
  };
}

it('writes a free user’s report with the caller’s id and the server’s time', async () => {
  const { userId, submitReport, readReports } = await signInReporter();
  const report = buildReport();
  await submitReport(report);
  expect(await readReports()).toEqual([
    { ...report, reporterUserId: userId, createdAt: expect.any(Timestamp) },
  ]);
});

it('keeps the first report when its id is sent again', async () => {
  const { submitReport, readReports } = await signInReporter();
  const report = buildReport();
  await submitReport(report);
  await submitReport({ ...report, text: 'Changed' });
  expect(await readReports()).toMatchObject([{ text: 'Adverts' }]);
});

it('refuses a signed-out caller', async () => {
  const { cloudFunctions } = createEmulatorPhone().services;
  await expect(cloudFunctions.callFunction('submitReport', buildReport())).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

it.each([
  ['no reason', { reason: null }],
  ['an unknown reason', { reason: 'rude' }],
  ['a text of 501 characters', { text: 'x'.repeat(501) }],
  ['an id that is not a UUID', { id: 'a/b/c' }],
  ['an empty reportedUserId', { reportedUserId: '' }],
  ['a reporterUserId', { reporterUserId: 'cleo' }],
])('refuses a report with %s', async (_description, fields) => {
  const { submitReport } = await signInReporter();
  await expect(submitReport(buildReport(fields))).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

it('refuses a report about the caller', async () => {
  const { userId, submitReport } = await signInReporter();
  await expect(submitReport(buildReport({ reportedUserId: userId }))).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});

describe('the rate limit', () => {
  it('refuses the 11th report of a day', async () => {
    const { submitReport, seedReports } = await signInReporter();
    await seedReports(10);
    await expect(submitReport(buildReport())).rejects.toMatchObject({ code: 'resource-exhausted' });
  });

  it('accepts a retry of the 10th report', async () => {
    const { submitReport, seedReports, readReports } = await signInReporter();
    const report = buildReport();
    await seedReports(9);
    await submitReport(report);
    await submitReport(report);
    expect(await readReports()).toHaveLength(10);
  });

  it('does not count reports that are a day old', async () => {
    const { submitReport, seedReports, readReports } = await signInReporter();
    await seedReports(10, DAY_MS);
    await submitReport(buildReport());
    expect(await readReports()).toHaveLength(11);
  });
});
