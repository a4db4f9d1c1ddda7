import { getTagUsage, type Connection, type ConnectionSortOrder } from '@wellmet/core';
import { useMemo, useState } from 'react';
import { CONNECTION_SORT_ORDER } from '../../../../client/connections/sort-order';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useLocalValue, useRecords } from '../../../hooks/use-records';
import { useAccount } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { Chip, ChipGroup } from '../../ui/controls/Chip';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { AppText } from '../../ui/elements/AppText';
import { Section } from '../../ui/layout/Section';
import { Sheet } from '../../ui/modals/Sheet';
import type { ConnectionFilter } from './use-filtered-connections';

const TAG_PAGE_SIZE = 30;
const SORT_OPTIONS = [
  { value: 'recent', label: 'Recent' },
  { value: 'name', label: 'Name' },
] as const;

interface FilterSheetProps {
  connections: readonly Connection[];
  filter: ConnectionFilter;
  onFilterChange(filter: ConnectionFilter): void;
  onClose(): void;
}

/** Every choice closes the sheet, so that its result is visible at once. */
export function FilterSheet({ connections, filter, onFilterChange, onClose }: FilterSheetProps) {
  const { localValues } = useAccount();
  const sortOrder = useLocalValue(CONNECTION_SORT_ORDER);
  const events = [...useRecords('events')].sort(
    (first, second) => Date.parse(second.startAt) - Date.parse(first.startAt),
  );
  const tagUsage = useMemo(() => getTagUsage(connections), [connections]);
  const [shownTagCount, setShownTagCount] = useState(TAG_PAGE_SIZE);

  const changeSortOrder = useAsyncAction((order: ConnectionSortOrder) => {
    onClose();
    return localValues.set(CONNECTION_SORT_ORDER, order);
  });

  function changeFilter(change: ConnectionFilter) {
    onClose();
    onFilterChange({ ...filter, ...change });
  }

  return (
    <Sheet title="Sort and filter" onClose={onClose}>
      <SegmentedControl options={SORT_OPTIONS} value={sortOrder} onChange={changeSortOrder.run} />
      {events.length > 0 && (
        <Section title="Event">
          <ChipGroup>
            {events.map((event) => {
              const isSelected = event.id === filter.event?.id;
              return (
                <Chip
                  key={event.id}
                  label={event.name}
                  accessibilityLabel={`Event: ${event.name}`}
                  isSelected={isSelected}
                  onPress={() => changeFilter({ event: isSelected ? undefined : event })}
                />
              );
            })}
          </ChipGroup>
        </Section>
      )}
      <Section title="Tag">
        {tagUsage.length === 0 && (
          <AppText variant="small" tone="muted">
            Open a person to add a tag, then filter by it here.
          </AppText>
        )}
        <ChipGroup>
          {tagUsage.slice(0, shownTagCount).map(({ key, tag }) => (
            <Chip
              key={key}
              label={tag}
              accessibilityLabel={`Tag: ${tag}`}
              isSelected={tag === filter.tag}
              onPress={() => changeFilter({ tag: tag === filter.tag ? undefined : tag })}
            />
          ))}
        </ChipGroup>
        {tagUsage.length > shownTagCount && (
          <Button
            variant="plain"
            label="Show more tags"
            onPress={() => setShownTagCount(shownTagCount + TAG_PAGE_SIZE)}
          />
        )}
      </Section>
    </Sheet>
  );
}
