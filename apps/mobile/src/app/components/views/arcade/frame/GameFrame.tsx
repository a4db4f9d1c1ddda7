import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IS_GAME_SOUND_MUTED } from '../../../../../client/games/game-preferences';
import { useCardTheme } from '../../../../providers/contexts';
import { colors, MAX_PINNED_FONT_SCALE, sizes, spacing } from '../../../../theme';
import { IconButton } from '../../../ui/buttons/IconButton';
import { AppText, MaxFontScaleContext } from '../../../ui/elements/AppText';
import { GradientBackground } from '../../../ui/layout/GradientBackground';
import { useGamePreference } from './use-game-preference';

/** Darkens a backdrop behind the header and the hint, to keep their text legible. */
const SCRIM_GRADIENT = {
  colors: [colors.surface, colors.transparent, colors.transparent, colors.scrim, colors.surface],
  locations: [0, 0.2, 0.72, 0.85, 1],
} as const;

interface GameFrameProps {
  title: string;
  /** A short line under the title, such as the level. */
  status?: string;
  /** One line of about 40 characters, under the board. */
  hint: string;
  /** Fills the screen behind the game. Defaults to the user's theme. */
  backdrop?: ReactNode;
  /** A row of controls at the bottom. */
  toolbar?: ReactNode;
  children: ReactNode;
}

/** The frame of every game: backdrop, header, mute button and hint. */
export function GameFrame({ title, status, hint, backdrop, toolbar, children }: GameFrameProps) {
  const navigation = useNavigation();
  const theme = useCardTheme();
  const insets = useSafeAreaInsets();
  const [isMuted, toggleMute] = useGamePreference(IS_GAME_SOUND_MUTED);

  // iOS would take a rightward drag on the board for its swipe-back gesture.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  return (
    <View onAccessibilityEscape={navigation.goBack} style={styles.screen}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {backdrop ?? <GradientBackground theme={theme} />}
        {backdrop ? <LinearGradient {...SCRIM_GRADIENT} style={StyleSheet.absoluteFill} /> : null}
      </View>
      {/* A game cannot scroll, so larger text would shrink the board. */}
      <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
        <View
          style={[
            styles.column,
            { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.sm },
          ]}
        >
          <View style={[styles.row, styles.header]}>
            <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
            <View style={styles.titles}>
              <AppText
                role="heading"
                variant="subheading"
                isCentered
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {title}
              </AppText>
              {status ? (
                <AppText variant="caption" tone="muted" isCentered numberOfLines={1}>
                  {status}
                </AppText>
              ) : null}
            </View>
            <IconButton
              icon={isMuted ? VolumeX : Volume2}
              label={isMuted ? 'Turn sound on' : 'Turn sound off'}
              onPress={toggleMute}
            />
          </View>
          <View style={styles.content}>{children}</View>
          <AppText variant="caption" tone="muted" isCentered style={styles.hint}>
            {hint}
          </AppText>
          {toolbar ? <View style={styles.row}>{toolbar}</View> : null}
        </View>
      </MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
  },
  // Sprites that leave the board pass under the header.
  header: { zIndex: 1, paddingVertical: spacing.sm },
  titles: { flex: 1 },
  content: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  hint: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
