import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { DataDeletedScreen } from '../components/views/account/DataDeletedScreen';
import { LoadingScreen } from '../components/views/recovery/LoadingScreen';
import { RecoveryScreen } from '../components/views/recovery/RecoveryScreen';
import { SignInScreen } from '../components/views/sign-in/SignInScreen';
import { OpenAccountContext, useAppSession } from '../providers/contexts';
import { useAppFonts } from '../theme/use-app-fonts';
import { AccountNavigator } from './AccountNavigator';

export function SessionRouter() {
  const session = useAppSession();
  const state = useStore(session.store);
  const areFontsReady = useAppFonts();

  useEffect(() => {
    if (areFontsReady) hideSplashScreen();
  }, [areFontsReady]);

  if (!areFontsReady || state.status === 'loading') return <LoadingScreen />;
  if (state.status === 'failed')
    return <RecoveryScreen cause={state.cause} onRetry={session.reload} />;
  if (state.status === 'erased')
    return <DataDeletedScreen scope={state.scope} onDone={session.reload} />;
  if (state.status === 'signedOut') return <SignInScreen />;
  return (
    <OpenAccountContext key={state.account.userId} value={state.account}>
      <AccountNavigator />
    </OpenAccountContext>
  );
}
