import { zodResolver } from '@hookform/resolvers/zod';
import { createMeetupFormSchema, type MeetupFormValues } from '@wellmet/core';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { editMeetup } from '../../../../client/connections/edit-meetup';
import { logMeetup } from '../../../../client/connections/log-meetup';
import { getErrorMessage } from '../../../hooks/use-async-action';
import { useRecord } from '../../../hooks/use-records';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { useAccount } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { Banner } from '../../ui/elements/Banner';
import { DateTimeField } from '../../ui/inputs/DateTimeField';
import { FormTextField } from '../../ui/inputs/FormTextField';
import { Sheet } from '../../ui/modals/Sheet';
import { useConfirmedClose } from './use-confirmed-close';

interface MeetupDialogProps {
  connectionId: string;
  /** Edits this meetup instead of logging a new one. */
  meetupId?: string;
  onClose(): void;
}

export function MeetupDialog({ connectionId, meetupId, onClose }: MeetupDialogProps) {
  const account = useAccount();
  const { clock, random } = account.services;
  const requestConfirmation = useConfirm();
  // Fixed for the dialog's lifetime, so that a second tap or a retry logs no second meetup.
  const [id] = useState(() => meetupId ?? random.createUuid());
  const meetup = useRecord('meetups', id);
  const [initialMeetup] = useState(meetup);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(createMeetupFormSchema(clock.getNowMs)),
    defaultValues: { date: new Date(meetup?.date ?? clock.getNowMs()), note: meetup?.note ?? '' },
  });
  const requestClose = useConfirmedClose(formState.isDirty, onClose);
  const writeErrorMessage = formState.errors.root?.message;

  function closeAfterWrite(write: Promise<void>) {
    return write.then(onClose, (error) => setError('root', { message: getErrorMessage(error) }));
  }

  function saveMeetup({ date, note }: MeetupFormValues) {
    const fields = { id, connectionId, date: date.toISOString(), note };
    return closeAfterWrite(
      meetup ? editMeetup(account, fields, initialMeetup) : logMeetup(account, fields),
    );
  }

  async function deleteMeetup() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this meetup?',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await closeAfterWrite(account.records.meetups.delete(id));
  }

  return (
    <Sheet title={meetupId ? 'Edit meetup' : 'Log a meetup'} onClose={requestClose}>
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <DateTimeField
            label="When"
            hasTime
            value={field.value}
            maximumDate={new Date(clock.getNowMs())}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="note"
        label="Meetup note"
        placeholder="Coffee, a call, a talk…"
        multiline
      />
      {writeErrorMessage ? <Banner tone="error" title={writeErrorMessage} /> : null}
      <Button
        label="Save meetup"
        isLoading={formState.isSubmitting}
        onPress={handleSubmit(saveMeetup)}
      />
      {meetupId ? <Button variant="danger" label="Delete meetup" onPress={deleteMeetup} /> : null}
    </Sheet>
  );
}
