import { findRecommendationSubject, getRecommendationCounterpart } from '@wellmet/core';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { getSentPayload } from '../../../../client/recommendations/send-recommendation';
import { formatDate } from '../../../formatting/dates';
import { useRecord, useRecords } from '../../../hooks/use-records';
import type { ScreenProps } from '../../../navigation/route-params';
import { useAccount } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { AppText } from '../../ui/elements/AppText';
import { ListRow } from '../../ui/elements/ListRow';
import { RowGroup } from '../../ui/elements/RowGroup';
import { Screen } from '../../ui/layout/Screen';
import { useProGate } from '../billing/use-pro-gate';
import { DeletedRecordScreen } from '../shared-records/DeletedRecordScreen';
import { RecommendationContent } from './RecommendationContent';
import { SubjectRows } from './SubjectRows';
import { useDeleteRecord } from '../shared-records/use-delete-record';

export function RecommendationDetailScreen({
  navigation,
  route,
}: ScreenProps<'RecommendationDetail'>) {
  const { recommendationId } = route.params;
  const account = useAccount();
  const runWithPro = useProGate();
  const recommendation = useRecord('recommendations', recommendationId);
  const target = useRecord('connections', recommendation?.toConnectionId);
  const connections = useRecords('connections');
  const subject = useMemo(
    () => recommendation && findRecommendationSubject(recommendation, connections),
    [recommendation, connections],
  );
  const deleteRecommendation = useDeleteRecord('recommendations', recommendationId, {
    title: 'Delete this recommendation?',
    message: 'Only your copy is deleted. Your connections stay as they are.',
  });

  if (!recommendation) {
    return (
      <DeletedRecordScreen
        title="This recommendation was deleted"
        isDeleting={deleteRecommendation.isRunning}
      />
    );
  }
  const { direction, reason, subjectUserId, subjectCard = subject?.cardSnapshot } = recommendation;
  const payload = getSentPayload(account, recommendation, target);
  const codeButton = payload && (
    <Button
      icon={QrCodeIcon}
      label="Show code"
      onPress={() =>
        runWithPro('recommendations', () => navigation.navigate('RecommendationCode', { payload }))
      }
    />
  );

  return (
    <Screen title="Recommendation" themeId={subjectCard?.themeId} footer={codeButton}>
      <RecommendationContent
        direction={direction}
        reason={reason}
        subjectUserId={subjectUserId}
        subjectCard={subjectCard && { ...subjectCard, photoUri: subject?.cardSnapshot.photoUri }}
        counterpart={getRecommendationCounterpart(recommendation)}
      />
      <RowGroup>
        <SubjectRows recommendation={recommendation} subject={subject} />
        <ListRow icon={Trash} title="Delete" isDestructive onPress={deleteRecommendation.run} />
      </RowGroup>
      <AppText variant="caption" tone="muted" isCentered>
        Recommended on {formatDate(recommendation.createdAt)}
      </AppText>
    </Screen>
  );
}
