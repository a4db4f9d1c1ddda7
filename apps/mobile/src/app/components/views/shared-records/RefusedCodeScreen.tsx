import { StackActions, useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { Button } from '../../ui/buttons/Button';
import { EmptyState } from '../../ui/elements/EmptyState';
import { Screen } from '../../ui/layout/Screen';

const REFUSALS = {
  senderBlocked: {
    icon: Ban,
    title: 'This code is from someone you blocked',
    message: 'Nothing was saved. You can unblock people in Settings.',
  },
  wrongTarget: {
    icon: UserRoundX,
    title: 'This code is meant for someone else',
    message: 'A recommendation is made for one person. Ask the sender to make one for you.',
  },
};

/** Shows nothing of the code's content. */
export function RefusedCodeScreen({ refusal }: { refusal: keyof typeof REFUSALS }) {
  const navigation = useNavigation();
  return (
    <Screen title="">
      <EmptyState {...REFUSALS[refusal]}>
        <Button
          label="Scan another code"
          onPress={() => navigation.dispatch(StackActions.replace('Scanner'))}
        />
      </EmptyState>
    </Screen>
  );
}
