import { StyleSheet, Switch, View } from 'react-native';
import { useCardTheme } from '../../../providers/contexts';
import { colors } from '../../../theme';
import { ListRow, type ListRowProps } from '../elements/ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'disabled' | 'children'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control; the switch only displays its state. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { accent } = useCardTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            thumbColor={colors.light}
            trackColor={{ false: colors.borderFocused, true: accent }}
            ios_backgroundColor={colors.borderStrong}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
