import { zodResolver } from '@hookform/resolvers/zod';
import { isRecommendationTarget, recommendationFormSchema } from '@wellmet/core';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { sendRecommendation } from '../../../../client/recommendations/send-recommendation';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useDiscardGuard } from '../../../hooks/use-discard-guard';
import type { ScreenProps } from '../../../navigation/route-params';
import { useAccount } from '../../../providers/contexts';
import { Button, type ButtonAction } from '../../ui/buttons/Button';
import { FormTextField } from '../../ui/inputs/FormTextField';
import { Screen } from '../../ui/layout/Screen';
import { useVisibleConnections } from '../connections/use-visible-connections';
import { PersonField } from './PersonField';
import type { RecommendSelection } from './route-params';

export function RecommendScreen({ navigation, route }: ScreenProps<'Recommend'>) {
  const selection = route.params;
  const account = useAccount();
  const connections = useVisibleConnections();
  const subject = connections.find(({ id }) => id === selection.subjectId);
  const target = connections
    .filter((connection) => isRecommendationTarget(connection, selection.subjectId))
    .find(({ id }) => id === selection.targetId);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(recommendationFormSchema),
    defaultValues: { reason: '' },
    mode: 'onChange',
  });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  const showCode = useAsyncAction(async ({ reason }: { reason: string }) => {
    if (!subject || !target) return;
    const payload = await sendRecommendation(account, { subject, target, reason });
    disableDiscardGuard();
    Keyboard.dismiss();
    navigation.replace('RecommendationCode', { payload });
  });

  function openPicker(field: keyof RecommendSelection) {
    Keyboard.dismiss();
    navigation.navigate('RecommendPicker', { field, selection });
  }

  function getNextAction(): ButtonAction {
    if (!subject) return { label: 'Pick who to vouch for', onPress: () => openPicker('subjectId') };
    if (!target) return { label: 'Pick who gets it', onPress: () => openPicker('targetId') };
    return { label: 'Show code', icon: QrCodeIcon, onPress: handleSubmit(showCode.run) };
  }

  return (
    <Screen
      title="Recommend"
      themeId={subject?.cardSnapshot.themeId}
      footer={<Button {...getNextAction()} isLoading={showCode.isRunning} />}
    >
      <PersonField
        label="You vouch for"
        connection={subject}
        onPress={() => openPicker('subjectId')}
      />
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="What makes them worth meeting?"
        multiline
      />
      <PersonField
        label="Send to"
        hint="They get the name, headline, company and public links, with your reason. Phone numbers, emails, and your notes and tags stay with you."
        connection={target}
        onPress={() => openPicker('targetId')}
      />
    </Screen>
  );
}
