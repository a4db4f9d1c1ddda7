import { useNavigation } from '@react-navigation/native';
import type { HeatmapDay } from '@wellmet/core';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { PressableScale } from '../../ui/buttons/PressableScale';
import { AppText } from '../../ui/elements/AppText';
import { Avatar } from '../../ui/elements/Avatar';

export function DayPeople({ day }: { day: HeatmapDay }) {
  const navigation = useNavigation();
  if (day.connections.size === 0) return null;

  return (
    <FlatList
      horizontal
      data={[...day.connections]}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.people}
      renderItem={({ item: { id, cardSnapshot } }) => (
        <PressableScale
          aria-label={cardSnapshot.displayName}
          onPress={() => navigation.navigate('ConnectionDetail', { connectionId: id })}
          style={styles.person}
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
  person: { alignItems: 'center', gap: spacing.xs, width: 74, paddingHorizontal: spacing.xs },
});
