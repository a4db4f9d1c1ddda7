import LocateOff from 'lucide-react-native/icons/locate-off';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useServices } from '../../../providers/contexts';
import { sizes } from '../../../theme';
import { Button } from '../../ui/buttons/Button';
import { IconBadge } from '../../ui/elements/IconBadge';
import { Dialog } from '../../ui/modals/Dialog';
import type { LocationFailure } from './location-failures';

interface LocationFailureDialogProps {
  failure: LocationFailure;
  onRetry(): void;
  onClose(): void;
}

export function LocationFailureDialog({ failure, onRetry, onClose }: LocationFailureDialogProps) {
  const openSettings = useAsyncAction(useServices().linking.openAppSettings);
  return (
    <Dialog
      title={failure.title}
      message={failure.message}
      illustration={<IconBadge icon={LocateOff} size={sizes.control} tone="warning" />}
      onClose={onClose}
    >
      {failure.hasSettingsLink && <Button label="Open Settings" onPress={openSettings.run} />}
      <Button
        label="Try again"
        variant={failure.hasSettingsLink ? 'secondary' : 'primary'}
        onPress={onRetry}
      />
      <Button label="Not now" variant="plain" onPress={onClose} />
    </Dialog>
  );
}
