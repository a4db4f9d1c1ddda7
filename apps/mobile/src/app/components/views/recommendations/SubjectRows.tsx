import { StackActions, useNavigation } from '@react-navigation/native';
import type { Connection, Recommendation } from '@wellmet/core';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { linkRecommendation } from '../../../../client/recommendations/link-recommendation';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useAccount } from '../../../providers/contexts';
import { ListRow } from '../../ui/elements/ListRow';

interface SubjectRowsProps {
  recommendation: Recommendation;
  subject: Connection | undefined;
}

/** Opens the recommended person's connection, or lets the user say which connection that is. */
export function SubjectRows({ recommendation, subject }: SubjectRowsProps) {
  const { id: recommendationId, direction, subjectUserId } = recommendation;
  const navigation = useNavigation();
  const account = useAccount();
  const unlinkSubject = useAsyncAction(() =>
    linkRecommendation(account, recommendationId, undefined),
  );
  // A user id identifies one connection, so only a subject without one can be linked.
  const isLinkable = direction === 'received' && subjectUserId === undefined;

  return (
    <>
      {subject && (
        <ListRow
          icon={UserRoundCheck}
          title="You’ve met"
          subtitle={subject.cardSnapshot.displayName}
          hasChevron
          onPress={() =>
            navigation.dispatch(StackActions.push('ConnectionDetail', { connectionId: subject.id }))
          }
        />
      )}
      {isLinkable && subject && (
        <ListRow icon={Unlink} title="Not this person" onPress={unlinkSubject.run} />
      )}
      {isLinkable && !subject && (
        <ListRow
          icon={Link}
          title="I’ve met them"
          hasChevron
          onPress={() => navigation.navigate('LinkRecommendation', { recommendationId })}
        />
      )}
    </>
  );
}
