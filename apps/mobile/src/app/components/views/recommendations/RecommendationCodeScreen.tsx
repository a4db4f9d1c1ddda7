import { getConnectionId } from '@wellmet/core';
import type { ScreenProps } from '../../../navigation/route-params';
import { Button } from '../../ui/buttons/Button';
import { Screen } from '../../ui/layout/Screen';
import { PayloadCode } from '../shared-records/PayloadCode';
import { usePerson } from '../shared-records/use-person';

export function RecommendationCodeScreen({ navigation, route }: ScreenProps<'RecommendationCode'>) {
  const { payload } = route.params;
  const target = usePerson({ connectionId: getConnectionId(payload.toUserId), savedName: 'them' });

  return (
    <Screen
      title="Recommend"
      themeId={payload.subjectCard.themeId}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <PayloadCode
        payload={payload}
        title={payload.subjectCard.displayName}
        instruction={`Ask ${target.card.displayName} to scan this.`}
      />
    </Screen>
  );
}
