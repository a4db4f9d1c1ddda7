import {
  CodedError,
  REPORT_RATE_LIMIT,
  reportRequestSchema,
  type ReportRequest,
} from '@wellmet/core';
import type { FakeServerEnvironment } from './fake-environment';

type StoredReport = ReportRequest & { reporterUserId: string; createdAtMs: number };

export interface FakeReportServer {
  getReports(): readonly StoredReport[];
  /** Includes repeated and refused calls. */
  getCallCount(): number;
}

/** The submitReport function in memory. */
export function createFakeReportServer({
  clock,
  functionHandlers,
}: FakeServerEnvironment): FakeReportServer {
  const reports: StoredReport[] = [];
  let callCount = 0;

  function countRecentReports(userId: string): number {
    const windowStartMs = clock.getNowMs() - REPORT_RATE_LIMIT.windowMs;
    return reports.filter(
      (report) => report.reporterUserId === userId && report.createdAtMs > windowStartMs,
    ).length;
  }

  functionHandlers.set('submitReport', (request, userId) => {
    callCount += 1;
    const report = reportRequestSchema.safeParse(request).data;
    if (!report || report.reportedUserId === userId)
      throw new CodedError('invalid-argument', `userId ${userId} sent an invalid report`);
    if (reports.some(({ id }) => id === report.id)) return;
    if (countRecentReports(userId) >= REPORT_RATE_LIMIT.maxCount)
      throw new CodedError('resource-exhausted', `userId ${userId} reached the rate limit`);
    reports.push({ ...report, reporterUserId: userId, createdAtMs: clock.getNowMs() });
  });

  return { getReports: () => reports, getCallCount: () => callCount };
}
