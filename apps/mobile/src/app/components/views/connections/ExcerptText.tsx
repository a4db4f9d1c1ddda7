import type { ExcerptSegment } from '@wellmet/core';
import { StyleSheet } from 'react-native';
import { AppText } from '../../ui/elements/AppText';

/** A search excerpt with its matches emphasised. It takes a second line for a second match. */
export function ExcerptText({ segments }: { segments: readonly ExcerptSegment[] }) {
  const matchCount = segments.filter((segment) => segment.isMatch).length;
  return (
    <AppText variant="small" tone="muted" numberOfLines={matchCount} style={styles.text}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <AppText key={index} variant="smallStrong" tone="warning">
            {text}
          </AppText>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
