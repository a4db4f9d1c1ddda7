import { formatCount } from '@wellmet/core';
import { StyleSheet, View } from 'react-native';
import type { ImportPreview } from '../../../../client/contact-files/preview-import';
import { spacing } from '../../../theme';
import { AppText, type TextTone } from '../../ui/elements/AppText';
import { GlassCard } from '../../ui/elements/GlassCard';

interface ImportSummaryProps {
  fileName: string;
  preview: ImportPreview;
}

export function ImportSummary({ fileName, preview: { plan, skippedCount } }: ImportSummaryProps) {
  const explanation = describeMatches(plan);
  return (
    <GlassCard style={styles.card}>
      <AppText variant="small" tone="muted" isCentered numberOfLines={1} ellipsizeMode="middle">
        {fileName}
      </AppText>
      <View style={styles.counts}>
        <Count count={plan.newConnections.length} label="New" />
        <Count count={plan.matchedCount} label="Matched" />
        <Count count={skippedCount} label="Skipped" tone={skippedCount ? 'warning' : 'default'} />
      </View>
      {explanation ? (
        <AppText variant="caption" tone="muted" isCentered>
          {explanation}
        </AppText>
      ) : null}
    </GlassCard>
  );
}

function describeMatches({ matchedCount, repeatedCount, additionsById }: ImportPreview['plan']) {
  const sentences: string[] = [];
  if (additionsById.size > 0) {
    sentences.push('Matches get only what’s missing.');
  } else if (matchedCount > 0) {
    sentences.push('Matches are people you already have.');
  }
  if (repeatedCount > 0) {
    sentences.push(`${formatCount(repeatedCount, 'duplicate')} in the file will be merged.`);
  }
  return sentences.join(' ');
}

function Count({ count, label, tone }: { count: number; label: string; tone?: TextTone }) {
  const countText = count.toLocaleString('en-US');
  return (
    <View accessible aria-label={`${countText} ${label.toLowerCase()}`} style={styles.count}>
      <AppText variant="title" tone={tone}>
        {countText}
      </AppText>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  count: { flexGrow: 1, minWidth: '28%', alignItems: 'center' },
});
