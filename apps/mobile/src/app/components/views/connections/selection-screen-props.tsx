import type { Connection } from '@wellmet/core';
import CheckCheck from 'lucide-react-native/icons/check-check';
import X from 'lucide-react-native/icons/x';
import { IconButton } from '../../ui/buttons/IconButton';
import { SelectionActions } from './SelectionActions';
import type { ConnectionSelection } from './use-connection-selection';

/** The header and footer of a <Screen> in selection mode, and undefined outside that mode. */
export function getSelectionScreenProps(
  selection: ConnectionSelection,
  listedConnections: readonly Connection[],
) {
  const { selectedIds, selectIds, endSelection } = selection;
  if (!selectedIds) return undefined;
  const isAllSelected =
    selectedIds.size > 0 && listedConnections.every(({ id }) => selectedIds.has(id));
  const selectAll = () => selectIds([...selectedIds, ...listedConnections.map(({ id }) => id)]);

  return {
    title: `${selectedIds.size} selected`,
    headerLeft: <IconButton icon={X} label="Cancel selection" onPress={endSelection} />,
    headerRight: (
      <IconButton
        icon={CheckCheck}
        label={isAllSelected ? 'Deselect all' : 'Select all'}
        isActive={isAllSelected}
        onPress={isAllSelected ? () => selectIds([]) : selectAll}
      />
    ),
    footer: <SelectionActions selection={selection} />,
  };
}
