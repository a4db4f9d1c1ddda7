import { formatCount, type TagUsage } from '@wellmet/core';
import { StyleSheet, View } from 'react-native';
import { useCardTheme } from '../../../providers/contexts';
import { colors, radii, spacing } from '../../../theme';
import { AppText } from '../../ui/elements/AppText';
import { GlassCard } from '../../ui/elements/GlassCard';

export function TopTagsCard({ topTags }: { topTags: readonly TagUsage[] }) {
  const { accent } = useCardTheme();
  const maxCount = Math.max(...topTags.map(({ count }) => count));

  return (
    <GlassCard style={styles.card}>
      <AppText role="heading" variant="subheading">
        Top tags
      </AppText>
      {topTags.length === 0 && (
        <AppText variant="small" tone="muted">
          Tag the people you meet to see what your circle is made of.
        </AppText>
      )}
      {topTags.map(({ tag, count }) => (
        <View
          key={tag}
          accessible
          aria-label={`${tag}: ${formatCount(count, 'person', 'people')}`}
          style={styles.entry}
        >
          <View style={styles.labels}>
            <AppText variant="small" numberOfLines={1} style={styles.tag}>
              {tag}
            </AppText>
            <AppText variant="smallStrong">{count.toLocaleString('en-US')}</AppText>
          </View>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                { width: `${(100 * count) / maxCount}%`, backgroundColor: accent },
              ]}
            />
          </View>
        </View>
      ))}
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
  entry: { gap: spacing.xs },
  labels: { flexDirection: 'row', gap: spacing.md },
  tag: { flex: 1 },
  track: { borderRadius: radii.pill, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: radii.pill },
});
