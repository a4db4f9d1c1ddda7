import type { Place } from '@wellmet/core';
import { formatDay } from '../../../formatting/dates';
import { AppText } from '../../ui/elements/AppText';
import { ListRow } from '../../ui/elements/ListRow';
import { usePerson } from '../shared-records/use-person';
import { CategoryIcon } from './CategoryIcon';
import { getCategoryStyle } from './place-categories';

interface PlaceRowProps {
  place: Place;
  nowMs: number;
  onPress(): void;
}

export function PlaceRow({ place, nowMs, onPress }: PlaceRowProps) {
  const { name, category, verifiedAt, sharedByConnectionId } = place;
  const sender = usePerson({ connectionId: sharedByConnectionId, savedName: place.sharedByName });
  const summary = place.note || place.sharedMessage;
  const details = [
    getCategoryStyle(category).label,
    verifiedAt && formatDay(verifiedAt, nowMs),
    sharedByConnectionId && `From ${sender.card.displayName}`,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <ListRow
      aria-label={name}
      accessibilityHint={details}
      title={name}
      subtitle={summary}
      maxLineCount={1}
      leading={<CategoryIcon category={category} />}
      onPress={onPress}
    >
      <AppText variant="caption" tone="muted" numberOfLines={1}>
        {details}
      </AppText>
    </ListRow>
  );
}
