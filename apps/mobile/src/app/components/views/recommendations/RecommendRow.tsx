import { useNavigation } from '@react-navigation/native';
import type { Connection } from '@wellmet/core';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { ListRow } from '../../ui/elements/ListRow';
import { ProBadge } from '../billing/ProBadge';
import { useProGate } from '../billing/use-pro-gate';

export function RecommendRow({ connection }: { connection: Connection }) {
  const navigation = useNavigation();
  const runWithPro = useProGate();
  const openForm = () => navigation.navigate('Recommend', { subjectId: connection.id });

  if (connection.blocked) return null;
  return (
    <ListRow
      aria-label="Recommend"
      icon={ThumbsUp}
      title="Recommend"
      trailing={<ProBadge />}
      onPress={() => runWithPro('recommendations', openForm)}
    />
  );
}
