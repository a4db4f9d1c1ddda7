import { StyleSheet, View } from 'react-native';
import { ARE_NUDGES_ENABLED } from '../../../../client/reminders/nudge-settings';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useLocalValue } from '../../../hooks/use-records';
import { useAccount } from '../../../providers/contexts';
import { spacing } from '../../../theme';
import { SwitchRow } from '../../ui/controls/SwitchRow';
import { Section } from '../../ui/layout/Section';
import { ProBadge } from '../billing/ProBadge';
import { useIsPro, useProGate } from '../billing/use-pro-gate';
import { NotificationWarning } from './NotificationWarning';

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
        subtitle="At most one a day, about overdue reminders and people to follow up with."
        isOn={isOn}
        onChange={(isEnabled) =>
          isEnabled ? runWithPro('reminders', () => setEnabled.run(true)) : setEnabled.run(false)
        }
      >
        {!isPro && (
          <View style={styles.badge}>
            <ProBadge />
          </View>
        )}
      </SwitchRow>
      {isOn && <NotificationWarning topic="nudges" />}
    </Section>
  );
}

const styles = StyleSheet.create({ badge: { flexDirection: 'row', marginTop: spacing.sm } });
