import {
  createInviteLink,
  formatCardVCard,
  getVCardFileName,
  VCARD_MIME_TYPE,
  type SharedCard,
} from '@wellmet/core';
import type { AccountContext } from '../account/account-context';

/** The link is not limited to the size of a QR code, so it holds every field but the photo. */
export function shareInviteLink({ services }: AccountContext, card: SharedCard): Promise<void> {
  return services.shareSheet.shareText(createInviteLink(services.invitePageUrl, card));
}

export async function shareVCardFile(account: AccountContext, card: SharedCard): Promise<void> {
  const photoBytes = card.photoUri ? await account.photos.readPhoto(card.photoUri) : null;
  await account.services.shareSheet.shareFile({
    fileName: getVCardFileName(card.displayName),
    mimeType: VCARD_MIME_TYPE,
    bytes: new TextEncoder().encode(formatCardVCard(card, photoBytes)),
  });
}
