import { getReminderPresetMs, type ReminderPreset } from '@wellmet/core';
import Calendar from 'lucide-react-native/icons/calendar';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { snoozeReminder } from '../../../../client/reminders/snooze-reminder';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useNowMs } from '../../../hooks/use-now-ms';
import { useAccount } from '../../../providers/contexts';
import { useToast } from '../../../providers/ToastProvider';
import { ListRow } from '../../ui/elements/ListRow';
import { RowGroup } from '../../ui/elements/RowGroup';
import { Sheet } from '../../ui/modals/Sheet';
import { formatReminderTime, formatWeekdayAndTime } from './format-reminder-time';

const SNOOZE_OPTIONS = [
  { preset: 'inOneHour', title: 'In 1 hour', icon: Hourglass },
  { preset: 'tomorrow', title: 'Tomorrow', icon: Sunrise },
  { preset: 'nextWeek', title: 'Next week', icon: Calendar },
] as const;

export function SnoozeSheet({ reminderId, onClose }: { reminderId: string; onClose(): void }) {
  const account = useAccount();
  const showToast = useToast();
  const nowMs = useNowMs();

  const applySnooze = useAsyncAction(async (preset: ReminderPreset) => {
    const untilMs = getReminderPresetMs(preset, nowMs);
    await snoozeReminder(account, reminderId, untilMs);
    showToast({ message: `Snoozed until ${formatReminderTime(untilMs, nowMs)}` });
    onClose();
  });

  return (
    <Sheet title="Snooze" onClose={onClose}>
      <RowGroup>
        {SNOOZE_OPTIONS.map(({ preset, title, icon }) => (
          <ListRow
            key={preset}
            icon={icon}
            title={title}
            subtitle={formatWeekdayAndTime(getReminderPresetMs(preset, nowMs))}
            onPress={() => applySnooze.run(preset)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
