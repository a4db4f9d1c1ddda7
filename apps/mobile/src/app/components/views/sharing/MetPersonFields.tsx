import type { MetPersonForm } from '@wellmet/core';
import type { Control } from 'react-hook-form';
import { FormTextField } from '../../ui/inputs/FormTextField';
import type { TextFieldProps } from '../../ui/inputs/TextField';

interface FieldProps extends Pick<TextFieldProps, 'autoFocus' | 'hint'> {
  control: Control<MetPersonForm>;
}

export function MetPersonNameField(props: FieldProps) {
  return (
    <FormTextField
      {...props}
      name="displayName"
      label="Name"
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}

export function MetPersonNoteField(props: FieldProps) {
  return (
    <FormTextField
      {...props}
      name="notes"
      label="Notes"
      placeholder="What did you talk about?"
      hint="Only you see this."
      multiline
    />
  );
}
