import { DUEL_WINNING_SCORE, type PlayerRole } from '@wellmet/core';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../../theme';
import { playerColors } from '../../../../theme/two-player-colors';

/** One pip for each point that a win needs. */
export function ScorePips({ player, score }: { player: PlayerRole; score: number }) {
  return (
    <View style={styles.row}>
      {Array.from({ length: DUEL_WINNING_SCORE }, (_, index) => (
        <View
          key={index}
          style={[styles.pip, index < score && { backgroundColor: playerColors[player].solid }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: 2 },
  pip: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
});
