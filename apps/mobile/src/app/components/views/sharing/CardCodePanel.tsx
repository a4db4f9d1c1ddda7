import { useState } from 'react';
import { AppText } from '../../ui/elements/AppText';
import { QrCode } from '../../ui/elements/QrCode';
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

/** A code for a person without the app. */
export function CardCodePanel({ mode }: { mode: CardCodeMode }) {
  const { text, ...codeFields } = useCardCode(mode);
  const [isChoosingFields, setIsChoosingFields] = useState(false);
  const { codeLabel, caption } = MODE_TEXTS[mode];

  return (
    <>
      <QrCode codes={[text]} accessibilityLabel={codeLabel} />
      <SharedFieldsRow {...codeFields} onPress={() => setIsChoosingFields(true)} />
      <AppText variant="small" tone="muted" isCentered>
        {caption} Once shared, it can’t be updated or taken back.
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
