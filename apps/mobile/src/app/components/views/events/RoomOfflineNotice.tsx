import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Banner } from '../../ui/elements/Banner';
import { ReauthenticationCard } from '../sign-in/ReauthenticationCard';

export function RoomOfflineNotice() {
  return (
    <>
      <Banner
        tone="warning"
        icon={WifiOff}
        title="Offline — directory still available"
        message="The room reconnects by itself."
      />
      <ReauthenticationCard />
    </>
  );
}
