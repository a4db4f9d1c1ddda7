import { zodResolver } from '@hookform/resolvers/zod';
import { getTagKey, getTagUsage, suggestTags, tagFormSchema } from '@wellmet/core';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { getVisibleConnections } from '../../../../client/connections/visible-connections';
import { getErrorMessage } from '../../../hooks/use-async-action';
import { useAccount } from '../../../providers/contexts';
import { Chip, ChipGroup } from '../../ui/controls/Chip';
import { FormTextField } from '../../ui/inputs/FormTextField';
import { Sheet } from '../../ui/modals/Sheet';
import { useConfirmedClose } from './use-confirmed-close';

interface TagSheetProps {
  title: string;
  /** Not suggested. */
  excludedTags?: readonly string[];
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onAdd(tag: string): Promise<void>;
  onClose(): void;
}

export function TagSheet({ title, excludedTags = [], onAdd, onClose }: TagSheetProps) {
  const account = useAccount();
  const [tagUsage] = useState(() => getTagUsage(getVisibleConnections(account)));
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(tagFormSchema),
    defaultValues: { tag: '' },
  });
  const typedText = useWatch({ control, name: 'tag' }).trim();
  const suggestions = suggestTags(tagUsage, typedText, excludedTags);
  const isNewTag = typedText !== '' && !suggestions.map(getTagKey).includes(getTagKey(typedText));
  // The suggestions keep their height as they narrow, so that the field does not move.
  const [suggestionsHeight, setSuggestionsHeight] = useState(0);
  const requestClose = useConfirmedClose(typedText !== '', onClose);
  const submitForm = handleSubmit(({ tag }) => addTag(tag));

  async function addTag(tag: string) {
    try {
      await onAdd(tag);
      onClose();
    } catch (error) {
      setError('tag', { message: getErrorMessage(error) });
    }
  }

  return (
    <Sheet title={title} onClose={requestClose}>
      <FormTextField
        control={control}
        name="tag"
        label="Tag"
        isLabelHidden
        icon={Tag}
        placeholder="Find or create a tag"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <View
        onLayout={(event) => setSuggestionsHeight(Math.floor(event.nativeEvent.layout.height))}
        style={{ minHeight: suggestionsHeight }}
      >
        <ChipGroup>
          {suggestions.map((tag) => (
            <Chip
              key={tag}
              icon={Plus}
              label={tag}
              accessibilityLabel={`Add ${tag}`}
              onPress={() => addTag(tag)}
            />
          ))}
          {isNewTag && <Chip isSelected label={`Add “${typedText}”`} onPress={submitForm} />}
        </ChipGroup>
      </View>
    </Sheet>
  );
}
