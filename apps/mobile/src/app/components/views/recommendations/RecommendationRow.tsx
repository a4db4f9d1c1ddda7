import { StackActions, useNavigation } from '@react-navigation/native';
import { getRecommendationCounterpart, type Recommendation } from '@wellmet/core';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../../formatting/dates';
import { spacing } from '../../../theme';
import { AppText } from '../../ui/elements/AppText';
import { Avatar } from '../../ui/elements/Avatar';
import { ListRow } from '../../ui/elements/ListRow';
import { usePerson } from '../shared-records/use-person';

interface RecommendationRowProps {
  recommendation: Recommendation;
  /** On the subject's own screen, the row shows the sender or target instead. */
  isOnSubject?: boolean;
}

export function RecommendationRow({ recommendation, isOnSubject }: RecommendationRowProps) {
  const { id, subjectConnectionId, subjectCard, direction, reason, createdAt } = recommendation;
  const navigation = useNavigation();
  const counterpart = usePerson(getRecommendationCounterpart(recommendation));
  const subject = usePerson({
    connectionId: subjectConnectionId,
    savedName: subjectCard?.displayName,
  });
  const counterpartText = `${direction === 'sent' ? 'To' : 'From'} ${counterpart.card.displayName}`;
  const card = isOnSubject ? counterpart.card : { themeId: subjectCard?.themeId, ...subject.card };
  const [title, subtitle] = isOnSubject
    ? [counterpartText, formatDate(createdAt)]
    : [card.displayName, counterpartText];

  return (
    <ListRow
      aria-label={`${title}. ${subtitle}`}
      accessibilityHint={reason}
      title={title}
      subtitle={subtitle}
      maxLineCount={1}
      leading={<Avatar person={card} />}
      onPress={() =>
        navigation.dispatch(StackActions.push('RecommendationDetail', { recommendationId: id }))
      }
    >
      <AppText variant="small" numberOfLines={2} style={styles.reason}>
        {reason}
      </AppText>
    </ListRow>
  );
}

const styles = StyleSheet.create({ reason: { marginTop: spacing.xs } });
