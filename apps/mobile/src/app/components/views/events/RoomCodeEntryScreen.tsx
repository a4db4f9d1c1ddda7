import { zodResolver } from '@hookform/resolvers/zod';
import { roomCodeFormSchema } from '@wellmet/core';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useForm } from 'react-hook-form';
import { fetchRoom } from '../../../../client/events/room-membership';
import { getErrorMessage } from '../../../hooks/use-async-action';
import type { ScreenProps } from '../../../navigation/route-params';
import { useAccount } from '../../../providers/contexts';
import { Button } from '../../ui/buttons/Button';
import { FormTextField } from '../../ui/inputs/FormTextField';
import { Screen } from '../../ui/layout/Screen';
import { ReauthenticationCard } from '../sign-in/ReauthenticationCard';

const ERROR_MESSAGES = {
  roomNotFound: 'No room has that code. Check it, or scan the room’s QR code.',
  'permission-denied':
    'Wellmet couldn’t confirm that you have Pro. Check your subscription in Settings.',
};

export function RoomCodeEntryScreen({ navigation }: ScreenProps<'RoomCodeEntry'>) {
  const account = useAccount();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(roomCodeFormSchema),
    defaultValues: { roomId: '' },
  });

  const findRoom = handleSubmit(async ({ roomId }) => {
    try {
      const payload = await fetchRoom(account, roomId);
      // The user may have left during the request.
      if (navigation.isFocused()) navigation.replace('ScannedRoom', { payload });
    } catch (error) {
      setError('roomId', { message: getErrorMessage(error, ERROR_MESSAGES) });
    }
  });

  return (
    <Screen
      title="Join a room"
      footer={<Button label="Find room" isLoading={formState.isSubmitting} onPress={findRoom} />}
    >
      <ReauthenticationCard />
      <FormTextField
        control={control}
        name="roomId"
        label="Room code"
        placeholder="XXXXX-XXXXX"
        hint="Ask anyone who is already in the room."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        keyboardType="ascii-capable"
        returnKeyType="go"
        onSubmitEditing={() => findRoom()}
      />
      <Button
        variant="secondary"
        icon={ScanLine}
        label="Scan the code instead"
        onPress={() => navigation.replace('Scanner')}
      />
    </Screen>
  );
}
