import { useNavigation } from '@react-navigation/native';
import type { EndlessGame, TwoPlayerGameId } from '@wellmet/core';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  SAVED_CHIME_NIGHT,
  SAVED_PEBBLE_PUZZLE,
  SAVED_POND,
  SAVED_SAND_GARDEN,
  SAVED_STREAM_PUZZLE,
  type SavedGame,
} from '../../../../client/games/saved-games';
import { useAccount } from '../../../providers/contexts';
import { spacing } from '../../../theme';
import { Screen } from '../../ui/layout/Screen';
import { Section } from '../../ui/layout/Section';
import { useIsPro, useProGate } from '../billing/use-pro-gate';
import { TWO_PLAYER_GAMES } from '../multiplayer/game-descriptions';
import { ChimeTileArt } from './chime-finder/chime-pictures';
import {
  CHIME_FINDER,
  PEBBLE_SORTING,
  POND_RINGS,
  SAND_RAKING,
  TURNING_STREAMS,
  type GameDescription,
} from './game-descriptions';
import { GameTile, type GameTileProps } from './GameTile';
import { PebbleTileArt } from './pebble-sorting/pebble-pictures';
import { PondTileArt } from './pond-rings/pond-pictures';
import { SandTileArt } from './sand-raking/sand-pictures';
import { StreamTileArt } from './turning-streams/stream-pictures';

export function ArcadeScreen() {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const runWithPro = useProGate();

  return (
    <Screen title="Arcade" headerLeft={null}>
      <Section title="While you wait">
        <View style={styles.grid}>
          <EndlessGameTile
            description={SAND_RAKING}
            savedGame={SAVED_SAND_GARDEN}
            Art={SandTileArt}
            onPress={() => navigation.navigate('SandRaking')}
          />
          <EndlessGameTile
            description={POND_RINGS}
            savedGame={SAVED_POND}
            Art={PondTileArt}
            onPress={() => navigation.navigate('PondRings')}
          />
          <EndlessGameTile
            description={PEBBLE_SORTING}
            savedGame={SAVED_PEBBLE_PUZZLE}
            Art={PebbleTileArt}
            onPress={() => navigation.navigate('PebbleSorting')}
          />
          <EndlessGameTile
            description={TURNING_STREAMS}
            savedGame={SAVED_STREAM_PUZZLE}
            Art={StreamTileArt}
            onPress={() => navigation.navigate('TurningStreams')}
          />
        </View>
      </Section>
      <Section title="With someone nearby">
        <View style={styles.grid}>
          <TwoPlayerGameTile gameId="boxClaim" />
          <TwoPlayerGameTile gameId="oddShapeDuel" />
        </View>
      </Section>
      <Section title="With headphones">
        <View style={styles.grid}>
          <EndlessGameTile
            description={CHIME_FINDER}
            savedGame={SAVED_CHIME_NIGHT}
            Art={ChimeTileArt}
            isWide
            isLocked={!isPro}
            onPress={() => runWithPro('games', () => navigation.navigate('ChimeFinder'))}
          />
        </View>
      </Section>
    </Screen>
  );
}

function TwoPlayerGameTile({ gameId }: { gameId: TwoPlayerGameId }) {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const runWithPro = useProGate();
  const { title, tagline, Art } = TWO_PLAYER_GAMES[gameId];
  return (
    <GameTile
      title={title}
      subtitle={tagline}
      Art={Art}
      isLocked={!isPro}
      onPress={() => runWithPro('games', () => navigation.navigate('GamePairing', { gameId }))}
    />
  );
}

interface EndlessGameTileProps<Game extends EndlessGame> extends Omit<
  GameTileProps,
  'title' | 'subtitle'
> {
  description: GameDescription;
  savedGame: SavedGame<Game>;
}

/** Shows the level reached, once the user is past the first. */
function EndlessGameTile<Game extends EndlessGame>({
  description,
  savedGame,
  ...tileProps
}: EndlessGameTileProps<Game>) {
  const store = useAccount().localValues.getStore(savedGame.localValue);
  const level = useStore(store, (state) => state.value?.level ?? 1);
  const subtitle = level > 1 ? `${description.levelName} ${level}` : description.tagline;
  return <GameTile {...tileProps} title={description.title} subtitle={subtitle} />;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
