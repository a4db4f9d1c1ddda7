import { getConnectionId, getRecommendationId } from '@wellmet/core';
import {
  findRecommendationRefusal,
  receiveRecommendation,
} from '../../../../client/recommendations/receive-recommendation';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useRecord } from '../../../hooks/use-records';
import type { ScreenProps } from '../../../navigation/route-params';
import { useAccount } from '../../../providers/contexts';
import { useToast } from '../../../providers/ToastProvider';
import { Button } from '../../ui/buttons/Button';
import { Banner } from '../../ui/elements/Banner';
import { Screen } from '../../ui/layout/Screen';
import { RecommendationContent } from './RecommendationContent';
import { RefusedCodeScreen } from '../shared-records/RefusedCodeScreen';

export function ScannedRecommendationScreen({
  navigation,
  route,
}: ScreenProps<'ScannedRecommendation'>) {
  const { payload } = route.params;
  const account = useAccount();
  const showToast = useToast();
  const savedRecommendation = useRecord('recommendations', getRecommendationId(payload));
  // Returns to the list if the scanner was opened from it, and otherwise replaces this screen.
  const openList = () => navigation.popTo('Recommendations');

  const keepRecommendation = useAsyncAction(
    async () => {
      await receiveRecommendation(account, payload);
      openList();
      showToast({ message: 'Recommendation kept' });
    },
    { senderBlocked: 'This code is from someone you blocked.' },
  );

  const refusal = findRecommendationRefusal(account, payload);
  if (refusal) return <RefusedCodeScreen refusal={refusal} />;

  const isAlreadyKept = savedRecommendation !== undefined && !keepRecommendation.isRunning;
  const action = isAlreadyKept
    ? { label: 'Done', onPress: navigation.goBack }
    : { label: 'Keep recommendation', onPress: keepRecommendation.run };
  return (
    <Screen
      title="Recommendation"
      themeId={payload.subjectCard.themeId}
      footer={<Button {...action} isLoading={keepRecommendation.isRunning} />}
    >
      {isAlreadyKept && <Banner tone="success" title="You already kept this one" />}
      <RecommendationContent
        direction="received"
        reason={payload.reason}
        subjectUserId={payload.subjectUserId}
        subjectCard={payload.subjectCard}
        counterpart={{
          connectionId: getConnectionId(payload.fromUserId),
          savedName: payload.fromName,
        }}
      />
    </Screen>
  );
}
