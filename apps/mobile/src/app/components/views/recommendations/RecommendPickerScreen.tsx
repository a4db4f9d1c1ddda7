import { isRecommendationTarget } from '@wellmet/core';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useMemo } from 'react';
import type { ScreenProps } from '../../../navigation/route-params';
import { MAX_PINNED_FONT_SCALE } from '../../../theme';
import { Button } from '../../ui/buttons/Button';
import { AppText } from '../../ui/elements/AppText';
import { EmptyState } from '../../ui/elements/EmptyState';
import { Screen } from '../../ui/layout/Screen';
import { ConnectionPicker } from '../connections/ConnectionPicker';
import { useVisibleConnections } from '../connections/use-visible-connections';

const FIELD_TEXTS = {
  subjectId: {
    title: 'Vouch for',
    hint: 'Anyone you’ve met, on Wellmet or not.',
    emptyTitle: 'No one to vouch for yet',
    emptyMessage: 'Swap cards with someone, or add a person in Connections.',
  },
  targetId: {
    title: 'Send to',
    hint: 'Only people on Wellmet can scan it.',
    emptyTitle: 'No one to send it to yet',
    emptyMessage: 'A recommendation goes to someone on Wellmet. Swap cards with them first.',
  },
};

export function RecommendPickerScreen({ navigation, route }: ScreenProps<'RecommendPicker'>) {
  const { field, selection } = route.params;
  const { title, hint, emptyTitle, emptyMessage } = FIELD_TEXTS[field];
  const connections = useVisibleConnections();
  const candidates = useMemo(
    () =>
      field === 'subjectId'
        ? connections
        : connections.filter((connection) =>
            isRecommendationTarget(connection, selection.subjectId),
          ),
    [connections, field, selection.subjectId],
  );

  if (candidates.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState icon={UsersRound} title={emptyTitle} message={emptyMessage}>
          <Button label="Go back" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={title} isScrollable={false}>
      <AppText
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        variant="small"
        tone="muted"
        isCentered
      >
        {hint}
      </AppText>
      <ConnectionPicker
        connections={candidates}
        onPick={({ id }) => navigation.popTo('Recommend', { ...selection, [field]: id })}
      />
    </Screen>
  );
}
