import { useNavigation } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { Button } from '../../ui/buttons/Button';
import { AppText } from '../../ui/elements/AppText';
import { QrCode } from '../../ui/elements/QrCode';
import { SharedFieldsRow } from './SharedFieldsRow';
import { SharedFieldsSheet } from './SharedFieldsSheet';
import { useCardCode, type CardCodeMode } from './use-card-code';

const MODE_TEXTS = {
  invite: {
    codeLabel: 'Your invite code',
    caption: 'Any phone camera opens your card. They don’t need Wellmet.',
    warning: 'Once shared, an invite can’t be updated or taken back.',
  },
  vcard: {
    codeLabel: 'Your contact code',
    caption: 'Any phone camera saves you as a contact. No app, no signal needed.',
    warning: 'Once saved, a contact can’t be updated or taken back.',
  },
};

/** A code for a person without the app. */
export function CardCodePanel({ mode }: { mode: CardCodeMode }) {
  const navigation = useNavigation();
  const { text, ...codeFields } = useCardCode(mode);
  const [isChoosingFields, setIsChoosingFields] = useState(false);
  const { codeLabel, caption, warning } = MODE_TEXTS[mode];

  return (
    <>
      <QrCode codes={[text]} accessibilityLabel={codeLabel} />
      <AppText variant="small" isCentered>
        {caption}
      </AppText>
      <SharedFieldsRow {...codeFields} onPress={() => setIsChoosingFields(true)} />
      <Button
        label="Add who you met"
        icon={UserRoundPlus}
        onPress={() => navigation.navigate('MetPerson')}
      />
      <AppText variant="caption" tone="muted" isCentered>
        {warning}
      </AppText>
      {isChoosingFields && (
        <SharedFieldsSheet
          omittedFields={codeFields.omittedFields}
          onClose={() => setIsChoosingFields(false)}
        />
      )}
    </>
  );
}
