import { zodResolver } from '@hookform/resolvers/zod';
import { createEventFormSchema, toEventFormValues, type EventFields } from '@wellmet/core';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { createEvent, updateEvent } from '../../../../client/events/edit-event';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useDiscardGuard } from '../../../hooks/use-discard-guard';
import { useRecord } from '../../../hooks/use-records';
import type { ScreenProps } from '../../../navigation/route-params';
import { useAccount } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { DateTimeField } from '../../ui/inputs/DateTimeField';
import { FormTextField } from '../../ui/inputs/FormTextField';
import { Screen } from '../../ui/layout/Screen';
import { OverlapNotice } from './OverlapNotice';

const ERROR_MESSAGES = { eventDeleted: 'This event was deleted on another phone.' };

export function EventEditorScreen({ navigation, route }: ScreenProps<'EventEditor'>) {
  const eventId = route.params?.eventId;
  const account = useAccount();
  const { clock } = account.services;
  const [initialEvent] = useState(useRecord('events', eventId));

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createEventFormSchema(clock.getNowMs, initialEvent)),
    defaultValues: toEventFormValues(initialEvent, clock.getNowMs()),
    mode: 'onChange',
  });
  const start = useController({ control, name: 'startMs', rules: { deps: 'endMs' } }).field;
  const { field: end, fieldState: endState } = useController({ control, name: 'endMs' });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);
  const newEventLabel = start.value > clock.getNowMs() ? 'Schedule event' : 'Start event';

  /** A start past the end moves the end too, and keeps the duration. */
  function changeStart(date: Date) {
    if (date.getTime() >= end.value) end.onChange(end.value + date.getTime() - start.value);
    start.onChange(date.getTime());
  }

  const save = useAsyncAction(async (fields: EventFields) => {
    if (eventId) {
      await updateEvent(account, eventId, fields, initialEvent);
      disableDiscardGuard();
      navigation.goBack();
    } else {
      const createdEventId = await createEvent(account, fields);
      disableDiscardGuard();
      navigation.replace('EventDetail', { eventId: createdEventId });
    }
  }, ERROR_MESSAGES);

  return (
    <Screen
      title={eventId ? 'Edit event' : 'New event'}
      footer={
        <Button
          label={eventId ? 'Save event' : newEventLabel}
          isLoading={save.isRunning}
          onPress={handleSubmit(save.run)}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label="Event name"
        placeholder="Expo Day"
        hint="Everyone you meet there gets this tag."
        autoCapitalize="words"
        autoFocus={!eventId}
        returnKeyType="done"
      />
      <DateTimeField label="Start" hasTime value={new Date(start.value)} onChange={changeStart} />
      <DateTimeField
        label="End"
        hasTime
        value={new Date(end.value)}
        error={endState.error?.message}
        onChange={(date) => end.onChange(date.getTime())}
      />
      <OverlapNotice editedEventId={eventId} startMs={start.value} endMs={end.value} />
    </Screen>
  );
}
