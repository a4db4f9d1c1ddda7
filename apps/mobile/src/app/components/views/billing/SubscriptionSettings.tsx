import { useNavigation } from '@react-navigation/native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useNowMs } from '../../../hooks/use-now-ms';
import { useAccount } from '../../../providers/contexts';
import { colors } from '../../../theme';
import { ListRow } from '../../ui/elements/ListRow';
import { RowGroup } from '../../ui/elements/RowGroup';
import { Section } from '../../ui/layout/Section';
import { describeSubscription } from './describe-subscription';
import { useRestore } from './use-restore';

const APP_STORE_SUBSCRIPTIONS_URL = 'https://apps.apple.com/account/subscriptions';

export function SubscriptionSettings() {
  const navigation = useNavigation();
  const { proAccess, services } = useAccount();
  const state = useStore(proAccess.store);
  const nowMs = useNowMs();
  const restore = useRestore();
  const openStorePage = useAsyncAction(() => services.linking.openUrl(APP_STORE_SUBSCRIPTIONS_URL));
  // A lapsed subscriber needs the store's page too, to fix a failed payment.
  const hasEverSubscribed = state.entitlement.plan !== undefined;

  return (
    <Section title="Subscription">
      <RowGroup>
        <ListRow
          icon={Sparkles}
          {...describeSubscription(state, nowMs)}
          hasChevron={!state.isPro}
          onPress={state.isPro ? undefined : () => navigation.navigate('Paywall', {})}
        />
        {hasEverSubscribed && (
          <ListRow
            role="link"
            icon={ExternalLink}
            title="Manage or cancel"
            subtitle="In the App Store"
            onPress={openStorePage.run}
          />
        )}
        <ListRow
          icon={RotateCcw}
          title="Restore purchases"
          trailing={restore.isRunning && <ActivityIndicator color={colors.text} />}
          onPress={restore.run}
        />
      </RowGroup>
    </Section>
  );
}
