import { getDistanceMeters, PLACE_RADIUS_METERS, type LocatedPlace } from '@wellmet/core';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { tagSavedPlace } from '../../../../client/places/tag-place';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useAccount } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { LocationFailureDialog } from './LocationFailureDialog';
import { formatMeters, PLACE_ERROR_MESSAGES } from './place-text';
import { useLocationCheck } from './use-location-check';
import { useTagFeedback } from './use-tag-feedback';

/** Tags a Want to go place without the form. */
export function VisitButton({ place }: { place: LocatedPlace }) {
  const account = useAccount();
  const showTagFeedback = useTagFeedback();
  const { checkLocation, failure, setFailure } = useLocationCheck();

  const saveVisit = useAsyncAction(async () => {
    const location = await checkLocation();
    if (!location) return;
    const { isInRange } = await tagSavedPlace(account, place, location);
    if (isInRange) return showTagFeedback(place);
    setFailure({
      title: `You’re ${formatMeters(getDistanceMeters(location, place))} away`,
      message: `Get within ${formatMeters(PLACE_RADIUS_METERS)} of ${place.name} to tag it.`,
    });
  }, PLACE_ERROR_MESSAGES);

  return (
    <>
      <Button
        icon={LocateFixed}
        label={saveVisit.isRunning ? 'Checking you’re here' : 'I’m here'}
        isLoading={saveVisit.isRunning}
        onPress={saveVisit.run}
      />
      {failure && (
        <LocationFailureDialog
          failure={failure}
          onRetry={saveVisit.run}
          onClose={() => setFailure(undefined)}
        />
      )}
    </>
  );
}
