import { createContext, useCallback, useState, type ReactNode } from 'react';
import { Button } from '../components/ui/buttons/Button';
import { Dialog } from '../components/ui/modals/Dialog';
import { useRequiredContext } from './contexts';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;
type ConfirmRequest = ConfirmOptions & { resolve(isConfirmed: boolean): void };

const ConfirmContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that shows a two-button dialog and resolves with the user's answer. */
export function useConfirm(): RequestConfirmation {
  return useRequiredContext(ConfirmContext, 'ConfirmContext');
}

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  const request = requests[0];

  const requestConfirmation = useCallback<RequestConfirmation>(
    (options) =>
      new Promise((resolve) => setRequests((queue) => [...queue, { ...options, resolve }])),
    [],
  );

  function answerRequest(isConfirmed: boolean) {
    setRequests((queue) => queue.filter((queued) => queued !== request));
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          message={request.message}
          onClose={() => answerRequest(false)}
        >
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'danger' : 'primary'}
            onPress={() => answerRequest(true)}
          />
          <Button
            label={request.cancelLabel ?? 'Cancel'}
            variant="plain"
            onPress={() => answerRequest(false)}
          />
        </Dialog>
      )}
    </ConfirmContext>
  );
}
