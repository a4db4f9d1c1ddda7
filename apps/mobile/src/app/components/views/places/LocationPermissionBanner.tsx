import LocateOff from 'lucide-react-native/icons/locate-off';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { usePermission } from '../../../hooks/use-permission';
import { useServices } from '../../../providers/contexts';
import { Banner } from '../../ui/elements/Banner';
import { LOCATION_FAILURES } from './location-failures';

/** Reports a refused permission before the user types. It reads no location. */
export function LocationPermissionBanner() {
  const { geolocation, linking } = useServices();
  const { status, requestPermission } = usePermission(geolocation);
  const isBlocked = status === 'blocked';
  const allowLocation = useAsyncAction(isBlocked ? linking.openAppSettings : requestPermission);
  const { title, message } = LOCATION_FAILURES.locationDenied;

  if (status !== 'denied' && !isBlocked) return null;
  return (
    <Banner
      tone="warning"
      icon={LocateOff}
      title={title}
      message={message}
      action={{ label: isBlocked ? 'Open Settings' : 'Allow location', onPress: allowLocation.run }}
    />
  );
}
