import type { ConnectionTextField } from '@wellmet/core';
import { useEffect, useMemo } from 'react';
import {
  createTextAutosave,
  type TextAutosave,
} from '../../../../client/connections/text-autosave';
import { useAccount } from '../../../providers/contexts';
import { useToast } from '../../../providers/ToastProvider';

export function useTextAutosave(connectionId: string, field: ConnectionTextField): TextAutosave {
  const account = useAccount();
  const showToast = useToast();
  const autosave = useMemo(
    () => createTextAutosave(account, connectionId, field),
    [account, connectionId, field],
  );

  useEffect(() => {
    const stopAutosave = autosave.start();

    // A notification can replace the screen's person without passing <AutosaveGuard>.
    async function flushOrOfferRetry() {
      if (await autosave.flush()) return;
      showToast({
        message: 'What you typed wasn’t saved.',
        tone: 'error',
        action: { label: 'Try again', onPress: flushOrOfferRetry },
      });
    }

    return () => {
      stopAutosave();
      void flushOrOfferRetry();
    };
  }, [autosave, showToast]);

  return autosave;
}
