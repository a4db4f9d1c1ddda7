import { useEffect, useState } from 'react';
import { useAccount, useAppSession } from '../../../providers/contexts';
import { AppText } from '../../ui/elements/AppText';
import { GlassCard } from '../../ui/elements/GlassCard';
import { SignInButtons } from './SignInButtons';

/** Shown only when Firebase has dropped the session of the account that is open on this phone. */
export function ReauthenticationCard() {
  const session = useAppSession();
  const { userId, services } = useAccount();
  const [isSessionLost, setIsSessionLost] = useState(false);

  useEffect(
    () => services.auth.onUserChange((serverUserId) => setIsSessionLost(serverUserId !== userId)),
    [services, userId],
  );

  if (!isSessionLost) return null;
  return (
    <GlassCard>
      <AppText role="heading" variant="bodyStrong">
        Sign in again
      </AppText>
      <AppText variant="small" tone="muted">
        Everything on this phone still works. Sync, purchases and live rooms need you to sign in
        again.
      </AppText>
      <SignInButtons onSignIn={session.reauthenticate} />
    </GlassCard>
  );
}
