import { getErrorCode } from '@wellmet/core';
import { useRef, useState } from 'react';
import { useToast } from '../providers/ToastProvider';

/** User-facing messages by error code. */
export type ErrorMessages = Partial<Record<string, string>>;

const NO_CONNECTION_MESSAGE =
  'Wellmet can’t connect right now. Check your connection and try again.';
const COMMON_ERROR_MESSAGES: ErrorMessages = {
  storageFailed: 'That wasn’t saved. Free up some space on your phone and try again.',
  unavailable: NO_CONNECTION_MESSAGE,
  timeout: NO_CONNECTION_MESSAGE,
  unauthenticated: 'Sign in again from Settings, then try once more.',
  default: 'That didn’t work. Please try again.',
};

/** `messages.default` covers the codes that have no message of their own. */
export function getErrorMessage(error: unknown, messages: ErrorMessages = {}): string {
  const allMessages = { ...COMMON_ERROR_MESSAGES, ...messages };
  return allMessages[getErrorCode(error) ?? 'default'] ?? allMessages.default ?? '';
}

/** Wraps a user action: ignores calls while it runs, and shows a failure as a toast. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  errorMessages?: ErrorMessages,
) {
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let through a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      showToast({ message: getErrorMessage(error, errorMessages), tone: 'error' });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
