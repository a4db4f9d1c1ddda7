import { parseQrPayload } from '@wellmet/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import type { ScreenProps } from '../../../navigation/route-params';
import { colors, MAX_PINNED_FONT_SCALE } from '../../../theme';
import { Button } from '../../ui/buttons/Button';
import { IconButton } from '../../ui/buttons/IconButton';
import { MaxFontScaleContext } from '../../ui/elements/AppText';
import { Avatar } from '../../ui/elements/Avatar';
import { Banner } from '../../ui/elements/Banner';
import { CameraScanner } from '../../ui/elements/CameraScanner';
import { ListRow } from '../../ui/elements/ListRow';
import { Screen } from '../../ui/layout/Screen';
import { SafetySheet } from '../blocking/SafetySheet';
import { useLeaveWhenBlocked } from '../blocking/use-is-blocked';
import { useScanProblem } from './use-bluetooth-problems';
import { useDiscoverable } from './use-discoverable';
import { useExchange } from './use-exchange';

export function ScanConfirmScreen({ navigation, route }: ScreenProps<'ScanConfirm'>) {
  const { peer } = route.params;
  const { confirmExchange, isSwapping, failure, showFailure, clearFailure } = useExchange(
    peer.userId,
  );
  const { turnOn } = useDiscoverable();
  const bluetoothProblem = useScanProblem();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // The camera reports a code many times a second.
  const handledTextsRef = useRef(new Set<string>());
  useLeaveWhenBlocked(peer.userId);

  function handleScan(text: string) {
    if (isSwapping || isMenuOpen || bluetoothProblem || handledTextsRef.current.has(text)) return;
    // Another code removes the "Try again" button, so the failed code must become scannable.
    if (failure?.canRetry) handledTextsRef.current.clear();
    handledTextsRef.current.add(text);
    const payload = parseQrPayload(text);
    if (payload.type === 'exchange') void confirmExchange(payload);
    else showFailure(payload.type === 'newerVersion' ? 'unsupportedVersion' : 'foreignCode');
  }

  function scanAgain() {
    handledTextsRef.current.clear();
    clearFailure();
  }

  async function showOwnCode() {
    await turnOn();
    navigation.replace('MyQr', { mode: 'exchange' });
  }

  return (
    <Screen
      title="Swap cards"
      themeId={peer.themeId}
      headerRight={
        <IconButton icon={Ellipsis} label="Report or block" onPress={() => setIsMenuOpen(true)} />
      }
      footer={
        <>
          {failure?.canRetry && <Button label="Try again" onPress={scanAgain} />}
          <Button
            variant="secondary"
            icon={QrCodeIcon}
            label="Show mine instead"
            onPress={showOwnCode}
          />
        </>
      }
    >
      {/* Larger text would push the camera off a small screen. */}
      <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
        {bluetoothProblem && <Banner tone="warning" {...bluetoothProblem} />}
        {failure ? (
          <Banner tone="error" title={failure.title} message={failure.message} />
        ) : (
          <ListRow
            leading={<Avatar person={peer} dataUri={peer.thumbnailDataUri} size={48} />}
            title={peer.displayName}
            subtitle={isSwapping ? 'Swapping cards…' : 'Scan their code to confirm'}
            maxLineCount={2}
            trailing={isSwapping && <ActivityIndicator color={colors.text} />}
          />
        )}
      </MaxFontScaleContext>
      <CameraScanner onScan={handleScan} />
      {isMenuOpen && (
        <SafetySheet
          peerUserId={peer.userId}
          displayName={peer.displayName}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}
