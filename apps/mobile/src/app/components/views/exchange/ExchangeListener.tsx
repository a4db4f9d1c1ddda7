import { StackActions, useNavigation } from '@react-navigation/native';
import { getErrorCode } from '@wellmet/core';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import type { IncomingExchange } from '../../../../client/exchange/exchange-context';
import type { ExchangeResult } from '../../../../client/exchange/save-exchanged-card';
import { useRecord } from '../../../hooks/use-records';
import { useAccount } from '../../../providers/contexts';
import { useToast } from '../../../providers/ToastProvider';
import { Avatar } from '../../ui/elements/Avatar';

/** Announces each arriving card with a toast, which neither navigates nor closes the keyboard. */
export function ExchangeListener() {
  const navigation = useNavigation();
  const { nearby, records } = useAccount();
  const showToast = useToast();

  function announceFailure(error: unknown) {
    void notificationAsync(NotificationFeedbackType.Error);
    showToast({
      tone: 'error',
      message:
        getErrorCode(error) === 'storageFailed'
          ? 'A card arrived but wasn’t saved. Free up some space and swap again.'
          : 'A card arrived that couldn’t be read. Nothing was saved.',
    });
  }

  function announceCard({ connectionId, outcome }: ExchangeResult) {
    const card = records.connections.get(connectionId)?.cardSnapshot;
    if (!card || outcome === 'duplicate') return;
    const isNewExchange = outcome !== 'needsConsent';
    // A push, because `navigate` would replace another person's open screen and its unsaved text.
    const onPress = () =>
      navigation.dispatch(StackActions.push('ConnectionDetail', { connectionId, isNewExchange }));

    if (isNewExchange) {
      void notificationAsync(NotificationFeedbackType.Success);
      showToast({
        leading: <ConnectionAvatar connectionId={connectionId} />,
        message: `You met ${card.displayName}${outcome === 'metAgain' ? ' again' : ''}`,
        maxLineCount: 2,
        action: { label: 'View', onPress },
      });
    } else {
      void notificationAsync(NotificationFeedbackType.Warning);
      showToast({
        tone: 'error',
        message: `A new phone sent a card as ${card.displayName}`,
        action: { label: 'Review', onPress },
      });
    }
  }

  const announceExchange = useEffectEvent((exchange: IncomingExchange) =>
    exchange.outcome === 'failed' ? announceFailure(exchange.error) : announceCard(exchange),
  );
  useEffect(() => nearby.onIncomingExchange((exchange) => announceExchange(exchange)), [nearby]);

  return null;
}

/** Follows the record, because the photo arrives a moment after the card. */
function ConnectionAvatar({ connectionId }: { connectionId: string }) {
  const card = useRecord('connections', connectionId)?.cardSnapshot;
  return card ? <Avatar person={card} /> : null;
}
