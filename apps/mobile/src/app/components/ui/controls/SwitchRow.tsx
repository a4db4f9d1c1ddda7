import { StyleSheet, Switch, View } from 'react-native';
import { useIsTextLarge } from '../../../hooks/use-is-text-large';
import { useCardTheme } from '../../../providers/contexts';
import { colors, spacing } from '../../../theme';
import { ListRow, type ListRowProps } from '../elements/ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'maxLineCount' | 'disabled' | 'children'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control; the switch only displays its state. */
export function SwitchRow({ isOn, onChange, children, ...rowProps }: SwitchRowProps) {
  const { accent } = useCardTheme();
  const isTextLarge = useIsTextLarge();
  const indicator = (
    <View aria-hidden style={[styles.indicator, isTextLarge && styles.stackedIndicator]}>
      <Switch
        value={isOn}
        thumbColor={colors.light}
        trackColor={{ false: colors.borderFocused, true: accent }}
        ios_backgroundColor={colors.borderStrong}
      />
    </View>
  );

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={!isTextLarge && indicator}
    >
      {isTextLarge && indicator}
      {children}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
  stackedIndicator: { alignSelf: 'flex-start', marginVertical: spacing.xs },
});
