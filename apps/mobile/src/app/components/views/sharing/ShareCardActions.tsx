import { useNavigation } from '@react-navigation/native';
import type { WalletPassRequest } from '@wellmet/core';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { addToWallet } from '../../../../client/sharing/add-to-wallet';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useAccount } from '../../../providers/contexts';
import { spacing } from '../../../theme';
import { Button } from '../../ui/buttons/Button';
import { ShareCardSheet } from './ShareCardSheet';
import { WalletSheet } from './WalletSheet';

const WALLET_ERROR_MESSAGES = {
  'failed-precondition': 'Wallet passes aren’t set up on Wellmet’s server yet. Use My QR for now.',
  openFailed: 'This phone couldn’t open the pass. Check that its wallet app is installed.',
};

export function ShareCardActions() {
  const account = useAccount();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'share' | 'wallet'>();
  const closeSheet = () => setOpenSheet(undefined);

  const addPass = useAsyncAction((request: WalletPassRequest) => {
    closeSheet();
    return addToWallet(account, request);
  }, WALLET_ERROR_MESSAGES);

  return (
    <View style={styles.actions}>
      <Button label="Share" icon={Share} onPress={() => setOpenSheet('share')} />
      <View style={styles.row}>
        <Button
          label="Add to Wallet"
          icon={Wallet}
          variant="secondary"
          isLoading={addPass.isRunning}
          onPress={() => setOpenSheet('wallet')}
          style={styles.rowButton}
        />
        <Button
          label="My QR"
          icon={QrCodeIcon}
          variant="secondary"
          onPress={() => navigation.navigate('MyQr')}
          style={styles.rowButton}
        />
      </View>
      {openSheet === 'share' && <ShareCardSheet onClose={closeSheet} />}
      {openSheet === 'wallet' && <WalletSheet onConfirm={addPass.run} onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rowButton: { flexGrow: 1 },
});
