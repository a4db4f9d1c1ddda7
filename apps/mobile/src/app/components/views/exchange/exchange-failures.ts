export interface ExchangeFailure {
  title: string;
  message: string;
  /** The same code can still succeed. */
  canRetry?: boolean;
}

const UNREADABLE_CARD: ExchangeFailure = {
  title: 'Their card couldn’t be read',
  message: 'Nothing was saved. Check that you both have the latest Wellmet.',
  canRetry: true,
};

const LINK_FAILURE: ExchangeFailure = {
  title: 'That didn’t go through',
  message: 'Move closer and try again.',
  canRetry: true,
};

/** By the error codes of `confirmExchange`, and for codes that cannot start an exchange. */
const FAILURES: Partial<Record<string, ExchangeFailure>> = {
  foreignCode: {
    title: 'That code isn’t for swapping cards',
    message: 'Ask them to show their Swap code in Wellmet.',
  },
  ownCode: { title: 'That’s your own code', message: 'Scan the code on the other person’s phone.' },
  codeMismatch: {
    title: "Code doesn't match this person",
    message: 'Scan the code on their own phone.',
  },
  requestRejected: {
    title: 'That code has expired',
    message: 'Ask them to show their code again.',
  },
  peerBlocked: {
    title: 'You blocked this person',
    message: 'Unblock them in Settings to swap cards.',
  },
  cardRefused: {
    title: 'Their phone couldn’t read your card',
    message: 'Nothing was saved. Check that you both have the latest Wellmet.',
  },
  storageFailed: {
    title: 'Their card wasn’t saved',
    message: 'Free up some space on your phone and try again.',
    canRetry: true,
  },
  peerStorageFailed: {
    title: 'Their phone is out of space',
    message: 'Try again once they’ve freed some up.',
    canRetry: true,
  },
  unsupportedVersion: {
    title: 'They have a newer Wellmet',
    message: 'Update the app to swap cards with them.',
  },
  malformedMessage: UNREADABLE_CARD,
  messageTooLarge: UNREADABLE_CARD,
  decryptionFailed: UNREADABLE_CARD,
  invalidProfile: UNREADABLE_CARD,
};

export function describeExchangeFailure(code: string | undefined): ExchangeFailure {
  return FAILURES[code ?? ''] ?? LINK_FAILURE;
}
