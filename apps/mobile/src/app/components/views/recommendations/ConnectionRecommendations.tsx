import {
  findConnectionRecommendations,
  isRecommendationSubject,
  sortRecommendations,
  type Connection,
} from '@wellmet/core';
import { useMemo } from 'react';
import { useRecords } from '../../../hooks/use-records';
import { Section } from '../../ui/layout/Section';
import { RecommendationRow } from './RecommendationRow';

export function ConnectionRecommendations({ connection }: { connection: Connection }) {
  const allRecommendations = useRecords('recommendations');
  const recommendations = useMemo(
    () => sortRecommendations(findConnectionRecommendations(allRecommendations, connection)),
    [allRecommendations, connection],
  );

  if (recommendations.length === 0) return null;
  return (
    <Section title="Recommendations">
      {recommendations.map((recommendation) => (
        <RecommendationRow
          key={recommendation.id}
          recommendation={recommendation}
          isOnSubject={isRecommendationSubject(recommendation, connection)}
        />
      ))}
    </Section>
  );
}
