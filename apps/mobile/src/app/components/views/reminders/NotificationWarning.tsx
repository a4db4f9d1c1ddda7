import BellOff from 'lucide-react-native/icons/bell-off';
import { useStore } from 'zustand';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useAccount } from '../../../providers/contexts';
import { Banner } from '../../ui/elements/Banner';

const MESSAGES = {
  reminders: 'Reminders are still saved, but you’ll only see them in Wellmet.',
  nudges: 'Wellmet can’t nudge you when it’s time to follow up.',
};

/** Renders only while notifications cannot reach the user. */
export function NotificationWarning({ topic }: { topic: keyof typeof MESSAGES }) {
  const { reminderScheduler, services } = useAccount();
  const { permission, hasFailed } = useStore(reminderScheduler.store);
  const isBlocked = permission === 'blocked';
  const enableNotifications = useAsyncAction(() =>
    isBlocked ? services.linking.openAppSettings() : reminderScheduler.requestPermission(),
  );

  if (permission !== undefined && permission !== 'granted') {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        title="Notifications are off"
        message={MESSAGES[topic]}
        action={{
          label: isBlocked ? 'Open Settings' : 'Turn on notifications',
          onPress: enableNotifications.run,
        }}
      />
    );
  }
  if (!hasFailed) return null;
  return (
    <Banner
      tone="warning"
      title="Notifications couldn’t be set up"
      message={MESSAGES[topic]}
      action={{ label: 'Try again', onPress: reminderScheduler.requestReconciliation }}
    />
  );
}
