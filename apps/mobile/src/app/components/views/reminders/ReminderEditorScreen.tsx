import { zodResolver } from '@hookform/resolvers/zod';
import {
  createReminderFormSchema,
  formatCount,
  getSeriesStartMs,
  toReminderFormValues,
  type ReminderFields,
} from '@wellmet/core';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { saveReminders } from '../../../../client/reminders/save-reminders';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useDiscardGuard } from '../../../hooks/use-discard-guard';
import { useRecord } from '../../../hooks/use-records';
import type { ScreenProps } from '../../../navigation/route-params';
import { useAccount } from '../../../providers/contexts';
import { useToast } from '../../../providers/ToastProvider';
import { Button } from '../../ui/buttons/Button';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { FieldFrame } from '../../ui/inputs/FieldFrame';
import { FormTextField } from '../../ui/inputs/FormTextField';
import { Screen } from '../../ui/layout/Screen';
import { DueTimeField } from './DueTimeField';
import { describeRepeat, formatReminderTime } from './format-reminder-time';
import { ReminderPeople } from './ReminderPeople';

const REPEAT_OPTIONS = [
  { value: 'none', label: 'Never' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
] as const;

export function ReminderEditorScreen({ navigation, route }: ScreenProps<'ReminderEditor'>) {
  const { connectionIds, reminderId } = route.params;
  const account = useAccount();
  const { clock, random } = account.services;
  const showToast = useToast();
  const [initialReminder] = useState(useRecord('reminders', reminderId));
  const connections = connectionIds.flatMap((id) => account.records.connections.get(id) ?? []);
  const [targets] = useState(() =>
    connectionIds.map((connectionId) => ({
      connectionId,
      reminderId: reminderId ?? random.createUuid(),
    })),
  );

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createReminderFormSchema(clock.getNowMs, initialReminder)),
    defaultValues: toReminderFormValues(initialReminder, clock.getNowMs()),
    mode: 'onChange',
  });
  const dueTime = useController({ control, name: 'dueMs' });
  const repeat = useController({ control, name: 'repeat' });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  // A monthly series from the 31st stays on the 31st, even while it is due on 28 February.
  const isNewSeries = dueTime.fieldState.isDirty || repeat.fieldState.isDirty;
  const seriesStartMs =
    initialReminder && !isNewSeries ? getSeriesStartMs(initialReminder) : dueTime.field.value;

  function describeResult({ dueAt }: ReminderFields): string {
    if (reminderId) return 'Reminder updated';
    const subject =
      connections.length === 1 ? 'Reminder' : formatCount(connections.length, 'reminder');
    return `${subject} set for ${formatReminderTime(Date.parse(dueAt), clock.getNowMs())}`;
  }

  const saveForm = useAsyncAction(
    async (fields: ReminderFields) => {
      await saveReminders(account, targets, fields, initialReminder);
      disableDiscardGuard();
      navigation.goBack();
      const permission = await account.reminderScheduler.requestPermission();
      showToast(
        permission === 'granted'
          ? { message: describeResult(fields) }
          : {
              message: 'Saved, but notifications are off, so your phone won’t alert you.',
              tone: 'error',
            },
      );
    },
    { connectionDeleted: 'This person is no longer in your connections.' },
  );

  return (
    <Screen
      title={reminderId ? 'Edit reminder' : 'New reminder'}
      themeId={connections.length === 1 ? connections[0]?.cardSnapshot.themeId : undefined}
      footer={
        <Button
          label="Save reminder"
          isLoading={saveForm.isRunning}
          onPress={handleSubmit(saveForm.run)}
        />
      }
    >
      <ReminderPeople connections={connections} />
      <DueTimeField
        dueMs={dueTime.field.value}
        error={dueTime.fieldState.error?.message}
        onChange={dueTime.field.onChange}
      />
      <FieldFrame label="Repeat" hint={describeRepeat(repeat.field.value, seriesStartMs)}>
        <SegmentedControl
          options={REPEAT_OPTIONS}
          value={repeat.field.value}
          onChange={repeat.field.onChange}
        />
      </FieldFrame>
      <FormTextField
        control={control}
        name="note"
        label="Reminder note"
        placeholder="Send the slides"
        multiline
      />
    </Screen>
  );
}
