import { createInviteLink, fitCardCode, formatCardVCard, type CardCode } from '@wellmet/core';
import { useMemo } from 'react';
import type { QrMode } from '../../../../client/sharing/sharing-preferences';
import { useServices } from '../../../providers/contexts';
import { useSharedCard } from './use-shared-card';

export type CardCodeMode = Exclude<QrMode, 'exchange'>;

export function useCardCode(mode: CardCodeMode): CardCode {
  const { invitePageUrl } = useServices();
  const sharedCard = useSharedCard();
  return useMemo(
    () =>
      fitCardCode(sharedCard, (card) =>
        mode === 'invite' ? createInviteLink(invitePageUrl, card) : formatCardVCard(card),
      ),
    [invitePageUrl, mode, sharedCard],
  );
}
