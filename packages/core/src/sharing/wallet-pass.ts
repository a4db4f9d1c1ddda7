import { z } from 'zod';
import { isWebUrl } from '../profile/web-url';
import { MAX_QR_BYTES } from '../qr/compressed-json';

/** The request of the `issueWalletPass` function, which reads the card from `inviteLink`. */
export const walletPassRequestSchema = z.object({
  wallet: z.enum(['apple', 'google']),
  inviteLink: z.string().max(MAX_QR_BYTES),
});
export type WalletPassRequest = z.infer<typeof walletPassRequestSchema>;

/** `url` downloads a .pkpass file, or saves the pass to Google Wallet. */
export const walletPassResponseSchema = z.object({ url: z.string().refine(isWebUrl) });
export type WalletPassResponse = z.infer<typeof walletPassResponseSchema>;
