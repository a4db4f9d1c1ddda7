import { PLACE_CATEGORIES, toPlaceCategory, type PlaceFields } from '@wellmet/core';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { Chip, ChipGroup } from '../../ui/controls/Chip';
import { FieldFrame } from '../../ui/inputs/FieldFrame';
import { FormTextField } from '../../ui/inputs/FormTextField';
import { getCategoryStyle } from './place-categories';

interface PlaceFormFieldsProps {
  control: Control<PlaceFields, unknown, PlaceFields>;
  /** Set while the form is being submitted, because a later edit would not be saved. */
  isDisabled: boolean;
}

export function PlaceFormFields({ control, isDisabled }: PlaceFormFieldsProps) {
  const { field: categoryField } = useController({ control, name: 'category' });
  const selectedCategory = toPlaceCategory(categoryField.value);

  return (
    <View style={[styles.fields, isDisabled && styles.disabled]}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="What’s this place called?"
        autoCapitalize="words"
        returnKeyType="done"
        editable={!isDisabled}
      />
      <FieldFrame label="Category">
        <ChipGroup>
          {PLACE_CATEGORIES.map((category) => (
            <Chip
              key={category}
              label={getCategoryStyle(category).label}
              icon={getCategoryStyle(category).icon}
              isSelected={category === selectedCategory}
              onPress={() => categoryField.onChange(category)}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
      <FormTextField
        control={control}
        name="note"
        label="Private note"
        placeholder="What to order, where to sit"
        hint="Left out when you share this place."
        multiline
        editable={!isDisabled}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  disabled: { pointerEvents: 'none' },
});
