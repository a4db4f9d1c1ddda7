import { REPORT_RATE_LIMIT, reportRequestSchema } from '@wellmet/core';
import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { createCallable } from '../common/callable';

const { maxCount, windowMs } = REPORT_RATE_LIMIT;

/** Idempotent by report id. The rate limit counts the caller's stored reports. */
export const submitReport = createCallable(reportRequestSchema, async (userId, report) => {
  if (report.reportedUserId === userId)
    throw new HttpsError('invalid-argument', `reportedUserId ${userId} is the caller`);

  const reports = getFirestore().collection('reports');
  const recentReports = reports
    .where('reporterUserId', '==', userId)
    .where('createdAt', '>', new Date(Date.now() - windowMs))
    .limit(maxCount)
    .select();

  await getFirestore().runTransaction(async (transaction) => {
    const reference = reports.doc(report.id);
    if ((await transaction.get(reference)).exists) return;
    if ((await transaction.get(recentReports)).size >= maxCount) {
      throw new HttpsError(
        'resource-exhausted',
        `userId ${userId} has sent maxCount ${maxCount} reports within windowMs ${windowMs}`,
      );
    }
    transaction.create(reference, {
      ...report,
      reporterUserId: userId,
      createdAt: FieldValue.serverTimestamp(),
    });
  });
});
