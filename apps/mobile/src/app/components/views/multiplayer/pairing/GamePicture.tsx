import type { TwoPlayerGameId } from '@wellmet/core';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii } from '../../../../theme';
import { TILE_CANVAS } from '../../arcade/art/Backdrop';
import { TWO_PLAYER_GAMES } from '../game-descriptions';

interface GamePictureProps {
  gameId: TwoPlayerGameId;
  style: StyleProp<ViewStyle>;
}

export function GamePicture({ gameId, style }: GamePictureProps) {
  const { Art } = TWO_PLAYER_GAMES[gameId];
  return (
    <View aria-hidden style={[styles.picture, style]}>
      <View style={StyleSheet.absoluteFill}>
        <Art />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    aspectRatio: TILE_CANVAS.width / TILE_CANVAS.height,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    overflow: 'hidden',
  },
});
