import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../theme';
import { PressableScale } from '../buttons/PressableScale';
import { AppText } from '../elements/AppText';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <PressableScale
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <CheckIndicator isChecked={isChecked} />
      <AppText variant="small" style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

/** The box alone, for a <ListRow> whose role is "checkbox". */
export function CheckIndicator({ isChecked }: { isChecked: boolean }) {
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Check size={16} strokeWidth={3} color={colors.textOnLight} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  checkedBox: { borderColor: colors.light, backgroundColor: colors.light },
});
