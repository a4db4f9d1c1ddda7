import { useNavigation } from '@react-navigation/native';
import { formatCardRole } from '@wellmet/core';
import { useEffect, useState } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useRecord } from '../../../hooks/use-records';
import { useAccount } from '../../../providers/contexts';
import { motion } from '../../../theme';
import { Avatar } from '../../ui/elements/Avatar';
import { ListRow } from '../../ui/elements/ListRow';
import { Section } from '../../ui/layout/Section';

/** The people who have scanned this phone's code since the component mounted, newest first. */
export function useReceivedConnectionIds(): string[] {
  const { nearby } = useAccount();
  const [connectionIds, setConnectionIds] = useState<string[]>([]);
  useEffect(
    () =>
      nearby.onIncomingExchange((exchange) => {
        if (exchange.outcome !== 'created' && exchange.outcome !== 'metAgain') return;
        setConnectionIds((ids) => [...new Set([exchange.connectionId, ...ids])]);
      }),
    [nearby],
  );
  return connectionIds;
}

export function ReceivedCards({ connectionIds }: { connectionIds: string[] }) {
  if (connectionIds.length === 0) return null;
  return (
    <Section title="Just swapped">
      {connectionIds.map((connectionId) => (
        <ReceivedCardRow key={connectionId} connectionId={connectionId} />
      ))}
    </Section>
  );
}

function ReceivedCardRow({ connectionId }: { connectionId: string }) {
  const navigation = useNavigation();
  const card = useRecord('connections', connectionId)?.cardSnapshot;
  if (!card) return null;
  return (
    <Animated.View entering={FadeInUp.duration(motion.transitionDurationMs)}>
      <ListRow
        leading={<Avatar person={card} />}
        title={card.displayName}
        subtitle={formatCardRole(card)}
        maxLineCount={1}
        hasChevron
        onPress={() =>
          navigation.navigate('ConnectionDetail', { connectionId, isNewExchange: true })
        }
      />
    </Animated.View>
  );
}
