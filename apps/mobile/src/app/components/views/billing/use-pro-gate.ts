import { useNavigation } from '@react-navigation/native';
import type { ProFeature } from '@wellmet/core';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../../providers/contexts';

export function useIsPro(): boolean {
  return useStore(useAccount().proAccess.store, (state) => state.isPro);
}

/**
 * The gate of every Pro action. The returned function runs `action` at once for a Pro user. For a
 * free user it opens the Paywall on `feature`, and `action` runs if the user gets Pro there.
 */
export function useProGate(): (feature: ProFeature, action: () => void) => void {
  const { proAccess } = useAccount();
  const navigation = useNavigation();

  return useCallback(
    (feature, action) => {
      if (proAccess.store.getState().isPro) return action();
      // Route params must be serializable, so they cannot carry the action.
      proAccess.deferredAction.setState({ run: action });
      navigation.navigate('Paywall', { feature });
    },
    [navigation, proAccess],
  );
}
