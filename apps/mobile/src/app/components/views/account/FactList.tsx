import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../../theme';
import { AppText } from '../../ui/elements/AppText';
import { GlassCard } from '../../ui/elements/GlassCard';
import type { Icon } from '../../ui/elements/icon';

export interface Fact {
  icon: Icon;
  title: string;
  text: string;
}

/** Short statements about the user's data, on one card. */
export function FactList({ facts }: { facts: readonly Fact[] }) {
  return (
    <GlassCard style={styles.card}>
      {facts.map(({ icon: FactIcon, title, text }) => (
        <View key={title} style={styles.fact}>
          <View style={styles.heading}>
            <FactIcon aria-hidden size={sizes.icon} color={colors.text} />
            <AppText role="heading" variant="smallStrong" style={styles.title}>
              {title}
            </AppText>
          </View>
          <AppText variant="small" tone="muted">
            {text}
          </AppText>
        </View>
      ))}
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl, paddingHorizontal: spacing.lg },
  fact: { gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
