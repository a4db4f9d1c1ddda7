import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '../../../theme';
import { AppText } from '../../ui/elements/AppText';
import { Banner } from '../../ui/elements/Banner';
import { GlassCard } from '../../ui/elements/GlassCard';
import type { PlansStatus } from './use-plans';

/** Matches the two plan rows, so the content below does not move when they load. */
const LOADING_CARD_HEIGHT = 152;

interface PlansUnavailableProps {
  status: Exclude<PlansStatus, 'loaded'>;
  onRetry(): void;
}

export function PlansUnavailable({ status, onRetry }: PlansUnavailableProps) {
  switch (status) {
    case 'loading':
      return (
        <GlassCard style={styles.loadingCard}>
          <ActivityIndicator aria-hidden color={colors.text} />
          <AppText variant="small" tone="muted" isCentered>
            Getting prices…
          </AppText>
        </GlassCard>
      );
    case 'unsupported':
      return (
        <Banner
          icon={Smartphone}
          title="Purchases aren’t available on Android"
          message="If you subscribe on an iPhone with this same account, Pro works here too."
        />
      );
    case 'offline':
      return (
        <Banner
          tone="warning"
          icon={WifiOff}
          title="Subscribing needs a connection"
          message="The plans appear as soon as you’re back online."
        />
      );
    case 'failed':
      return (
        <Banner
          tone="error"
          title="The plans didn’t load"
          message="The App Store isn’t answering. Check your connection."
          action={{ label: 'Try again', onPress: onRetry }}
        />
      );
  }
}

const styles = StyleSheet.create({
  loadingCard: { justifyContent: 'center', minHeight: LOADING_CARD_HEIGHT },
});
