// SCAFFOLD
import { useNavigation } from '@react-navigation/native';
import type { ProFeature } from '@wellmet/core';
import { useStore } from 'zustand';
import { useAccount } from '../../../providers/contexts';

export function useIsPro(): boolean {
  return useStore(useAccount().proAccess.store, (state) => state.isPro);
}

export function useProGate(): (feature: ProFeature, action: () => void) => void {
  const isPro = useIsPro();
  const navigation = useNavigation();
  return (feature, action) => (isPro ? action() : navigation.navigate('Paywall', { feature }));
}
