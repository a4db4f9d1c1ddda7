import { useNavigation } from '@react-navigation/native';
import { formatCount, MAX_TAG_COUNT } from '@wellmet/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { tagConnections } from '../../../../client/connections/tag-connections';
import { useAccount } from '../../../providers/contexts';
import { useToast } from '../../../providers/ToastProvider';
import { spacing } from '../../../theme';
import { Button } from '../../ui/buttons/Button';
import { TagSheet } from './TagSheet';
import type { ConnectionSelection } from './use-connection-selection';
import { useDeleteConnections } from './use-delete-connections';

function formatPeople(count: number): string {
  return formatCount(count, 'person', 'people');
}

/** The footer of a screen in selection mode. */
export function SelectionActions({ selection }: { selection: ConnectionSelection }) {
  const account = useAccount();
  const navigation = useNavigation();
  const showToast = useToast();
  const [isTagging, setIsTagging] = useState(false);
  const connectionIds = [...(selection.selectedIds ?? [])];
  const deleteSelected = useDeleteConnections(connectionIds, selection.endSelection);
  const buttonProps = { isDisabled: connectionIds.length === 0, style: styles.button };

  async function tagSelected(tag: string) {
    const { skippedCount } = await tagConnections(account, connectionIds, tag);
    const message = `Tagged ${formatPeople(connectionIds.length - skippedCount)}`;
    selection.endSelection();
    if (skippedCount === 0) return showToast({ message });
    showToast({
      message: `${message}. Skipped ${formatPeople(skippedCount)} with ${MAX_TAG_COUNT} tags already.`,
      tone: 'error',
    });
  }

  return (
    <View style={styles.row}>
      <Button {...buttonProps} variant="secondary" label="Tag" onPress={() => setIsTagging(true)} />
      <Button
        {...buttonProps}
        variant="secondary"
        label="Export"
        onPress={() => navigation.navigate('Export', { connectionIds })}
      />
      <Button {...buttonProps} variant="danger" label="Delete" onPress={deleteSelected.run} />
      {isTagging && (
        <TagSheet
          title={`Tag ${formatPeople(connectionIds.length)}`}
          onAdd={tagSelected}
          onClose={() => setIsTagging(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
