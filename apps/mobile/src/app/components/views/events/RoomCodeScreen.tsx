import { encodeWellmetQr, formatRoomCode } from '@wellmet/core';
import { useKeepAwake } from 'expo-keep-awake';
import Share from 'lucide-react-native/icons/share';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../../hooks/use-async-action';
import type { ScreenProps } from '../../../navigation/route-params';
import { useServices } from '../../../providers/contexts';
import { spacing } from '../../../theme';
import { IconButton } from '../../ui/buttons/IconButton';
import { AppText } from '../../ui/elements/AppText';
import { QrCode } from '../../ui/elements/QrCode';
import { Screen } from '../../ui/layout/Screen';

export function RoomCodeScreen({ route }: ScreenProps<'RoomCode'>) {
  const { room } = route.params;
  const { shareSheet } = useServices();
  const qrCodes = useMemo(() => encodeWellmetQr({ type: 'room', ...room }), [room]);
  const code = formatRoomCode(room.roomId);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const share = useAsyncAction(() =>
    shareSheet.shareText(
      `Join the live room for ${room.name} on Wellmet. Open Event Mode and enter the code ${code}`,
    ),
  );

  return (
    <Screen
      title="Room code"
      headerRight={<IconButton icon={Share} label="Share room code" onPress={share.run} />}
    >
      <View style={styles.content}>
        <AppText role="heading" variant="subheading" isCentered>
          {room.name}
        </AppText>
        <QrCode codes={qrCodes} accessibilityLabel={`Room code for ${room.name}`} />
        <AppText
          selectable
          variant="display"
          isCentered
          aria-label={`Code ${Array.from(room.roomId).join(' ')}`}
        >
          {code}
        </AppText>
        <AppText variant="small" tone="muted" isCentered>
          Anyone with Wellmet Pro can scan or type this code to see who’s here.
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
