import { ARE_NUDGES_ENABLED } from '../../../../client/reminders/nudge-settings';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useLocalValue } from '../../../hooks/use-records';
import { useAccount } from '../../../providers/contexts';
import { SwitchRow } from '../../ui/controls/SwitchRow';
import { Section } from '../../ui/layout/Section';
import { useIsPro, useProGate } from '../billing/use-pro-gate';
import { NotificationWarning } from './NotificationWarning';

const DESCRIPTION = 'At most one a day, about overdue reminders and people to follow up with.';

export function NudgeSettings() {
  const account = useAccount();
  const isPro = useIsPro();
  const runWithPro = useProGate();
  const isOn = useLocalValue(ARE_NUDGES_ENABLED) && isPro;

  const setEnabled = useAsyncAction(async (isEnabled: boolean) => {
    await account.localValues.set(ARE_NUDGES_ENABLED, isEnabled);
    if (isEnabled) await account.reminderScheduler.requestPermission();
  });

  return (
    <Section title="Notifications">
      <SwitchRow
        title="Nudges"
        subtitle={isPro ? DESCRIPTION : `Part of Pro. ${DESCRIPTION}`}
        isOn={isOn}
        onChange={(isEnabled) =>
          isEnabled ? runWithPro('reminders', () => setEnabled.run(true)) : setEnabled.run(false)
        }
      />
      {isOn && <NotificationWarning topic="nudges" />}
    </Section>
  );
}
