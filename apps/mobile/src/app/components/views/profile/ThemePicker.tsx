import { CARD_THEMES, getCardTheme } from '@wellmet/core';
import { LinearGradient } from 'expo-linear-gradient';
import Check from 'lucide-react-native/icons/check';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../theme';
import { PressableScale } from '../../ui/buttons/PressableScale';
import { Section } from '../../ui/layout/Section';
import type { CardFormControl } from './use-card-form';

export function ThemePicker({ control }: { control: CardFormControl }) {
  const {
    field: { value, onChange },
  } = useController({ control, name: 'themeId' });
  const selectedTheme = getCardTheme(value);

  return (
    <Section title={`Theme: ${selectedTheme.name}`}>
      <View role="radiogroup" style={styles.grid}>
        {CARD_THEMES.map((theme) => (
          <PressableScale
            key={theme.id}
            role="radio"
            aria-label={theme.name}
            aria-checked={theme === selectedTheme}
            onPress={() => onChange(theme.id)}
            style={[styles.swatch, theme === selectedTheme && styles.selectedSwatch]}
          >
            <LinearGradient
              colors={[theme.base, theme.accent]}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 1 }}
              style={styles.gradient}
            >
              {theme === selectedTheme && (
                <Check size={sizes.icon} strokeWidth={3} color={colors.light} />
              )}
            </LinearGradient>
          </PressableScale>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  swatch: {
    flexGrow: 1,
    flexBasis: '21%',
    height: 48,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.borderStrong,
    overflow: 'hidden',
  },
  selectedSwatch: { borderColor: colors.light },
  gradient: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
