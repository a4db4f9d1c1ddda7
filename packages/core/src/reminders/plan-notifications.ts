import { formatCount } from '../common';
import type { LocalNotification } from './local-notification';
import { formatNudge, type Nudge } from './nudge';
import type { OpenReminder } from './open-reminders';
import { truncateToMinute } from './reminder-dates';

/** iOS discards pending notifications beyond this count. */
const MAX_PENDING_COUNT = 64;
const MAX_LISTED_NAME_COUNT = 3;
const OVERFLOW_NOTICE = 'Open Wellmet to keep your later reminders coming.';

/** Reminders that alert in the same minute. */
type ReminderGroup = [OpenReminder, ...OpenReminder[]];

interface NotificationPlanInput {
  userId: string;
  /** Earliest first. */
  openReminders: readonly OpenReminder[];
  nudges: readonly Nudge[];
  nowMs: number;
}

/** What should be pending in the system: the nudges, and the earliest reminders that fit. */
export function planNotifications({
  userId,
  openReminders,
  nudges,
  nowMs,
}: NotificationPlanInput): LocalNotification[] {
  const upcoming = groupByMinute(openReminders)
    .map((group) => createReminderNotification(userId, group))
    .filter(({ fireAtMs }) => fireAtMs > nowMs);
  const planned = upcoming.slice(0, MAX_PENDING_COUNT - nudges.length);

  // No code runs in a closed app, so only a launch can schedule the rest.
  const lastPlanned = planned.at(-1);
  if (lastPlanned && planned.length < upcoming.length) lastPlanned.body += `\n${OVERFLOW_NOTICE}`;

  return [...planned, ...nudges.map((nudge) => createNudgeNotification(userId, nudge))];
}

export function createNudgeNotification(userId: string, nudge: Nudge): LocalNotification {
  const fireAtMs = Date.parse(nudge.dueAt);
  return {
    id: `nudge-${fireAtMs}`,
    userId,
    kind: 'nudge',
    fireAtMs,
    title: 'Keep in touch',
    body: formatNudge(nudge),
    reminderIds: [],
  };
}

/** The reminders of `notification` that have not since been completed, snoozed, moved or deleted. */
export function findNotifiedReminders(
  { reminderIds, fireAtMs }: LocalNotification,
  openReminders: readonly OpenReminder[],
): OpenReminder[] {
  return openReminders.filter(
    ({ reminder, alertMs }) =>
      truncateToMinute(alertMs) === truncateToMinute(fireAtMs) && reminderIds.includes(reminder.id),
  );
}

function groupByMinute(openReminders: readonly OpenReminder[]): ReminderGroup[] {
  const groupsByMinute = new Map<number, ReminderGroup>();
  for (const openReminder of openReminders) {
    const minuteMs = truncateToMinute(openReminder.alertMs);
    const group = groupsByMinute.get(minuteMs);
    if (group) group.push(openReminder);
    else groupsByMinute.set(minuteMs, [openReminder]);
  }
  return [...groupsByMinute.values()];
}

function createReminderNotification(userId: string, group: ReminderGroup): LocalNotification {
  const fireAtMs = Math.max(...group.map(({ alertMs }) => alertMs));
  return {
    id: `reminder-${truncateToMinute(fireAtMs)}`,
    userId,
    kind: group.length === 1 ? 'reminder' : 'reminderGroup',
    fireAtMs,
    ...(group.length === 1 ? describeReminder(group[0]) : describeGroup(group)),
    reminderIds: group.map(({ reminder }) => reminder.id),
  };
}

function describeReminder({ reminder, connection }: OpenReminder) {
  const fallbackBody = connection.metPlace
    ? `Where you met: ${connection.metPlace}`
    : 'It’s time to get in touch.';
  return {
    title: `Follow up with ${connection.cardSnapshot.displayName}`,
    body: reminder.note || fallbackBody,
  };
}

function describeGroup(group: ReminderGroup) {
  const connections = [...new Set(group.map(({ connection }) => connection))];
  const parts = connections
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(({ cardSnapshot }) => cardSnapshot.displayName);
  if (connections.length > parts.length)
    parts.push(formatCount(connections.length - parts.length, 'other'));
  const lastPart = parts.pop();
  const people = parts.length > 0 ? `${parts.join(', ')} and ${lastPart}` : lastPart;
  return { title: formatCount(group.length, 'reminder'), body: `Follow up with ${people}.` };
}
