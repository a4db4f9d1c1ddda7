import { toCardFields, type Contact, type MetPersonForm } from '@wellmet/core';
import { useWatch, type Control } from 'react-hook-form';
import { ProfileCard } from '../../ui/elements/ProfileCard';

interface ScannedCardPreviewProps {
  contact: Contact;
  control: Control<MetPersonForm>;
}

/** Follows the name field, so that a keystroke renders the card and not the whole screen. */
export function ScannedCardPreview({ contact, control }: ScannedCardPreviewProps) {
  const displayName = useWatch({ control, name: 'displayName' }).trim() || 'Their name';
  return <ProfileCard card={{ ...toCardFields(contact), displayName }} />;
}
