import type { Recommendation, SubjectCard } from '@wellmet/core';
import { Banner } from '../../ui/elements/Banner';
import { ProfileCard } from '../../ui/elements/ProfileCard';
import { useIsBlocked } from '../blocking/use-is-blocked';
import { PersonQuote } from '../shared-records/PersonQuote';
import type { PersonReference } from '../shared-records/use-person';

interface RecommendationContentProps extends Pick<
  Recommendation,
  'direction' | 'reason' | 'subjectUserId'
> {
  counterpart: PersonReference;
  subjectCard: SubjectCard | undefined;
}

/** Who vouches, why, and for whom. The reason comes first, because a card can fill the screen. */
export function RecommendationContent({
  direction,
  reason,
  subjectUserId,
  subjectCard,
  counterpart,
}: RecommendationContentProps) {
  const isSubjectBlocked = useIsBlocked(subjectUserId ?? '');
  const subjectName = subjectCard?.displayName ?? 'someone';
  const caption =
    direction === 'received' ? `Vouches for ${subjectName}` : `You vouch for ${subjectName}`;

  return (
    <>
      {isSubjectBlocked && <Banner tone="warning" title={`You blocked ${subjectName}`} />}
      <PersonQuote {...counterpart} caption={caption} quote={reason} />
      {subjectCard && <ProfileCard card={subjectCard} />}
    </>
  );
}
