import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { formatDate, formatTime } from '../../../formatting/dates';
import { useServices } from '../../../providers/contexts';
import { spacing } from '../../../theme';
import { PressableScale } from '../buttons/PressableScale';
import { AppText } from '../elements/AppText';
import { FieldFrame, inputBoxStyles, type FieldFrameProps } from './FieldFrame';

type PickerMode = 'date' | 'time';

interface DateTimeFieldProps extends FieldFrameProps {
  value: Date;
  hasTime?: boolean;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange(value: Date): void;
}

/** Shows a date, and optionally a time, each of which opens the system picker. */
export function DateTimeField({
  value,
  hasTime,
  minimumDate,
  maximumDate,
  onChange,
  ...frameProps
}: DateTimeFieldProps) {
  const { DateTimeInput } = useServices();
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);
  const modes: PickerMode[] = hasTime ? ['date', 'time'] : ['date'];

  function togglePicker(mode: PickerMode) {
    Keyboard.dismiss();
    setOpenMode(openMode === mode ? null : mode);
  }

  return (
    <FieldFrame {...frameProps}>
      <View style={styles.row}>
        {modes.map((mode) => {
          const text = mode === 'date' ? formatDate(value) : formatTime(value);
          return (
            <PressableScale
              key={mode}
              aria-label={`${frameProps.label} ${mode}: ${text}`}
              aria-expanded={openMode === mode}
              onPress={() => togglePicker(mode)}
              style={[
                inputBoxStyles.box,
                styles.box,
                openMode === mode && inputBoxStyles.focused,
                Boolean(frameProps.error) && inputBoxStyles.invalid,
              ]}
            >
              <AppText>{text}</AppText>
            </PressableScale>
          );
        })}
      </View>
      {openMode && (
        <DateTimeInput
          key={openMode}
          accessibilityLabel={`${frameProps.label} ${openMode} picker`}
          mode={openMode}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={() => setOpenMode(null)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  box: { flexGrow: 1 },
});
