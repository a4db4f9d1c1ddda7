import { StyleSheet, Text, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { applyOpacity, colors, fontFamilies, radii } from '../../../../theme';
import { oddShapeColors } from '../../../../theme/two-player-colors';

const DISC_SIZE = 148;
const DIGIT_DURATION_MS = 180;

export function DuelCountdown({ remainingTickCount }: { remainingTickCount: number }) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.centered]}>
      <View style={[styles.centered, styles.disc]}>
        <Animated.View key={remainingTickCount} entering={ZoomIn.duration(DIGIT_DURATION_MS)}>
          <Text allowFontScaling={false} style={styles.digit}>
            {remainingTickCount}
          </Text>
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: oddShapeColors.spotlight,
    backgroundColor: colors.surfaceSubtle,
    boxShadow: `0 0 48px ${applyOpacity(oddShapeColors.spotlight, 0.5)}`,
  },
  digit: { color: oddShapeColors.spotlight, fontFamily: fontFamilies.bold, fontSize: 72 },
});
