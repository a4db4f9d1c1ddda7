import { blockUser } from '../../../../client/blocking/block-user';
import { isUserBlocked } from '../../../../client/blocking/is-user-blocked';
import type { ReportOutcome } from '../../../../client/reports/report-outbox';
import { useConfirm } from '../../../providers/ConfirmProvider';
import { useAccount } from '../../../providers/contexts';
import { useToast } from '../../../providers/ToastProvider';

const OUTCOME_TEXTS: Record<ReportOutcome, { title: string; detail: string }> = {
  sent: { title: 'Report sent', detail: 'Thank you.' },
  queued: { title: 'Report saved', detail: 'It will be sent as soon as Wellmet can connect.' },
  rateLimited: {
    title: 'Report saved',
    detail: 'You’ve reached the daily limit, so it will be sent later.',
  },
};

/** The returned function states a report's outcome, and offers a block unless there is one. */
export function useBlockOffer(peerUserId: string, displayName: string) {
  const account = useAccount();
  const requestConfirmation = useConfirm();
  const showToast = useToast();

  return async function offerBlock(outcome: ReportOutcome): Promise<void> {
    const { title, detail } = OUTCOME_TEXTS[outcome];
    if (isUserBlocked(account, peerUserId)) return showToast({ message: `${title}. ${detail}` });
    const isConfirmed = await requestConfirmation({
      title,
      message: `${detail}\n\nBlock ${displayName} too? You won’t see them nearby, in rooms or in games.`,
      confirmLabel: 'Block',
      cancelLabel: 'Not now',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await blockUser(account, { peerUserId, displayName });
    showToast({ message: `${displayName} is blocked` });
  };
}
