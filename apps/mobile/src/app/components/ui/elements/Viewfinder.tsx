import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../../theme';

const CORNER_PATH =
  'M14 28v-7a7 7 0 0 1 7-7h7M72 14h7a7 7 0 0 1 7 7v7M86 72v7a7 7 0 0 1-7 7h-7M28 86h-7a7 7 0 0 1-7-7v-7';

/** Four corner marks, centred over the parent view. */
export function Viewfinder() {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Path
          d={CORNER_PATH}
          fill="none"
          stroke={colors.light}
          strokeWidth={1.2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
