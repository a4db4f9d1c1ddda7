import type { CardCode } from '@wellmet/core';
import { View } from 'react-native';
import { AppText } from '../../ui/elements/AppText';
import { listFieldLabels } from './shared-field-labels';

/** Compact, so that it fits between the code and the footer in a window 568 points high. */
export function CardCodeNotes({ code }: { code: CardCode }) {
  const omittedLabels = listFieldLabels(code.omittedFields);
  if (code.isNameShortened) omittedLabels.unshift('End of name');
  return (
    <View>
      {omittedLabels.length > 0 && (
        <AppText variant="captionStrong" tone="warning" isCentered>
          Didn’t fit: {omittedLabels.join(', ')}
        </AppText>
      )}
      <AppText variant="caption" isCentered>
        This code can’t be edited or taken back.
      </AppText>
    </View>
  );
}
