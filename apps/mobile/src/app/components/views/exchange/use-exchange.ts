import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { getErrorCode, type ExchangePayload } from '@wellmet/core';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback, useRef, useState } from 'react';
import type { PreparedExchange } from '../../../../client/exchange/prepare-exchange';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useAccount } from '../../../providers/contexts';
import { describeExchangeFailure, type ExchangeFailure } from './exchange-failures';

/** Connects to `peerUserId` while the screen is focused. A successful exchange opens the connection. */
export function useExchange(peerUserId: string) {
  const navigation = useNavigation();
  const { nearby } = useAccount();
  const exchangeRef = useRef<PreparedExchange>(undefined);
  const [failure, setFailure] = useState<ExchangeFailure>();

  useFocusEffect(
    useCallback(() => {
      const exchange = nearby.prepareExchange(peerUserId);
      exchangeRef.current = exchange;
      return () => {
        exchangeRef.current = undefined;
        exchange.close();
      };
    }, [nearby, peerUserId]),
  );

  function showFailure(code: string | undefined) {
    setFailure(describeExchangeFailure(code));
    void notificationAsync(NotificationFeedbackType.Error);
  }

  const confirmExchange = useAsyncAction(async (payload: ExchangePayload) => {
    const exchange = exchangeRef.current;
    if (!exchange) return;
    const isStillOpen = () => exchangeRef.current === exchange;
    setFailure(undefined);
    try {
      const { connectionId, outcome } = await exchange.confirmExchange(payload);
      if (!isStillOpen()) return;
      exchangeRef.current = undefined;
      const isNewExchange = outcome !== 'needsConsent';
      void notificationAsync(
        isNewExchange ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning,
      );
      navigation.dispatch(
        StackActions.replace('ConnectionDetail', { connectionId, isNewExchange }),
      );
    } catch (error) {
      if (isStillOpen()) showFailure(getErrorCode(error));
    }
  });

  return {
    confirmExchange: confirmExchange.run,
    isSwapping: confirmExchange.isRunning,
    failure,
    showFailure,
    clearFailure: () => setFailure(undefined),
  };
}
