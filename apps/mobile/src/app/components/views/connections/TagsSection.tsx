import { MAX_TAG_COUNT, type Connection } from '@wellmet/core';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { tagConnections, untagConnection } from '../../../../client/connections/tag-connections';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useAccount } from '../../../providers/contexts';
import { useToast } from '../../../providers/ToastProvider';
import { Chip, ChipGroup } from '../../ui/controls/Chip';
import { Section } from '../../ui/layout/Section';
import { TagSheet } from './TagSheet';

const TAG_LIMIT_TOAST = {
  message: `A person can have up to ${MAX_TAG_COUNT} tags. Remove one to add another.`,
  tone: 'error',
} as const;

export function TagsSection({ connection: { id, tags } }: { connection: Connection }) {
  const account = useAccount();
  const showToast = useToast();
  const [isAdding, setIsAdding] = useState(false);

  function openSheet() {
    if (tags.length >= MAX_TAG_COUNT) showToast(TAG_LIMIT_TOAST);
    else setIsAdding(true);
  }

  async function addTag(tag: string) {
    const { skippedCount } = await tagConnections(account, [id], tag);
    if (skippedCount > 0) showToast(TAG_LIMIT_TOAST);
  }

  const restoreTag = useAsyncAction(addTag);
  const removeTag = useAsyncAction(async (tag: string) => {
    await untagConnection(account, id, tag);
    showToast({
      message: `Removed “${tag}”`,
      action: { label: 'Undo', onPress: () => restoreTag.run(tag) },
    });
  });

  return (
    <Section title="Tags" action={{ label: 'Add tag', icon: Plus, onPress: openSheet }}>
      {tags.length > 0 && (
        <ChipGroup>
          {tags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              accessibilityLabel={`Remove tag ${tag}`}
              trailingIcon={X}
              onPress={() => removeTag.run(tag)}
            />
          ))}
        </ChipGroup>
      )}
      {isAdding && (
        <TagSheet
          title="Add a tag"
          excludedTags={tags}
          onAdd={addTag}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}
