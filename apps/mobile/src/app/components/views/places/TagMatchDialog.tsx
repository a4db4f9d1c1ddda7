import { getDistanceMeters, type Place } from '@wellmet/core';
import {
  movePlaceToBeen,
  saveAsDifferentPlace,
  type TagResult,
} from '../../../../client/places/tag-place';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useAccount } from '../../../providers/contexts';
import { sizes } from '../../../theme';
import { Button } from '../../ui/buttons/Button';
import { AppText } from '../../ui/elements/AppText';
import { ListRow } from '../../ui/elements/ListRow';
import { RowGroup } from '../../ui/elements/RowGroup';
import { Dialog } from '../../ui/modals/Dialog';
import { Sheet } from '../../ui/modals/Sheet';
import { CategoryIcon } from './CategoryIcon';
import { formatMeters, PLACE_ERROR_MESSAGES } from './place-text';

export type TagMatch = Exclude<TagResult, { type: 'created' }>;

interface TagMatchDialogProps {
  match: TagMatch;
  /** `place` is the one that ended up in Been. */
  onFinish(place: Place): void;
  /** The user closed the question, and nothing is saved. */
  onCancel(): void;
}

/** Confirms that a Want to go place has moved to Been, or asks which of several should. */
export function TagMatchDialog({ match, onFinish, onCancel }: TagMatchDialogProps) {
  const account = useAccount();
  // One action for every choice, so that two quick taps cannot save two of them.
  const choosePlace = useAsyncAction(async (place: Place) => {
    if (place === match.draft) await saveAsDifferentPlace(account, match);
    else await movePlaceToBeen(account, place.id, match.draft);
    onFinish(place);
  }, PLACE_ERROR_MESSAGES);

  const differentPlaceButton = (
    <Button
      variant="secondary"
      label="This is a different place"
      onPress={() => choosePlace.run(match.draft)}
    />
  );

  if (match.type === 'moved') {
    const acceptMove = () => onFinish(match.previous);
    return (
      <Dialog
        title="You made it"
        message={`${match.previous.name} was in Want to go. Now it’s in Been.`}
        illustration={<CategoryIcon category={match.previous.category} size={sizes.control} />}
        onClose={acceptMove}
      >
        <Button label="Done" onPress={acceptMove} />
        {differentPlaceButton}
      </Dialog>
    );
  }
  return (
    <Sheet title="Which one is it?" onClose={onCancel}>
      <AppText variant="small" tone="muted">
        Near you, from Want to go:
      </AppText>
      <RowGroup>
        {match.candidates.map((place) => (
          <ListRow
            key={place.id}
            title={place.name}
            subtitle={`${formatMeters(getDistanceMeters(match.draft, place))} away`}
            maxLineCount={2}
            leading={<CategoryIcon category={place.category} />}
            onPress={() => choosePlace.run(place)}
          />
        ))}
      </RowGroup>
      {differentPlaceButton}
    </Sheet>
  );
}
