import { memo, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTextLarge } from '../../../hooks/use-is-text-large';
import { colors, radii, spacing } from '../../../theme';
import { PressableScale } from '../../ui/buttons/PressableScale';
import { AppText } from '../../ui/elements/AppText';
import { ProBadge } from '../billing/ProBadge';

export interface GameTileProps {
  title: string;
  subtitle: string;
  Art: ComponentType;
  isWide?: boolean;
  isLocked?: boolean;
  onPress(): void;
}

export function GameTile({ title, subtitle, Art, isWide, isLocked, onPress }: GameTileProps) {
  const isTextLarge = useIsTextLarge();
  const isFullWidth = isWide || isTextLarge;

  return (
    <PressableScale
      aria-label={isLocked ? `${title}, needs Pro` : title}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={[styles.tile, isFullWidth && styles.fullWidthTile]}
    >
      <TilePicture Art={Art} aspectRatio={isWide ? 2.5 : 1.25} />
      <View style={styles.text}>
        <AppText variant="smallStrong" isCentered>
          {title}
        </AppText>
        <AppText variant="caption" tone="muted" isCentered>
          {subtitle}
        </AppText>
      </View>
      {isLocked && (
        <View style={styles.lock}>
          <ProBadge />
        </View>
      )}
    </PressableScale>
  );
}

const TilePicture = memo(function TilePicture({
  Art,
  aspectRatio,
}: {
  Art: ComponentType;
  aspectRatio: number;
}) {
  return (
    <View aria-hidden style={{ aspectRatio }}>
      <View style={StyleSheet.absoluteFill}>
        <Art />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  fullWidthTile: { flexBasis: '100%' },
  text: {
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  lock: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
});
