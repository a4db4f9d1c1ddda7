import type { ErrorMessages } from '../../../hooks/use-async-action';

export const BILLING_ERROR_MESSAGES: ErrorMessages = {
  notAllowed: 'Purchases are turned off on this phone. Check Screen Time in Settings.',
  storeFailed: 'The App Store couldn’t complete that. Please try again.',
  otherAccount:
    'This Apple Account already pays for Pro on another Wellmet account. Sign in to that one to use it.',
};
