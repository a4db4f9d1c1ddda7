import type { PlaceCategory } from '@wellmet/core';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { Chip } from '../../ui/controls/Chip';
import { getCategoryStyle } from './place-categories';

interface CategoryFilterProps {
  categories: readonly PlaceCategory[];
  value: PlaceCategory | undefined;
  onChange(category: PlaceCategory | undefined): void;
}

export function CategoryFilter({ categories, value, onChange }: CategoryFilterProps) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <Chip label="All" isSelected={value === undefined} onPress={() => onChange(undefined)} />
      {categories.map((category) => {
        const { label, icon } = getCategoryStyle(category);
        const isSelected = category === value;
        return (
          <Chip
            key={category}
            label={label}
            icon={icon}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? undefined : category)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ chips: { gap: spacing.sm } });
