import { useWatch } from 'react-hook-form';
import { ProfileCard } from '../../ui/elements/ProfileCard';
import type { CardFormControl } from './use-card-form';

interface CardPreviewProps {
  control: CardFormControl;
  photoUri?: string;
  photoDataUri?: string;
}

/** Its own component, so that a keystroke renders the preview and not the whole form. */
export function CardPreview({ control, photoUri, photoDataUri }: CardPreviewProps) {
  const card = useWatch({
    control,
    compute: (form) => ({
      ...form,
      displayName: form.displayName.trim() || 'Your name',
      emails: form.emails.map(({ value }) => value).filter(Boolean),
      phones: form.phones.map(({ value }) => value).filter(Boolean),
      socials: form.socials.filter(({ handle }) => handle),
      links: form.links.filter(({ url }) => url),
    }),
  });
  return <ProfileCard card={{ ...card, photoUri }} photoDataUri={photoDataUri} isCompact />;
}
