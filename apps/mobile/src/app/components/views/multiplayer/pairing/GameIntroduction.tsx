import type { TwoPlayerGameId } from '@wellmet/core';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../theme';
import { AppText } from '../../../ui/elements/AppText';
import { TWO_PLAYER_GAMES } from '../game-descriptions';
import { GamePicture } from './GamePicture';

export function GameIntroduction({ gameId }: { gameId: TwoPlayerGameId }) {
  const { title, rules } = TWO_PLAYER_GAMES[gameId];
  return (
    <View style={styles.container}>
      <GamePicture gameId={gameId} style={styles.picture} />
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText tone="muted" isCentered>
        {rules}
      </AppText>
    </View>
  );
}

/** The same content in one row, above the list of players. */
export function GameSummary({ gameId }: { gameId: TwoPlayerGameId }) {
  const { title, rules } = TWO_PLAYER_GAMES[gameId];
  return (
    <View style={styles.row}>
      <GamePicture gameId={gameId} style={styles.thumbnail} />
      <View style={styles.rowText}>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText variant="caption" tone="muted">
          {rules}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  picture: { width: '85%', marginBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 88 },
  rowText: { flex: 1 },
});
