import type { CardFieldName, Connection } from '@wellmet/core';
import Ban from 'lucide-react-native/icons/ban';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {
  CARD_CHANGES,
  dismissCardChange,
  KEY_CHANGES,
} from '../../../../client/exchange/card-notices';
import { formatDate } from '../../../formatting/dates';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useLocalValue, useRecord } from '../../../hooks/use-records';
import { useAccount } from '../../../providers/contexts';
import { Banner } from '../../ui/elements/Banner';
import { KeyChangeConsent } from './KeyChangeConsent';

const FIELD_LABELS: Record<CardFieldName, string> = {
  displayName: 'name',
  headline: 'headline',
  company: 'company',
  message: 'message',
  emails: 'email',
  phones: 'phone',
  links: 'links',
  socials: 'socials',
  themeId: 'theme',
  photo: 'photo',
};

/** Says that the card changed, asks whether it may, or says why it no longer does. */
export function CardChangedNotice({ connection }: { connection: Connection }) {
  const account = useAccount();
  const isForConnection = ({ connectionId }: { connectionId: string }) =>
    connectionId === connection.id;
  const keyChange = useLocalValue(KEY_CHANGES).find(isForConnection);
  const cardChange = useLocalValue(CARD_CHANGES).find(isForConnection);
  const block = useRecord('blocks', connection.id);
  const dismiss = useAsyncAction(() => dismissCardChange(account, connection.id));

  if (block) {
    return (
      <Banner
        icon={Ban}
        title="You blocked this person"
        message="Their card no longer updates. Your notes are kept."
      />
    );
  }
  // The key closes an open review when a later card replaces the one that the user is reading.
  if (keyChange) {
    return (
      <KeyChangeConsent key={keyChange.receivedAt} connection={connection} keyChange={keyChange} />
    );
  }
  if (!cardChange) return null;

  const fieldList = cardChange.fieldNames.map((name) => FIELD_LABELS[name]).join(', ');
  return (
    <Banner
      icon={Sparkles}
      title={`Card updated ${formatDate(cardChange.changedAt)}`}
      message={`Changed: ${fieldList}.`}
      action={{ label: 'Got it', onPress: dismiss.run }}
    />
  );
}
