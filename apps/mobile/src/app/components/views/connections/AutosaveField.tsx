import { CONNECTION_TEXT_SCHEMAS } from '@wellmet/core';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { TextAutosave } from '../../../../client/connections/text-autosave';
import { spacing } from '../../../theme';
import { Button } from '../../ui/buttons/Button';
import { TextField, type TextFieldProps } from '../../ui/inputs/TextField';

const SAVE_FAILED_MESSAGE = 'This isn’t saved yet. Free up some space on your phone.';

export interface AutosaveFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error'
> {
  autosave: TextAutosave;
}

export function AutosaveField({ autosave, hint, ...textFieldProps }: AutosaveFieldProps) {
  const { text, status } = useStore(autosave.store);
  const limitIssue = CONNECTION_TEXT_SCHEMAS[autosave.field].safeParse(text).error?.issues[0];
  const limitMessage = limitIssue && `${limitIssue.message} It stays a draft until you shorten it.`;

  return (
    <View style={styles.field}>
      <TextField
        {...textFieldProps}
        value={text}
        hint={hint && status === 'saved' ? 'Saved' : hint}
        error={status === 'failed' ? SAVE_FAILED_MESSAGE : limitMessage}
        onChangeText={autosave.setText}
        onBlur={autosave.flush}
      />
      {status === 'failed' && (
        <Button variant="secondary" icon={RotateCw} label="Save again" onPress={autosave.flush} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
