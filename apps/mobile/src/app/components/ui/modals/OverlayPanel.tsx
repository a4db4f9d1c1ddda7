import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../theme';

interface OverlayPanelProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The card inside an <Overlay>. It scrolls once it fills the window. */
export function OverlayPanel({ contentStyle, children }: OverlayPanelProps) {
  return (
    <View testID="overlay-panel" style={styles.panel}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        contentContainerStyle={contentStyle}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth - 2 * spacing.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
});
