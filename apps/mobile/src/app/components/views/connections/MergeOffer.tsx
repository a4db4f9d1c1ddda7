import { useNavigation } from '@react-navigation/native';
import type { Connection } from '@wellmet/core';
import Merge from 'lucide-react-native/icons/merge';
import { mergeConnections, type MergePair } from '../../../../client/connections/merge-connections';
import { declineMerge } from '../../../../client/connections/merge-offers';
import { flushAutosaves, type TextAutosave } from '../../../../client/connections/text-autosave';
import { formatDate } from '../../../formatting/dates';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useRecord } from '../../../hooks/use-records';
import type { ScreenProps } from '../../../navigation/route-params';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { useAccount } from '../../../providers/contexts';
import { useToast } from '../../../providers/ToastProvider';
import { Banner } from '../../ui/elements/Banner';
import { useMergeOffer } from './use-merge-offer';

interface MergeOfferProps {
  connection: Connection;
  /** The screen's open fields, which are saved before the merge. */
  autosaves: readonly TextAutosave[];
}

export function MergeOffer({ connection, autosaves }: MergeOfferProps) {
  const account = useAccount();
  const navigation = useNavigation<ScreenProps<'ConnectionDetail'>['navigation']>();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const offeredPair = useMergeOffer(connection);
  const target = useRecord('connections', offeredPair?.targetId);
  const source = useRecord('connections', offeredPair?.sourceId);

  const declineOffer = useAsyncAction((pair: MergePair) => declineMerge(account, pair));
  const acceptOffer = useAsyncAction(async (pair: MergePair) => {
    const isConfirmed = await requestConfirmation({
      title: 'Merge into one person?',
      message:
        'You keep their own card, with your notes, tags, meetups and reminders from both. This can’t be undone.',
      confirmLabel: 'Merge',
    });
    if (!isConfirmed) return;
    if (!(await flushAutosaves(autosaves))) {
      return showToast({ message: 'Save what you typed first, then merge.', tone: 'error' });
    }
    // Leaves the source before it is deleted.
    navigation.setParams({ connectionId: pair.targetId });
    const { hasOverflow } = await mergeConnections(account, pair);
    showToast({ message: hasOverflow ? 'Merged. What didn’t fit is under Meetups.' : 'Merged' });
  });

  if (!offeredPair || !target || !source) return null;
  const otherCard =
    connection.id === target.id
      ? `You saved ${source.cardSnapshot.displayName} on ${formatDate(source.createdAt)}`
      : `You swapped cards with ${target.cardSnapshot.displayName}`;

  return (
    <Banner
      icon={Merge}
      title="Same person?"
      message={`${otherCard}, and the contact details match.`}
      action={{
        label: 'Merge',
        isLoading: acceptOffer.isRunning,
        onPress: () => acceptOffer.run(offeredPair),
      }}
      secondaryAction={{ label: 'Keep both', onPress: () => declineOffer.run(offeredPair) }}
    />
  );
}
