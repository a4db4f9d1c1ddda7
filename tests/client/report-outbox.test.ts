import { CodedError, DAY_MS, MINUTE_MS } from '@wellmet/core';
import { expect, it, vi } from 'vitest';
import { createClientWorld } from '../support/client-world';

async function startReporter() {
  const { clock, server, startPhone } = createClientWorld();
  const ada = await startPhone('Ada Okafor');
  const submitReport = (reportedUserId = 'ben') =>
    ada.account.reportOutbox.submitReport({
      id: ada.fakes.random.createUuid(),
      reportedUserId,
      reason: 'spam',
      text: '',
    });
  return { clock, reports: server.reports, ada, network: ada.fakes.networkStatus, submitReport };
}

it('sends a report at once while online', async () => {
  const { reports, submitReport } = await startReporter();
  expect(await submitReport()).toBe('sent');
  expect(reports.getReports()).toMatchObject([{ reporterUserId: 'ada', reportedUserId: 'ben' }]);
});

it('keeps an offline report across a restart and sends it once', async () => {
  const { clock, reports, ada, network, submitReport } = await startReporter();
  network.setMode('offline');
  expect(await submitReport()).toBe('queued');
  await ada.restart();
  network.setMode('online');
  await clock.advance(MINUTE_MS);
  await ada.restart();
  expect(reports.getCallCount()).toBe(1);
});

it('resolves with queued after 3 s on a hanging network', async () => {
  const { clock, network, submitReport } = await startReporter();
  network.setMode('hanging');
  const outcome = submitReport();
  await clock.advance(3_000);
  expect(await outcome).toBe('queued');
});

it('repeats a request whose response was lost, and the server stores one report', async () => {
  const { clock, reports, ada, submitReport } = await startReporter();
  const { callFunction } = ada.fakes.cloudFunctions;
  vi.spyOn(ada.fakes.cloudFunctions, 'callFunction').mockImplementationOnce(async (...args) => {
    await callFunction(...args);
    throw new CodedError('unavailable', 'the response was lost');
  });
  await submitReport();
  await clock.advance(MINUTE_MS);
  expect([reports.getCallCount(), reports.getReports().length]).toEqual([2, 1]);
});

it('sends a rate-limited report the next day', async () => {
  const { clock, reports, submitReport } = await startReporter();
  for (let index = 0; index < 10; index += 1) await submitReport();
  expect(await submitReport()).toBe('rateLimited');
  await clock.advance(DAY_MS + 5 * MINUTE_MS);
  expect(reports.getReports()).toHaveLength(11);
});

it('rejects a report that the server finds invalid', async () => {
  const { submitReport } = await startReporter();
  await expect(submitReport('ada')).rejects.toMatchObject({ code: 'reportRefused' });
});

it('sends the reports queued behind an invalid one', async () => {
  const { clock, reports, network, submitReport } = await startReporter();
  network.setMode('offline');
  await submitReport('ada');
  await submitReport('ben');
  network.setMode('online');
  await clock.advance(0);
  expect(reports.getReports()).toMatchObject([{ reportedUserId: 'ben' }]);
});

it('sends nothing under the server session of another user', async () => {
  const { clock, reports, ada, submitReport } = await startReporter();
  await ada.fakes.auth.signIn({ provider: 'google', idToken: '{"sub":"cleo"}' });
  await submitReport();
  await clock.advance(MINUTE_MS);
  expect(reports.getCallCount()).toBe(0);
});
