import type { CardTheme } from '@wellmet/core';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, GRADIENT_ACCENT_OPACITY } from '../../../theme';

export function GradientBackground({
  theme,
  children,
}: {
  theme: CardTheme;
  children?: ReactNode;
}) {
  const edgeColor = applyOpacity(theme.accent, 0);
  const middleColor = applyOpacity(theme.accent, GRADIENT_ACCENT_OPACITY);
  return (
    <View style={[styles.background, { backgroundColor: theme.base }]}>
      <LinearGradient
        colors={[edgeColor, middleColor, edgeColor]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
