import { useState } from 'react';
import type { SignInProvider } from '../../../../client/services/platform-sign-in';
import { useAnnouncement } from '../../../hooks/use-announcement';
import { getErrorMessage } from '../../../hooks/use-async-action';
import { useServices } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { AppText } from '../../ui/elements/AppText';
import { getBrandIcon } from '../../ui/elements/brand-icons';

const PROVIDER_LABELS = { apple: 'Sign in with Apple', google: 'Sign in with Google' };

const ERROR_MESSAGES = {
  unavailable: 'Sign-in needs a connection',
  timeout: 'Sign-in is taking too long. Check your connection and try again.',
  otherAccount: 'That’s a different account. Choose the one you first signed in with.',
  default: 'That sign-in wasn’t accepted. Try again, or use another account.',
};

/** One button per provider, with progress and the reason for a failure. */
export function SignInButtons({ onSignIn }: { onSignIn(provider: SignInProvider): Promise<void> }) {
  const { platformSignIn } = useServices();
  const [pendingProvider, setPendingProvider] = useState<SignInProvider | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  useAnnouncement(errorMessage);

  async function signIn(provider: SignInProvider) {
    setErrorMessage(undefined);
    setPendingProvider(provider);
    try {
      await onSignIn(provider);
    } catch (error) {
      setErrorMessage(getErrorMessage(error, ERROR_MESSAGES));
    } finally {
      setPendingProvider(null);
    }
  }

  return (
    <>
      {errorMessage ? (
        <AppText role="alert" variant="smallStrong" tone="error" isCentered>
          {errorMessage}
        </AppText>
      ) : null}
      {platformSignIn.providers.map((provider, index) => (
        <Button
          key={provider}
          label={provider === pendingProvider ? 'Signing in…' : PROVIDER_LABELS[provider]}
          icon={getBrandIcon(provider)}
          variant={index === 0 ? 'primary' : 'secondary'}
          isLoading={provider === pendingProvider}
          isDisabled={pendingProvider !== null}
          onPress={() => signIn(provider)}
        />
      ))}
    </>
  );
}
