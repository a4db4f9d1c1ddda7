import { encodeWellmetQr, type WellmetPayload } from '@wellmet/core';
import { useKeepAwake } from 'expo-keep-awake';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { AppText } from '../../ui/elements/AppText';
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
      <View>
        <AppText role="heading" variant="subheading" isCentered>
          {title}
        </AppText>
        <AppText variant="small" tone="muted" isCentered>
          {instruction}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
