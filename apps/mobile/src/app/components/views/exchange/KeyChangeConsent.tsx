import type { Connection } from '@wellmet/core';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyChange } from '../../../../client/exchange/card-notices';
import { acceptKeyChange, dismissKeyChange } from '../../../../client/exchange/key-change';
import { formatDate, formatTime } from '../../../formatting/dates';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useAccount } from '../../../providers/contexts';
import { spacing } from '../../../theme';
import { Button } from '../../ui/buttons/Button';
import { AppText } from '../../ui/elements/AppText';
import { Banner } from '../../ui/elements/Banner';
import { ProfileCard } from '../../ui/elements/ProfileCard';
import { Sheet } from '../../ui/modals/Sheet';

interface KeyChangeConsentProps {
  connection: Connection;
  keyChange: KeyChange;
}

/** Asks before a card that arrived under another identity key replaces the saved one. */
export function KeyChangeConsent({ connection, keyChange }: KeyChangeConsentProps) {
  const account = useAccount();
  const [isReviewing, setIsReviewing] = useState(false);
  const { profile, receivedAt } = keyChange;
  const answer = useAsyncAction(async (isAccepted: boolean) => {
    setIsReviewing(false);
    if (isAccepted) await acceptKeyChange(account, keyChange);
    else await dismissKeyChange(account, keyChange);
  });

  return (
    <>
      <Banner
        tone="warning"
        icon={ShieldAlert}
        title="Is this the same person?"
        message={
          connection.peerPublicKey
            ? 'A new card came from a different phone. They may have reinstalled Wellmet, or it may be someone else.'
            : 'You saved this card before you first swapped. A new one has arrived in their name.'
        }
        action={{ label: 'Review new card', onPress: () => setIsReviewing(true) }}
      />
      {isReviewing && (
        <Sheet title="New card" onClose={() => setIsReviewing(false)}>
          <AppText variant="small" tone="muted">
            Replace the saved card only if you swapped with {connection.cardSnapshot.displayName} on{' '}
            {formatDate(receivedAt)} at {formatTime(receivedAt)}. Your notes stay either way.
          </AppText>
          <ProfileCard card={profile} />
          <View style={styles.answers}>
            <Button
              variant="secondary"
              label="Keep saved card"
              onPress={() => answer.run(false)}
              style={styles.answer}
            />
            <Button
              variant="danger"
              label="Replace saved card"
              onPress={() => answer.run(true)}
              style={styles.answer}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', gap: spacing.sm },
  answer: { flex: 1 },
});
