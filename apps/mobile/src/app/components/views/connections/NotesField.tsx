import { AutosaveField, type AutosaveFieldProps } from './AutosaveField';

export function NotesField(props: Omit<AutosaveFieldProps, 'label'>) {
  return (
    <AutosaveField
      label="Notes"
      placeholder="What did you talk about?"
      hint="Only you see this. Saves as you type."
      multiline
      {...props}
    />
  );
}
