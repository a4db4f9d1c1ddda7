import { isFieldChosen, listSharedFields, setFieldChoice, type SharedField } from '@wellmet/core';
import { useState } from 'react';
import { SHARED_FIELD_CHOICES } from '../../../../client/sharing/sharing-preferences';
import { getErrorMessage } from '../../../hooks/use-async-action';
import { useLocalValue, useOwnProfile } from '../../../hooks/use-records';
import { useAccount } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { SwitchRow } from '../../ui/controls/SwitchRow';
import { AppText } from '../../ui/elements/AppText';
import { RowGroup } from '../../ui/elements/RowGroup';
import { Sheet } from '../../ui/modals/Sheet';

interface SharedFieldsSheetProps {
  /** The chosen fields that the code on screen has no room for. */
  omittedFields?: readonly SharedField[];
  onClose(): void;
}

export function SharedFieldsSheet({ omittedFields = [], onClose }: SharedFieldsSheetProps) {
  const { localValues } = useAccount();
  const profile = useOwnProfile();
  const choices = useLocalValue(SHARED_FIELD_CHOICES);
  const [failure, setFailure] = useState<{ key: string; message: string }>();
  const fields = listSharedFields(profile);

  // Not useAsyncAction, which would drop a tap on a second switch while the first is being saved.
  function chooseField(key: string, isChosen: boolean) {
    setFailure(undefined);
    localValues
      .update(SHARED_FIELD_CHOICES, (latest) => setFieldChoice(profile, latest, key, isChosen))
      .catch((error) => setFailure({ key, message: getErrorMessage(error) }));
  }

  return (
    <Sheet title="What you share" onClose={onClose}>
      <AppText variant="small" tone="muted">
        {fields.length === 0
          ? 'Your card has only your name so far. Edit it from Profile to share more.'
          : 'For your invite, contact code and wallet pass. A swap always sends your whole card.'}
      </AppText>
      {fields.length > 0 && (
        <RowGroup>
          {fields.map((field) => (
            <SwitchRow
              key={field.key}
              title={field.label}
              subtitle={field.kind === 'photo' ? 'Only in the contact file' : field.text}
              maxLineCount={2}
              isOn={isFieldChosen(field, choices)}
              onChange={(isOn) => chooseField(field.key, isOn)}
            >
              {omittedFields.some(({ key }) => key === field.key) && (
                <AppText variant="caption" tone="warning">
                  No room in this code
                </AppText>
              )}
              {failure?.key === field.key && (
                <AppText role="alert" variant="caption" tone="error">
                  {failure.message}
                </AppText>
              )}
            </SwitchRow>
          ))}
        </RowGroup>
      )}
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
