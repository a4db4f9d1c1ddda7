import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../../hooks/use-is-online';
import { spacing } from '../../../theme';
import { Button } from '../../ui/buttons/Button';
import { AppText } from '../../ui/elements/AppText';
import { QrCode } from '../../ui/elements/QrCode';
import { CardCodeNotes } from './CardCodeNotes';
import { SharedFieldsRow } from './SharedFieldsRow';
import { SharedFieldsSheet } from './SharedFieldsSheet';
import { useCardCode, type CardCodeMode } from './use-card-code';

const MODE_TEXTS = {
  invite: {
    codeLabel: 'Your invite code',
    caption: 'Any phone camera opens your card, with no app.',
  },
  vcard: {
    codeLabel: 'Your contact code',
    caption: 'Any phone camera saves you as a contact, with no app or signal.',
  },
};

interface CardCodePanelProps {
  mode: CardCodeMode;
  onShowContactCode(): void;
}

/** A code for a person without the app. */
export function CardCodePanel({ mode, onShowContactCode }: CardCodePanelProps) {
  const isOnline = useIsOnline();
  const code = useCardCode(mode);
  const [isChoosingFields, setIsChoosingFields] = useState(false);
  const { codeLabel, caption } = MODE_TEXTS[mode];

  return (
    <>
      <View style={styles.code}>
        <QrCode codes={[code.text]} accessibilityLabel={codeLabel} />
        {mode === 'invite' && !isOnline && (
          <Button
            variant="secondary"
            icon={WifiOff}
            label="No signal? Use Contact"
            onPress={onShowContactCode}
          />
        )}
        <CardCodeNotes code={code} />
      </View>
      <SharedFieldsRow
        includedFields={code.includedFields}
        onPress={() => setIsChoosingFields(true)}
      />
      <AppText variant="small" tone="muted" isCentered>
        {caption}
      </AppText>
      {isChoosingFields && (
        <SharedFieldsSheet
          omittedFields={code.omittedFields}
          onClose={() => setIsChoosingFields(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ code: { gap: spacing.xs } });
