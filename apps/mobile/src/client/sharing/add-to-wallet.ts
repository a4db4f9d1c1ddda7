import { CodedError, walletPassResponseSchema, type WalletPassRequest } from '@wellmet/core';
import type { AccountContext } from '../account/account-context';

/** Rejects with `failed-precondition` when the server has no signing key for `request.wallet`. */
export async function addToWallet(
  { services }: AccountContext,
  request: WalletPassRequest,
): Promise<void> {
  const response = await services.cloudFunctions.callFunction('issueWalletPass', request);
  const { url } = walletPassResponseSchema.parse(response);
  try {
    await services.linking.openUrl(url);
  } catch (cause) {
    throw new CodedError('openFailed', `no app opened the link for wallet ${request.wallet}`, {
      cause,
    });
  }
}
