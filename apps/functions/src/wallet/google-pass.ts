import { createPrivateKey } from 'node:crypto';
import { getCardTheme, abbreviateName, SECOND_MS } from '@wellmet/core';
import { SignJWT } from 'jose';
import { derivePassId, PASS_LINK_LIFETIME_SECONDS, type PassContent } from './pass-content';
import type { GoogleCredentials } from './wallet-settings';

const SAVE_URL_PREFIX = 'https://pay.google.com/gp/v/save/';
/** Google's limit for a JWT in a save link. */
const MAX_JWT_LENGTH = 1_800;

function toLocalizedString(value: string) {
  return { defaultLanguage: { language: 'en', value } };
}

/** The pass's text and logo, from the fullest to the shortest. The code is the same in each. */
function listPassFaces({ card, inviteLink }: PassContent): object[] {
  const header = toLocalizedString(card.displayName);
  const subtitle = card.headline || card.company;
  const subheader = subtitle ? toLocalizedString(subtitle) : undefined;
  const logo = { sourceUri: { uri: new URL('logo.png', inviteLink).href } };
  return [
    { header, logo, subheader },
    { header, logo },
    { header },
    { header: toLocalizedString(abbreviateName(card.displayName)) },
  ];
}

/** A link that creates the pass, and its class if that is missing, when the user saves it. */
export async function createGoogleSaveLink(
  content: PassContent,
  { issuerId, clientEmail, privateKey }: GoogleCredentials,
  nowMs: number,
): Promise<string> {
  const issuedAtSeconds = Math.floor(nowMs / SECOND_MS);
  const classId = `${issuerId}.card`;
  const passObject = {
    // A save link cannot change an existing object, so each version of a card has its own id.
    id: `${issuerId}.${derivePassId(content.userId + content.inviteLink)}`,
    classId,
    cardTitle: toLocalizedString('Wellmet'),
    hexBackgroundColor: getCardTheme(content.card.themeId).base,
    barcode: { type: 'QR_CODE', value: content.inviteLink },
  };

  for (const face of listPassFaces(content)) {
    const jwt = await new SignJWT({
      typ: 'savetowallet',
      origins: [],
      payload: { genericClasses: [{ id: classId }], genericObjects: [{ ...passObject, ...face }] },
    })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(clientEmail)
      .setAudience('google')
      .setIssuedAt(issuedAtSeconds)
      .setExpirationTime(issuedAtSeconds + PASS_LINK_LIFETIME_SECONDS)
      .sign(createPrivateKey(privateKey));
    if (jwt.length <= MAX_JWT_LENGTH) return SAVE_URL_PREFIX + jwt;
  }
  throw new Error(`the shortest pass JWT exceeds MAX_JWT_LENGTH ${MAX_JWT_LENGTH}`);
}
