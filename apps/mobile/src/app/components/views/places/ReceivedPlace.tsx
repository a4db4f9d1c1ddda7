import {
  getConnectionId,
  hasUnsavedPlaceMessage,
  type Place,
  type PlacePayload,
} from '@wellmet/core';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { addMessageToNote } from '../../../../client/places/receive-place';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useAccount } from '../../../providers/contexts';
import { useToast } from '../../../providers/ToastProvider';
import { Button } from '../../ui/buttons/Button';
import { Banner } from '../../ui/elements/Banner';
import { PersonQuote } from '../shared-records/PersonQuote';
import { PLACE_ERROR_MESSAGES, STATUS_LABELS } from './place-text';
import { PlaceCard } from './PlaceCard';

interface ReceivedPlaceProps {
  place: Place;
  payload: PlacePayload;
  isNew: boolean;
}

/** The saved place, with the sender and message of the code that was just scanned. */
export function ReceivedPlace({ place, payload, isNew }: ReceivedPlaceProps) {
  const account = useAccount();
  const showToast = useToast();
  const saveMessage = useAsyncAction(async () => {
    await addMessageToNote(account, place.id, payload);
    showToast({ message: 'Added to your note' });
  }, PLACE_ERROR_MESSAGES);

  return (
    <>
      <Banner
        tone={isNew ? 'success' : 'default'}
        title={`${isNew ? 'Added to' : 'Already in'} ${STATUS_LABELS[place.status]}`}
      />
      <PlaceCard place={place} />
      <PersonQuote
        connectionId={getConnectionId(payload.fromUserId)}
        savedName={payload.fromName}
        caption="Shared this place"
        quote={payload.message}
      />
      {hasUnsavedPlaceMessage(place, payload) && (
        <Button
          variant="secondary"
          icon={NotebookPen}
          label="Add message to my note"
          isLoading={saveMessage.isRunning}
          onPress={saveMessage.run}
        />
      )}
    </>
  );
}
