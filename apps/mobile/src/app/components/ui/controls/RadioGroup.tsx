import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../theme';
import { ListRow, type ListRowProps } from '../elements/ListRow';
import { RowGroup } from '../elements/RowGroup';

interface RadioOption<Value> extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: Value;
}

interface RadioGroupProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  options: readonly RadioOption<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function RadioGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map(({ value: optionValue, ...rowProps }) => (
          <ListRow
            key={optionValue}
            {...rowProps}
            role="radio"
            aria-label={rowProps.title}
            accessibilityHint={rowProps.subtitle}
            aria-checked={optionValue === value}
            trailing={<RadioIndicator isSelected={optionValue === value} />}
            onPress={() => onChange(optionValue)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

/** The circle alone, for a control whose role is "radio". */
export function RadioIndicator({ isSelected }: { isSelected: boolean }) {
  return <View style={[styles.circle, isSelected && styles.selectedCircle]} />;
}

const styles = StyleSheet.create({
  circle: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  selectedCircle: { borderWidth: 7, borderColor: colors.light },
});
