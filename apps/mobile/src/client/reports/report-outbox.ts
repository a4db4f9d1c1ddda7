import { CodedError, getErrorCode, REPORT_REASONS, type ReportRequest } from '@wellmet/core';
import { z } from 'zod';
import type { AccountContext } from '../account/account-context';
import { awaitWithTimeout } from '../async/timeout';
import { startUploadTask } from '../async/upload-task';
import { defineLocalValue } from '../storage/local-values';

/** How long `submitReport` waits for the server before it resolves with `queued`. */
const DELIVERY_TIMEOUT_MS = 3_000;

const PENDING_REPORTS = defineLocalValue<ReportRequest[]>(
  'pendingReports',
  z.array(
    z.object({
      id: z.string(),
      reportedUserId: z.string(),
      reason: z.enum(REPORT_REASONS),
      text: z.string(),
    }),
  ),
  [],
);

/** A `queued` or `rateLimited` report stays stored and is sent later. */
export type ReportOutcome = 'sent' | 'queued' | 'rateLimited';

export interface ReportOutbox {
  /** Stores `report`, then sends it. Rejects with `storageFailed` or `reportRefused`. */
  submitReport(report: ReportRequest): Promise<ReportOutcome>;
  stop(): void;
}

export function startReportOutbox(account: AccountContext): ReportOutbox {
  const { localValues, services } = account;
  const outcomesById = new Map<string, ReportOutcome | 'refused'>();

  async function sendReport(report: ReportRequest) {
    try {
      await services.cloudFunctions.callFunction('submitReport', report);
      outcomesById.set(report.id, 'sent');
    } catch (error) {
      const code = getErrorCode(error);
      if (code === 'resource-exhausted') {
        for (const { id } of localValues.get(PENDING_REPORTS)) outcomesById.set(id, 'rateLimited');
      }
      // An invalid report can never succeed, and must not block the reports behind it.
      if (code !== 'invalid-argument') throw error;
      outcomesById.set(report.id, 'refused');
    }
  }

  const uploadTask = startUploadTask(account, async () => {
    for (const report of localValues.get(PENDING_REPORTS)) {
      await sendReport(report);
      await localValues.update(PENDING_REPORTS, (reports) => excludeReport(reports, report.id));
    }
  });

  return {
    async submitReport(report) {
      outcomesById.delete(report.id);
      await localValues.update(PENDING_REPORTS, (reports) => [
        ...excludeReport(reports, report.id),
        report,
      ]);
      await awaitWithTimeout(services.clock, uploadTask.run(), DELIVERY_TIMEOUT_MS).catch(
        () => undefined,
      );
      const outcome = outcomesById.get(report.id) ?? 'queued';
      if (outcome === 'refused')
        throw new CodedError('reportRefused', `the server refused report id ${report.id}`);
      return outcome;
    },
    stop: uploadTask.stop,
  };
}

function excludeReport(reports: ReportRequest[], reportId: string): ReportRequest[] {
  return reports.filter(({ id }) => id !== reportId);
}
