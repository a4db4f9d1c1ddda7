import { useNavigation } from '@react-navigation/native';
import type { HeatmapDay } from '@wellmet/core';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { PressableScale } from '../../ui/buttons/PressableScale';
import { AppText } from '../../ui/elements/AppText';
import { Avatar } from '../../ui/elements/Avatar';

const PREFERRED_ITEM_WIDTH = 74;

export function DayPeople({ day }: { day: HeatmapDay }) {
  const navigation = useNavigation();
  const [listWidth, setListWidth] = useState(0);
  if (day.connections.size === 0) return null;

  // The last visible person is cut in half, which shows that the list scrolls.
  const visibleCount = Math.floor(listWidth / PREFERRED_ITEM_WIDTH) + 0.5;
  const itemWidth = listWidth > 0 ? listWidth / visibleCount : PREFERRED_ITEM_WIDTH;

  return (
    <FlatList
      horizontal
      data={[...day.connections]}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.people}
      onLayout={(event) => setListWidth(event.nativeEvent.layout.width)}
      renderItem={({ item: { id, cardSnapshot } }) => (
        <PressableScale
          aria-label={cardSnapshot.displayName}
          onPress={() => navigation.navigate('ConnectionDetail', { connectionId: id })}
          style={[styles.person, { width: itemWidth }]}
        >
          <Avatar person={cardSnapshot} />
          <AppText variant="caption" isCentered numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {cardSnapshot.displayName}
          </AppText>
        </PressableScale>
      )}
    />
  );
}

const styles = StyleSheet.create({
  people: { flexGrow: 1, justifyContent: 'center' },
  person: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
});
