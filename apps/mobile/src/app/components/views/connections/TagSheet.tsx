import { zodResolver } from '@hookform/resolvers/zod';
import { getTagUsage, suggestTags, tagFormSchema } from '@wellmet/core';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { getErrorMessage } from '../../../hooks/use-async-action';
import { Button } from '../../ui/buttons/Button';
import { Chip, ChipGroup } from '../../ui/controls/Chip';
import { FormTextField } from '../../ui/inputs/FormTextField';
import { Sheet } from '../../ui/modals/Sheet';
import { useConfirmedClose } from './use-confirmed-close';
import { useVisibleConnections } from './use-visible-connections';

interface TagSheetProps {
  title: string;
  /** Not suggested. */
  excludedTags?: readonly string[];
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onAdd(tag: string): Promise<void>;
  onClose(): void;
}

export function TagSheet({ title, excludedTags = [], onAdd, onClose }: TagSheetProps) {
  const connections = useVisibleConnections();
  const tagUsage = useMemo(() => getTagUsage(connections), [connections]);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(tagFormSchema),
    defaultValues: { tag: '' },
  });
  const typedText = useWatch({ control, name: 'tag' }).trim();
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
      <ChipGroup>
        {suggestTags(tagUsage, typedText, excludedTags).map((tag) => (
          <Chip
            key={tag}
            icon={Plus}
            label={tag}
            accessibilityLabel={`Add ${tag}`}
            onPress={() => addTag(tag)}
          />
        ))}
      </ChipGroup>
      {typedText !== '' && (
        <Button label="Add tag" isLoading={formState.isSubmitting} onPress={submitForm} />
      )}
    </Sheet>
  );
}
