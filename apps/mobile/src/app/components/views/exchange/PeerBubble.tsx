import { getCardTheme } from '@wellmet/core';
import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, ZoomIn, type SharedValue } from 'react-native-reanimated';
import type { NearbyPeer } from '../../../../client/nearby/advertiser-table';
import { useRecord } from '../../../hooks/use-records';
import { applyOpacity, colors, motion, radii, spacing } from '../../../theme';
import { PressableScale } from '../../ui/buttons/PressableScale';
import { AppText } from '../../ui/elements/AppText';
import { Avatar } from '../../ui/elements/Avatar';

const DRIFT_RADIUS = 3;
/** The golden angle, so that no two neighbours drift in step. */
const DRIFT_RADIANS_PER_CELL = 2.4;
const MARK_SIZE = 24;
const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Report or block' }];

interface PeerBubbleProps {
  peer: NearbyPeer;
  avatarSize: number;
  cellIndex: number;
  driftProgress: SharedValue<number>;
  onPress(peer: NearbyPeer): void;
  onLongPress(peer: NearbyPeer): void;
}

/** Only the picture drifts: the touch target stays still. */
export const PeerBubble = memo(function PeerBubble({
  peer,
  avatarSize,
  cellIndex,
  driftProgress,
  onPress,
  onLongPress,
}: PeerBubbleProps) {
  const isConnection = useRecord('connections', peer.connectionId) !== undefined;
  const haloColor = applyOpacity(getCardTheme(peer.themeId).accent, 0.35);
  const driftStyle = useAnimatedStyle(() => {
    const angle = 2 * Math.PI * driftProgress.get() + cellIndex * DRIFT_RADIANS_PER_CELL;
    return {
      transform: [
        { translateX: DRIFT_RADIUS * Math.cos(angle) },
        { translateY: DRIFT_RADIUS * Math.sin(2 * angle) },
      ],
    };
  });

  return (
    <PressableScale
      aria-label={isConnection ? `${peer.displayName}, already a connection` : peer.displayName}
      accessibilityHint="Opens the camera to scan their code"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onLongPress(peer)}
      onLongPress={() => onLongPress(peer)}
      onPress={() => onPress(peer)}
      testID="peer-bubble"
      style={styles.bubble}
    >
      <Animated.View entering={ZoomIn.duration(motion.transitionDurationMs)}>
        <Animated.View style={[styles.halo, { backgroundColor: haloColor }, driftStyle]}>
          <Avatar person={peer} dataUri={peer.thumbnailDataUri} size={avatarSize} />
          {isConnection && (
            <View style={styles.mark}>
              <Check size={14} strokeWidth={3} color={colors.textOnLight} />
            </View>
          )}
        </Animated.View>
      </Animated.View>
      <AppText variant="smallStrong" isCentered numberOfLines={2} style={styles.name}>
        {peer.displayName}
      </AppText>
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  bubble: { alignItems: 'center', gap: spacing.xs },
  halo: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderFocused,
  },
  mark: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.light,
  },
  name: { alignSelf: 'stretch', paddingHorizontal: spacing.xs },
});
