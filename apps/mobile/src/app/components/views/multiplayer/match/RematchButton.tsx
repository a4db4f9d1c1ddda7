import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { MatchSession } from '../../../../../client/multiplayer/match-session';
import { Button } from '../../../ui/buttons/Button';
import { useProGate } from '../../billing/use-pro-gate';
import { getShortName } from '../short-name';

/** The main action after a game. Without an opponent, it closes the screen. */
export function RematchButton({ session }: { session: MatchSession }) {
  const navigation = useNavigation();
  const runWithPro = useProGate();
  const { match, status } = useStore(session.store);

  if (status === 'opponentLeft') {
    return <Button label="Done" onPress={navigation.goBack} style={styles.button} />;
  }

  const isWaiting = match.rematchRequester === session.ownRole;
  const actionLabel = match.rematchRequester ? 'Accept rematch' : 'Rematch';
  return (
    <Button
      label={isWaiting ? `Waiting for ${getShortName(session.opponent)}` : actionLabel}
      isLoading={isWaiting}
      onPress={() => runWithPro('games', () => session.submitAction({ type: 'requestRematch' }))}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
