import Hourglass from 'lucide-react-native/icons/hourglass';
import { Banner } from '../../ui/elements/Banner';
import type { IncompletePurchaseStatus } from './use-purchase';

interface IncompletePurchaseBannerProps {
  status: IncompletePurchaseStatus;
  isRetrying: boolean;
  onRetry(): void;
}

export function IncompletePurchaseBanner({
  status,
  isRetrying,
  onRetry,
}: IncompletePurchaseBannerProps) {
  if (status === 'pending') {
    return (
      <Banner
        icon={Hourglass}
        title="Waiting for approval"
        message="Pro turns on once your payment is approved. You can close this screen."
      />
    );
  }
  return (
    <Banner
      icon={Hourglass}
      title="Confirming your purchase"
      message="Pro turns on once Wellmet can connect. You won’t be charged twice."
      action={{ label: 'Check again', isLoading: isRetrying, onPress: onRetry }}
    />
  );
}
