import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAccount } from '../../../providers/contexts';
import { useToast } from '../../../providers/ToastProvider';
import { useIsPro } from './use-pro-gate';

/** Closes the Paywall and runs the deferred action, whether Pro was bought, restored or approved. */
export function useResumeAfterPurchase(): void {
  const { deferredAction } = useAccount().proAccess;
  const navigation = useNavigation();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const isPro = useIsPro();

  useEffect(() => {
    if (!isPro || !isFocused) return;
    const { run } = deferredAction.getState();
    showToast({ message: 'Pro is on. Thank you!' });
    navigation.goBack();
    run?.();
  }, [deferredAction, isFocused, isPro, navigation, showToast]);

  useEffect(() => () => deferredAction.setState({ run: undefined }), [deferredAction]);
}
