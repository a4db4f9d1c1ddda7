import { useNavigation } from '@react-navigation/native';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { StyleSheet, View } from 'react-native';
import { LAST_QR_MODE } from '../../../../client/sharing/sharing-preferences';
import { useLocalValue } from '../../../hooks/use-records';
import { spacing } from '../../../theme';
import { Button } from '../../ui/buttons/Button';
import { useDiscoverable } from './use-discoverable';

const CARD_CODE_LABELS = {
  invite: { label: 'Invite', accessibilityLabel: 'Show my invite code' },
  vcard: { label: 'Contact', accessibilityLabel: 'Show my contact code' },
};

/** The exchange code, and the code that the user last chose on My QR if that is another one. */
export function ShowCodeButtons() {
  const navigation = useNavigation();
  const { isOn, turnOn } = useDiscoverable();
  const lastMode = useLocalValue(LAST_QR_MODE);

  // My QR opens without Bluetooth too, because its Invite and Contact codes need none.
  async function showExchangeCode() {
    await turnOn();
    navigation.navigate('MyQr', { mode: 'exchange' });
  }

  return (
    <View style={styles.row}>
      <Button
        icon={lastMode === 'exchange' ? QrCodeIcon : undefined}
        label={isOn ? 'Show my code' : 'Turn on and show my code'}
        onPress={showExchangeCode}
        style={styles.exchangeButton}
      />
      {lastMode !== 'exchange' && (
        <Button
          variant="secondary"
          icon={QrCodeIcon}
          {...CARD_CODE_LABELS[lastMode]}
          onPress={() => navigation.navigate('MyQr')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // One row, to leave Home's height to the bubbles.
  row: { flexDirection: 'row', gap: spacing.sm },
  exchangeButton: { flex: 1 },
});
