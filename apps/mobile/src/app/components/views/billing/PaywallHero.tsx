import { StyleSheet, View } from 'react-native';
import { useCardTheme } from '../../../providers/contexts';
import { radii, sizes, spacing } from '../../../theme';
import { CenteredHeading } from '../../ui/elements/CenteredHeading';
import type { FeatureSummary } from './pro-features';

export function PaywallHero({ icon: FeatureIcon, title, description }: FeatureSummary) {
  const { base, accent } = useCardTheme();
  return (
    <View style={styles.hero}>
      <View aria-hidden style={[styles.icon, { backgroundColor: accent }]}>
        <FeatureIcon size={sizes.control / 2} color={base} />
      </View>
      <CenteredHeading title={title} message={description} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', alignSelf: 'center', gap: spacing.xs, maxWidth: 288 },
  icon: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
  },
});
