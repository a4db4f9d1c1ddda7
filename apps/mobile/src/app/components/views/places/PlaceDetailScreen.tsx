import { hasCoordinates } from '@wellmet/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { useRecord } from '../../../hooks/use-records';
import type { ScreenProps } from '../../../navigation/route-params';
import { spacing } from '../../../theme';
import { IconButton } from '../../ui/buttons/IconButton';
import { AppText } from '../../ui/elements/AppText';
import { GlassCard } from '../../ui/elements/GlassCard';
import { ListRow } from '../../ui/elements/ListRow';
import { RowGroup } from '../../ui/elements/RowGroup';
import { Screen } from '../../ui/layout/Screen';
import { DeletedRecordScreen } from '../shared-records/DeletedRecordScreen';
import { PersonQuote } from '../shared-records/PersonQuote';
import { useDeleteRecord } from '../shared-records/use-delete-record';
import { getCategoryStyle } from './place-categories';
import { PlaceActionRows } from './PlaceActionRows';
import { PlaceCard } from './PlaceCard';
import { VisitButton } from './VisitButton';

export function PlaceDetailScreen({ navigation, route }: ScreenProps<'PlaceDetail'>) {
  const { placeId } = route.params;
  const place = useRecord('places', placeId);
  const deletePlace = useDeleteRecord('places', placeId, {
    title: 'Delete this place?',
    message: 'Its notes go too. This can’t be undone.',
  });

  if (!place) {
    return (
      <DeletedRecordScreen title="This place was deleted" isDeleting={deletePlace.isRunning} />
    );
  }
  return (
    <Screen
      title="Place"
      themeId={getCategoryStyle(place.category).themeId}
      headerRight={
        <IconButton
          icon={Pencil}
          label="Edit place"
          onPress={() => navigation.navigate('PlaceEditor', { placeId })}
        />
      }
      footer={place.status === 'wantToGo' && hasCoordinates(place) && <VisitButton place={place} />}
    >
      <PlaceCard place={place} />
      {place.sharedByConnectionId !== undefined && (
        <PersonQuote
          connectionId={place.sharedByConnectionId}
          savedName={place.sharedByName}
          caption="Shared this place"
          quote={place.sharedMessage}
        />
      )}
      {place.note !== '' && (
        <GlassCard style={styles.note}>
          <AppText variant="captionStrong" tone="muted">
            Your private note
          </AppText>
          <AppText selectable>{place.note}</AppText>
        </GlassCard>
      )}
      <RowGroup>
        {hasCoordinates(place) && <PlaceActionRows place={place} />}
        <ListRow icon={Trash} title="Delete" isDestructive onPress={deletePlace.run} />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { gap: spacing.xs, paddingHorizontal: spacing.lg } });
