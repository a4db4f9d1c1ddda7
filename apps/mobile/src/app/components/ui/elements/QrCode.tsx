import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';
import { useServices } from '../../../providers/contexts';
import { colors, radii, sizes, spacing } from '../../../theme';
import { AppText } from './AppText';

const PART_DURATION_MS = 500;
const QUIET_ZONE_WIDTH = spacing.xl;

interface QrCodeProps {
  /** One code, or the parts from `encodeWellmetQr`, which are shown in rotation. */
  codes: readonly string[];
  accessibilityLabel: string;
}

/** The width and height of a <QrCode>, quiet zone included. */
function useQrCodeSize(): number {
  const { width, height } = useWindowDimensions();
  return Math.min(Math.min(width, sizes.maxContentWidth) - 2 * spacing.lg, height / 2);
}

export function QrCode({ codes, accessibilityLabel }: QrCodeProps) {
  const { clock } = useServices();
  const size = useQrCodeSize();
  const [rotationCount, setRotationCount] = useState(0);
  const partCount = codes.length;
  const partIndex = rotationCount % partCount;

  useEffect(() => {
    if (partCount === 1) return;
    return clock.scheduleTimeout(() => setRotationCount(rotationCount + 1), PART_DURATION_MS);
  }, [clock, partCount, rotationCount]);

  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        testID="qr-code"
        style={styles.quietZone}
      >
        <QrCodeSvg
          value={codes[partIndex]}
          ecl="L"
          size={size - 2 * QUIET_ZONE_WIDTH}
          color={colors.qrModule}
          backgroundColor={colors.light}
        />
      </View>
      {partCount > 1 && (
        <AppText variant="caption" tone="muted" isCentered>
          Part {partIndex + 1} of {partCount}. Hold steady until all are scanned.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm },
  quietZone: {
    padding: QUIET_ZONE_WIDTH,
    borderRadius: radii.sheet,
    backgroundColor: colors.light,
  },
});
