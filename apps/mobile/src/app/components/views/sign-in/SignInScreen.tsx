import Bluetooth from 'lucide-react-native/icons/bluetooth';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SignInProvider } from '../../../../client/services/platform-sign-in';
import { useAnnouncement } from '../../../hooks/use-announcement';
import { useAppSession } from '../../../providers/contexts';
import { spacing } from '../../../theme';
import { Checkbox } from '../../ui/controls/Checkbox';
import { AppText } from '../../ui/elements/AppText';
import { IconBadge } from '../../ui/elements/IconBadge';
import { LogoMark } from '../../ui/elements/LogoMark';
import { Screen } from '../../ui/layout/Screen';
import { SignInButtons } from './SignInButtons';

const AGE_ERROR_MESSAGE = 'Wellmet is for adults. Confirm your age to continue.';

const BENEFITS = [
  { icon: Bluetooth, text: 'Swap cards in seconds, even with no signal' },
  { icon: NotebookPen, text: 'Remember where you met and what you talked about' },
  { icon: ShieldCheck, text: 'Kept on your phone. No ads, no tracking' },
];

export function SignInScreen() {
  const session = useAppSession();
  const [isAdult, setIsAdult] = useState(false);
  const [hasAttemptedSignIn, setHasAttemptedSignIn] = useState(false);
  const ageError = hasAttemptedSignIn && !isAdult ? AGE_ERROR_MESSAGE : undefined;
  useAnnouncement(ageError);

  async function signIn(provider: SignInProvider) {
    setHasAttemptedSignIn(true);
    if (isAdult) await session.signIn(provider);
  }

  const footer = (
    <>
      <View style={styles.ageConfirmation}>
        <Checkbox label="I am 18 or older" isChecked={isAdult} onChange={setIsAdult} />
        {ageError && (
          <AppText role="alert" variant="small" tone="error" isCentered>
            {ageError}
          </AppText>
        )}
      </View>
      <SignInButtons onSignIn={signIn} />
    </>
  );

  return (
    <Screen footer={footer}>
      <View style={styles.content}>
        <View style={styles.brand}>
          <LogoMark size={80} />
          <AppText role="heading" variant="display">
            Wellmet
          </AppText>
          <AppText tone="muted" isCentered>
            Meet once. Stay in touch.
          </AppText>
        </View>
        <View style={styles.benefits}>
          {BENEFITS.map(({ icon, text }) => (
            <View key={text} style={styles.benefit}>
              <IconBadge icon={icon} />
              <AppText variant="small" style={styles.benefitText}>
                {text}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
  brand: { alignItems: 'center', gap: spacing.sm },
  benefits: { gap: spacing.lg, width: '100%', maxWidth: 280 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flex: 1 },
  ageConfirmation: { alignItems: 'center' },
});
