import {
  walletPassRequestSchema,
  type WalletPassRequest,
  type WalletPassResponse,
} from '@wellmet/core';
import {
  onRequest,
  type HttpsOptions,
  type Request,
  type Response,
} from 'firebase-functions/https';
import { createCallable } from '../common/callable';
import { PUBLIC_FUNCTION_OPTIONS } from '../common/public-function';
import { createApplePass } from './apple-pass';
import { createDownloadToken, readDownloadToken } from './download-token';
import { createGoogleSaveLink } from './google-pass';
import { createPassContent } from './pass-content';
import {
  parseAppleCredentials,
  parseGoogleCredentials,
  type WalletSettings,
} from './wallet-settings';

const EXPIRED_LINK_MESSAGE =
  'This link has expired. Go back to Wellmet and tap Add to Wallet again.';

export async function issuePassLink(
  settings: WalletSettings,
  userId: string,
  { wallet, inviteLink }: WalletPassRequest,
): Promise<WalletPassResponse> {
  const content = createPassContent(userId, inviteLink, settings.invitePageUrl);
  if (wallet === 'google') {
    return {
      url: await createGoogleSaveLink(content, parseGoogleCredentials(settings), Date.now()),
    };
  }
  const token = await createDownloadToken(
    content,
    parseAppleCredentials(settings).signerKey,
    Date.now(),
  );
  return { url: `${settings.downloadUrl}?token=${token}` };
}

/** Safari makes this request, without the user's session: the token is its only credential. */
async function sendApplePass(settings: WalletSettings, request: Request, response: Response) {
  const credentials = parseAppleCredentials(settings);
  const token = typeof request.query.token === 'string' ? request.query.token : '';
  const claims = await readDownloadToken(token, credentials.signerKey, Date.now());
  response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  if (!claims) {
    response.status(410).type('text').send(EXPIRED_LINK_MESSAGE);
    return;
  }
  const content = createPassContent(claims.userId, claims.inviteLink, settings.invitePageUrl);
  const pass = createApplePass(content, credentials);
  response.attachment('Wellmet.pkpass').type('application/vnd.apple.pkpass').send(pass);
}

/** `readSettings` is called per request, because secrets have no value at deploy time. */
export function createWalletFunctions(
  readSettings: () => WalletSettings | Promise<WalletSettings>,
  options: Pick<HttpsOptions, 'secrets'> = {},
) {
  return {
    issueWalletPass: createCallable(
      walletPassRequestSchema,
      async (userId, request) => issuePassLink(await readSettings(), userId, request),
      options,
    ),
    downloadWalletPass: onRequest(
      { ...options, ...PUBLIC_FUNCTION_OPTIONS },
      async (request, response) => sendApplePass(await readSettings(), request, response),
    ),
  };
}
