import { getConnectionId, type Connection } from '../connections/connection';
import { getLinkKey } from '../contacts/contact-keys';
import { hasCommonIdentifier } from '../contacts/contact-matcher';
import { areNamesCompatible, getNameKey } from '../contacts/contact-name';
import type { CardFields } from '../profile/profile';
import type { Recommendation, SubjectCard } from './recommendation';

/** The sender of a received recommendation, or the target of a sent one. */
export function getRecommendationCounterpart(recommendation: Recommendation): {
  connectionId: string | undefined;
  savedName: string | undefined;
} {
  const { direction, toConnectionId, toName, fromUserId, fromName } = recommendation;
  return direction === 'sent'
    ? { connectionId: toConnectionId, savedName: toName }
    : { connectionId: fromUserId && getConnectionId(fromUserId), savedName: fromName };
}

/** Computed on reading, so a recommendation attaches however and whenever the person is added. */
export function isRecommendationSubject(
  { subjectConnectionId, subjectUserId, subjectCard, isLinkManual }: Recommendation,
  connection: Connection,
): boolean {
  if (connection.id === subjectConnectionId) return true;
  const isOtherUser = subjectUserId !== undefined && connection.peerUserId !== undefined;
  if (isOtherUser || isLinkManual || !subjectCard) return false;
  return isCardOfSamePerson(subjectCard, connection.cardSnapshot);
}

export function findRecommendationSubject(
  recommendation: Recommendation,
  connections: readonly Connection[],
): Connection | undefined {
  return (
    connections.find(({ id }) => id === recommendation.subjectConnectionId) ??
    connections.find((connection) => isRecommendationSubject(recommendation, connection))
  );
}

/** The recommendations whose subject, sender or target is `connection`. */
export function findConnectionRecommendations(
  recommendations: readonly Recommendation[],
  connection: Connection,
): Recommendation[] {
  return recommendations.filter(
    (recommendation) =>
      isRecommendationSubject(recommendation, connection) ||
      getRecommendationCounterpart(recommendation).connectionId === connection.id,
  );
}

/** A name alone never matches: it would credit a namesake with another person's recommendation. */
function isCardOfSamePerson(subject: SubjectCard, card: CardFields): boolean {
  if (!areNamesCompatible(subject.displayName, card.displayName)) return false;
  if (hasCommonIdentifier(subject, card)) return true;
  if (getNameKey(subject.displayName) !== getNameKey(card.displayName)) return false;

  const linkKeys = subject.links.map(({ url }) => getLinkKey(url));
  const companyKey = getNameKey(subject.company ?? '');
  return (
    card.links.some(({ url }) => linkKeys.includes(getLinkKey(url))) ||
    (companyKey !== '' && companyKey === getNameKey(card.company ?? ''))
  );
}
