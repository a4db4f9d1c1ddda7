import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GameInvitation } from '../../../../../client/multiplayer/game-invitation';
import type { SoundSet } from '../../../../../client/services/audio-player';
import { useAnnouncement } from '../../../../hooks/use-announcement';
import { colors, MAX_PINNED_FONT_SCALE, motion, radii, sizes, spacing } from '../../../../theme';
import { Button } from '../../../ui/buttons/Button';
import { IconButton } from '../../../ui/buttons/IconButton';
import { AppText, MaxFontScaleContext } from '../../../ui/elements/AppText';
import { Avatar } from '../../../ui/elements/Avatar';
import { playHaptic } from '../../arcade/frame/game-haptics';
import { useGameSounds } from '../../arcade/frame/use-game-sounds';
import { TWO_PLAYER_GAMES } from '../game-descriptions';

const SOUND_SET: SoundSet = { effects: ['invitation'] };
/** Keeps the header's buttons within reach. */
const TOP_OFFSET = sizes.touchTarget + 2 * spacing.sm;

interface InvitationBannerProps {
  invitation: GameInvitation;
  onAccept(): void;
  onDecline(): void;
  onOpenMenu(): void;
}

/** Not a dialog: it takes no focus, and the screen and keyboard beneath it stay usable. */
export function InvitationBanner({
  invitation: { gameId, opponent },
  onAccept,
  onDecline,
  onOpenMenu,
}: InvitationBannerProps) {
  const insets = useSafeAreaInsets();
  const sounds = useGameSounds(SOUND_SET, true);
  const message = `wants to play ${TWO_PLAYER_GAMES[gameId].title}`;

  useAnnouncement(`${opponent.displayName} ${message}`);
  useEffect(() => {
    sounds.playEffect('invitation');
    playHaptic('soft');
  }, [sounds]);

  return (
    <View style={[styles.container, { top: insets.top + TOP_OFFSET }]}>
      <Animated.View
        entering={FadeInUp.duration(motion.transitionDurationMs)}
        style={styles.banner}
      >
        <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
          <View style={styles.row}>
            <Avatar
              person={opponent}
              dataUri={opponent.thumbnailDataUri}
              size={sizes.touchTarget}
            />
            <View accessible style={styles.fill}>
              <AppText variant="bodyStrong" numberOfLines={1}>
                {opponent.displayName}
              </AppText>
              <AppText variant="small" tone="muted">
                {message}
              </AppText>
            </View>
          </View>
          <View style={styles.row}>
            <IconButton icon={Ellipsis} label="Block or report" onPress={onOpenMenu} />
            <Button label="Not now" variant="secondary" onPress={onDecline} style={styles.button} />
            <Button label="Play" onPress={onAccept} style={styles.button} />
          </View>
        </MaxFontScaleContext>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.sm,
  },
  banner: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderFocused,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  button: { flex: 1, minHeight: sizes.touchTarget },
});
