import { zodResolver } from '@hookform/resolvers/zod';
import { getConnectionId, reportFormSchema, type ReportFields } from '@wellmet/core';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useDiscardGuard } from '../../../hooks/use-discard-guard';
import { useRecord } from '../../../hooks/use-records';
import type { ScreenProps } from '../../../navigation/route-params';
import { useAccount } from '../../../providers/contexts';
import { spacing } from '../../../theme';
import { Button } from '../../ui/buttons/Button';
import { AppText } from '../../ui/elements/AppText';
import { Avatar } from '../../ui/elements/Avatar';
import { FormTextField } from '../../ui/inputs/FormTextField';
import { Screen } from '../../ui/layout/Screen';
import { ReasonPicker } from './ReasonPicker';
import { useBlockOffer } from './use-block-offer';

const ERROR_MESSAGES = {
  reportRefused: 'That report wasn’t accepted. Update Wellmet and try again.',
};

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>) {
  const { peerUserId, displayName } = route.params;
  const account = useAccount();
  const offerBlock = useBlockOffer(peerUserId, displayName);
  const card = useRecord('connections', getConnectionId(peerUserId))?.cardSnapshot;

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { text: '' },
    mode: 'onChange',
  });
  const reason = useController({ control, name: 'reason' });
  const disableDiscardGuard = useDiscardGuard(
    Boolean(formState.dirtyFields.text) && !formState.isSubmitting,
  );

  function closeScreen() {
    disableDiscardGuard();
    // The user may have left during the request.
    if (navigation.isFocused()) navigation.goBack();
  }

  const send = useAsyncAction(async (fields: ReportFields) => {
    const id = account.services.random.createUuid();
    const outcome = await account.reportOutbox.submitReport({
      ...fields,
      id,
      reportedUserId: peerUserId,
    });
    // The offer comes first: the screen below can be Scan Confirm, with its camera on this person.
    await offerBlock(outcome).finally(closeScreen);
  }, ERROR_MESSAGES);

  return (
    <Screen
      title="Report"
      footer={
        <Button label="Send report" isLoading={send.isRunning} onPress={handleSubmit(send.run)} />
      }
    >
      <View style={styles.person}>
        <Avatar person={card ?? { displayName }} />
        <View style={styles.personText}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {displayName}
          </AppText>
          <AppText variant="small" tone="muted">
            They won’t see your report.
          </AppText>
        </View>
      </View>
      <ReasonPicker
        selectedReason={reason.field.value}
        error={reason.fieldState.error?.message}
        onSelect={reason.field.onChange}
      />
      <FormTextField
        control={control}
        name="text"
        label="Details (optional)"
        placeholder="What happened?"
        hint="Wellmet receives this, the reason, and which two accounts it concerns. Your notes are never included."
        multiline
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  personText: { flex: 1 },
});
