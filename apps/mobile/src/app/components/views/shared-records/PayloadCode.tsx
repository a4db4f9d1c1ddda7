import { encodeWellmetQr, type WellmetPayload } from '@wellmet/core';
import { useKeepAwake } from 'expo-keep-awake';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { CenteredHeading } from '../../ui/elements/CenteredHeading';
import { QrCode } from '../../ui/elements/QrCode';

interface PayloadCodeProps {
  payload: WellmetPayload;
  title: string;
  instruction: string;
}

/** A code for another phone to scan. The display stays on while it is mounted. */
export function PayloadCode({ payload, title, instruction }: PayloadCodeProps) {
  const codes = useMemo(() => encodeWellmetQr(payload), [payload]);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <View style={styles.panel}>
      <QrCode codes={codes} accessibilityLabel={`QR code: ${title}`} />
      <CenteredHeading title={title} message={instruction} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
