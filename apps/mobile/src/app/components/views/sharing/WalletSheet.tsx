import type { WalletPassRequest } from '@wellmet/core';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../ui/buttons/Button';
import { AppText } from '../../ui/elements/AppText';
import { Sheet } from '../../ui/modals/Sheet';
import { CardCodeNotes } from './CardCodeNotes';
import { SharedFieldsRow } from './SharedFieldsRow';
import { SharedFieldsSheet } from './SharedFieldsSheet';
import { useCardCode } from './use-card-code';

const WALLET_TEXTS = {
  apple: {
    buttonLabel: 'Add to Apple Wallet',
    privacyNote: 'Wellmet’s server signs these details and keeps no copy.',
  },
  google: {
    buttonLabel: 'Add to Google Wallet',
    privacyNote: 'Wellmet’s server signs these details, and Google stores the pass.',
  },
};

interface WalletSheetProps {
  onConfirm(request: WalletPassRequest): void;
  onClose(): void;
}

export function WalletSheet({ onConfirm, onClose }: WalletSheetProps) {
  const code = useCardCode('invite');
  const [isChoosingFields, setIsChoosingFields] = useState(false);
  const wallet = Platform.OS === 'android' ? 'google' : 'apple';
  const { buttonLabel, privacyNote } = WALLET_TEXTS[wallet];

  if (isChoosingFields) {
    return (
      <SharedFieldsSheet
        omittedFields={code.omittedFields}
        onClose={() => setIsChoosingFields(false)}
      />
    );
  }
  return (
    <Sheet title="Wallet pass" onClose={onClose}>
      <SharedFieldsRow
        includedFields={code.includedFields}
        onPress={() => setIsChoosingFields(true)}
      />
      <CardCodeNotes code={code} />
      <AppText variant="small" tone="muted" isCentered>
        Show your invite code without opening the app. {privacyNote}
      </AppText>
      <Button
        label={buttonLabel}
        icon={Wallet}
        onPress={() => onConfirm({ wallet, inviteLink: code.text })}
      />
    </Sheet>
  );
}
