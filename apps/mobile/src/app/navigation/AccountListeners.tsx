import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { UnfinishedDeletionListener } from '../components/views/account/UnfinishedDeletionListener';
import { ExchangeListener } from '../components/views/exchange/ExchangeListener';
import { GameInvitationListener } from '../components/views/multiplayer/GameInvitationListener';
import { NotificationListener } from '../components/views/reminders/NotificationListener';
import { IncomingUrlListener } from '../components/views/sharing/IncomingUrlListener';

/** Components that react to outside events on any screen. They mount once they can navigate. */
export function AccountListeners() {
  const container = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (listener: () => void) => container?.addListener('state', listener) ?? (() => {}),
    [container],
  );
  const canNavigate = useSyncExternalStore(
    subscribe,
    () => container?.isReady() && container.getRootState()?.routeNames.includes('Tabs'),
  );

  if (!canNavigate) return null;
  return (
    <>
      <ExchangeListener />
      <GameInvitationListener />
      <NotificationListener />
      <IncomingUrlListener />
      <UnfinishedDeletionListener />
    </>
  );
}
