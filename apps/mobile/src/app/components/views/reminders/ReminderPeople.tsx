import { formatCount, type Connection } from '@wellmet/core';
import Users from 'lucide-react-native/icons/users';
import { Avatar } from '../../ui/elements/Avatar';
import { ListRow } from '../../ui/elements/ListRow';

/** Whom the reminder in the editor is about. */
export function ReminderPeople({ connections }: { connections: readonly Connection[] }) {
  const cards = connections.map(({ cardSnapshot }) => cardSnapshot);
  const [card] = cards;
  if (card && cards.length === 1) {
    return (
      <ListRow
        leading={<Avatar person={card} />}
        title={card.displayName}
        subtitle={card.headline}
        maxLineCount={2}
      />
    );
  }
  return (
    <ListRow
      icon={Users}
      title={formatCount(cards.length, 'person', 'people')}
      subtitle={cards.map(({ displayName }) => displayName).join(', ')}
      maxLineCount={2}
    />
  );
}
