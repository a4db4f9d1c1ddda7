import { useNavigation } from '@react-navigation/native';
import type { WalletPassRequest } from '@wellmet/core';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { addToWallet } from '../../../../client/sharing/add-to-wallet';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useAccount } from '../../../providers/contexts';
import { spacing } from '../../../theme';
import { Button } from '../../ui/buttons/Button';
import { WalletSheet } from './WalletSheet';

const WALLET_ERROR_MESSAGES = {
  'failed-precondition': 'Wallet passes aren’t set up on Wellmet’s server yet. Use My QR for now.',
  openFailed: 'This phone couldn’t open the pass. Check that its wallet app is installed.',
};

export function ShareCardActions() {
  const account = useAccount();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const addPass = useAsyncAction((request: WalletPassRequest) => {
    setIsSheetOpen(false);
    return addToWallet(account, request);
  }, WALLET_ERROR_MESSAGES);

  return (
    <View style={styles.row}>
      <Button
        label="Add to Wallet"
        icon={Wallet}
        variant="secondary"
        isLoading={addPass.isRunning}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      <Button
        label="My QR"
        icon={QrCodeIcon}
        variant="secondary"
        onPress={() => navigation.navigate('MyQr')}
        style={styles.button}
      />
      {isSheetOpen && <WalletSheet onConfirm={addPass.run} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
