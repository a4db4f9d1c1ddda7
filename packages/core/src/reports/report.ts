import { z } from 'zod';
import { DAY_MS } from '../common';
import { peerUserIdSchema } from '../exchange/wire-fields';
import { createTextFieldSchema } from '../profile/profile-form';

const MAX_TEXT_LENGTH = 500;

export const REPORT_REASONS = ['spam', 'harassment', 'fake', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** The server accepts `maxCount` reports from one user in any `windowMs`. */
export const REPORT_RATE_LIMIT = { maxCount: 10, windowMs: DAY_MS } as const;

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
  text: createTextFieldSchema(MAX_TEXT_LENGTH),
});
export type ReportFields = z.infer<typeof reportFormSchema>;

/** The phone chooses `id`, so a repeated request stores no second report. */
export const reportRequestSchema = z.strictObject({
  ...reportFormSchema.shape,
  id: z.uuid(),
  reportedUserId: peerUserIdSchema,
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;
