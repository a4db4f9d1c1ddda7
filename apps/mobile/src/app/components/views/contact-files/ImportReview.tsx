import { formatCount } from '@wellmet/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportPreview } from '../../../../client/contact-files/preview-import';
import { spacing } from '../../../theme';
import { Button } from '../../ui/buttons/Button';
import { IconButton } from '../../ui/buttons/IconButton';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { Banner } from '../../ui/elements/Banner';
import { EmptyState } from '../../ui/elements/EmptyState';
import { RowList } from '../../ui/layout/RowList';
import { Screen } from '../../ui/layout/Screen';
import { ImportReviewRow, type ImportReviewItem } from './ImportReviewRow';
import { ImportSummary } from './ImportSummary';
import type { ImportFailure } from './use-contact-import';

type ReviewTab = 'people' | 'leftOut';

interface ImportReviewProps {
  fileName: string;
  preview: ImportPreview;
  failure?: ImportFailure;
  onConfirm(): void;
  onChooseFile(): void;
}

function getReviewItems(preview: ImportPreview): Record<ReviewTab, ImportReviewItem[]> {
  const { plan, errors, ignoredFields } = preview;
  const people: ImportReviewItem[] = [];
  for (const connection of plan.newConnections) people.push({ type: 'new', connection });
  for (const connectionId of plan.additionsById.keys())
    people.push({ type: 'updated', connectionId });

  const leftOut = errors.map((error): ImportReviewItem => ({ type: 'error', error }));
  if (ignoredFields.length > 0) leftOut.unshift({ type: 'ignoredFields', names: ignoredFields });
  return { people, leftOut };
}

export function ImportReview({
  fileName,
  preview,
  failure,
  onConfirm,
  onChooseFile,
}: ImportReviewProps) {
  const items = useMemo(() => getReviewItems(preview), [preview]);
  const hasPeople = items.people.length > 0;
  const hasTabs = items.leftOut.length > 0;
  const [chosenTab, setChosenTab] = useState<ReviewTab>();
  const defaultTab = !hasPeople && preview.skippedCount > 0 ? 'leftOut' : 'people';
  const tab = hasTabs ? (chosenTab ?? defaultTab) : 'people';

  const header = (
    <View style={styles.header}>
      {failure && <Banner tone="error" {...failure} />}
      <ImportSummary fileName={fileName} preview={preview} />
      {hasTabs && (
        <SegmentedControl<ReviewTab>
          options={[
            { value: 'people', label: 'People' },
            {
              value: 'leftOut',
              label: `Left out (${items.leftOut.length.toLocaleString('en-US')})`,
            },
          ]}
          value={tab}
          onChange={setChosenTab}
        />
      )}
    </View>
  );
  const chooseFileAction = {
    icon: FolderOpen,
    label: 'Choose another file',
    onPress: onChooseFile,
  };
  const importAction = {
    label: `Import ${formatCount(items.people.length, 'person', 'people')}`,
    onPress: onConfirm,
  };

  return (
    <Screen
      title="Preview"
      isScrollable={false}
      headerRight={hasPeople && <IconButton {...chooseFileAction} />}
      footer={<Button {...(hasPeople ? importAction : chooseFileAction)} />}
    >
      <RowList
        data={items[tab]}
        getItemType={(item) => item.type}
        renderItem={({ item }) => <ImportReviewRow item={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyState icon={CircleCheck} title="Nothing new to import" />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
});
