import { FormTextField } from '../../ui/inputs/FormTextField';
import type { CardFormControl } from './use-card-form';

export function NameFields({ control }: { control: CardFormControl }) {
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="headline"
        label="Headline"
        placeholder="Role, or a few words"
      />
      <FormTextField control={control} name="company" label="Company" autoCapitalize="words" />
    </>
  );
}
