import { listSharedFields } from '@wellmet/core';
import ContactRound from 'lucide-react-native/icons/contact-round';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { shareInviteLink, shareVCardFile } from '../../../../client/sharing/share-card';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useAccount } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { AppText } from '../../ui/elements/AppText';
import { Sheet } from '../../ui/modals/Sheet';
import { SharedFieldsRow } from './SharedFieldsRow';
import { SharedFieldsSheet } from './SharedFieldsSheet';
import { useSharedCard } from './use-shared-card';

export function ShareCardSheet({ onClose }: { onClose(): void }) {
  const account = useAccount();
  const card = useSharedCard();
  const [isChoosingFields, setIsChoosingFields] = useState(false);

  const sendCard = useAsyncAction(
    (shareCard: typeof shareInviteLink) => {
      // On iOS this sheet is a window overlay, which would cover the system's share sheet.
      onClose();
      return shareCard(account, card);
    },
    { default: 'Your card wasn’t shared. Please try again.' },
  );

  if (isChoosingFields) return <SharedFieldsSheet onClose={() => setIsChoosingFields(false)} />;
  return (
    <Sheet title="Share your card" onClose={onClose}>
      <SharedFieldsRow
        includedFields={listSharedFields(card)}
        onPress={() => setIsChoosingFields(true)}
      />
      <AppText variant="small" tone="muted" isCentered>
        Anyone who gets it can read it and pass it on. Once shared, a link or file can’t be updated
        or taken back.
      </AppText>
      <Button label="Send invite link" icon={Link} onPress={() => sendCard.run(shareInviteLink)} />
      <Button
        label="Send contact file"
        icon={ContactRound}
        variant="secondary"
        onPress={() => sendCard.run(shareVCardFile)}
      />
    </Sheet>
  );
}
