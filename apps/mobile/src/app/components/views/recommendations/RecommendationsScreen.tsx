import { sortRecommendations, type Recommendation } from '@wellmet/core';
import ScanLine from 'lucide-react-native/icons/scan-line';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { useMemo, useState } from 'react';
import { useRecords } from '../../../hooks/use-records';
import type { ScreenProps } from '../../../navigation/route-params';
import { Button } from '../../ui/buttons/Button';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { EmptyState } from '../../ui/elements/EmptyState';
import { RowList } from '../../ui/layout/RowList';
import { Screen } from '../../ui/layout/Screen';
import { useProGate } from '../billing/use-pro-gate';
import { RecommendationRow } from './RecommendationRow';

type Direction = Recommendation['direction'];

const DIRECTION_OPTIONS = [
  { value: 'received', label: 'Received' },
  { value: 'sent', label: 'Sent' },
] as const;

const EMPTY_TEXTS = {
  received: {
    title: 'None received yet',
    message: 'When a connection vouches for someone, scan their code.',
  },
  sent: {
    title: 'None sent yet',
    message: 'Vouch for someone you’ve met, and pass them on to another connection.',
  },
};

export function RecommendationsScreen({ navigation }: ScreenProps<'Recommendations'>) {
  const runWithPro = useProGate();
  const records = useRecords('recommendations');
  const recommendations = useMemo(() => sortRecommendations(records), [records]);
  const [direction, setDirection] = useState<Direction>(
    recommendations[0]?.direction ?? 'received',
  );
  const rows = recommendations.filter((recommendation) => recommendation.direction === direction);

  function openForm() {
    setDirection('sent');
    navigation.navigate('Recommend', {});
  }

  return (
    <Screen
      title="Recommendations"
      isScrollable={rows.length === 0}
      footer={
        <Button
          icon={ThumbsUp}
          label="Recommend someone"
          onPress={() => runWithPro('recommendations', openForm)}
        />
      }
    >
      <SegmentedControl<Direction>
        options={DIRECTION_OPTIONS}
        value={direction}
        onChange={setDirection}
      />
      {rows.length > 0 ? (
        <RowList
          key={direction}
          data={rows}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <RecommendationRow recommendation={item} />}
        />
      ) : (
        <EmptyState icon={ThumbsUp} {...EMPTY_TEXTS[direction]}>
          {direction === 'received' && (
            <Button
              variant="secondary"
              icon={ScanLine}
              label="Scan a code"
              onPress={() => navigation.navigate('Scanner')}
            />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
