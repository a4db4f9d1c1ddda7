import type { Block } from '@wellmet/core';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { formatDate } from '../../../formatting/dates';
import { useRecord, useRecords } from '../../../hooks/use-records';
import { MAX_PINNED_FONT_SCALE, colors, sizes } from '../../../theme';
import { AppText } from '../../ui/elements/AppText';
import { Avatar } from '../../ui/elements/Avatar';
import { EmptyState } from '../../ui/elements/EmptyState';
import { ListRow } from '../../ui/elements/ListRow';
import { RowList } from '../../ui/layout/RowList';
import { Screen } from '../../ui/layout/Screen';
import { SafetySheet } from './SafetySheet';

export function BlockedPeopleScreen() {
  const blocks = [...useRecords('blocks')].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  const [selectedBlock, setSelectedBlock] = useState<Block>();

  return (
    <Screen title="Blocked" isScrollable={blocks.length === 0}>
      {blocks.length === 0 ? (
        <EmptyState
          icon={ShieldCheck}
          title="No one is blocked"
          message="To block someone, press and hold their bubble, or open their card in Connections."
        />
      ) : (
        <>
          <AppText
            variant="small"
            tone="muted"
            isCentered
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          >
            They aren’t told. Tap a name to unblock or report.
          </AppText>
          <RowList
            data={blocks}
            keyExtractor={(block) => block.id}
            renderItem={({ item }) => (
              <BlockedPersonRow block={item} onPress={() => setSelectedBlock(item)} />
            )}
          />
        </>
      )}
      {selectedBlock && (
        <SafetySheet
          peerUserId={selectedBlock.peerUserId}
          displayName={selectedBlock.displayName}
          onClose={() => setSelectedBlock(undefined)}
        />
      )}
    </Screen>
  );
}

function BlockedPersonRow({ block, onPress }: { block: Block; onPress(): void }) {
  const card = useRecord('connections', block.id)?.cardSnapshot;
  return (
    <ListRow
      leading={<Avatar person={card ?? block} />}
      title={block.displayName}
      subtitle={`Blocked ${formatDate(block.createdAt)}`}
      maxLineCount={2}
      trailing={<Ellipsis size={sizes.icon} color={colors.textMuted} />}
      onPress={onPress}
    />
  );
}
