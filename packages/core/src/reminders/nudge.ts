import { z } from 'zod';
import { dateTimeSchema, formatCount } from '../common';

/** Also the push payload. Strict, so that no name can reach the server in an extra field. */
export const nudgeSchema = z
  .strictObject({
    dueAt: dateTimeSchema,
    overdueCount: z.int().nonnegative(),
    followUpCount: z.int().nonnegative(),
  })
  .refine(({ overdueCount, followUpCount }) => overdueCount + followUpCount > 0, {
    error: 'overdueCount and followUpCount are both 0',
  });
export type Nudge = z.infer<typeof nudgeSchema>;

export function formatNudge({ overdueCount, followUpCount }: Nudge): string {
  const parts: string[] = [];
  if (overdueCount > 0) parts.push(formatCount(overdueCount, 'overdue reminder'));
  if (followUpCount > 0)
    parts.push(`${formatCount(followUpCount, 'person', 'people')} to follow up with`);
  return `You have ${parts.join(' and ')}.`;
}
