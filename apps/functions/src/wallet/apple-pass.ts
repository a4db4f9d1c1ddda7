import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { getCardTheme, getContactMethods, type CardFields } from '@wellmet/core';
import { PassType, PKPass } from 'passkit-generator';
import { derivePassId, type PassContent } from './pass-content';
import type { AppleCredentials } from './wallet-settings';

/** Copied beside the server bundle by scripts/bundle-functions.ts. */
const IMAGE_DIRECTORY = path.join(__dirname, 'pass-images');

function readImages(): Record<string, Buffer> {
  return Object.fromEntries(
    readdirSync(IMAGE_DIRECTORY).map((name) => [
      name,
      readFileSync(path.join(IMAGE_DIRECTORY, name)),
    ]),
  );
}

/** Converts "#RRGGBB" to the "rgb(r, g, b)" that pass.json requires. */
function toRgbColor(hexColor: string): string {
  return `rgb(${[...Buffer.from(hexColor.slice(1), 'hex')].join(', ')})`;
}

function createFields(card: CardFields): PassType<'generic'> {
  const fields = new PassType('generic');
  fields.primaryFields.push({ key: 'name', label: card.company, value: card.displayName });
  if (card.headline) fields.secondaryFields.push({ key: 'headline', value: card.headline });
  if (card.message)
    fields.backFields.push({ key: 'message', label: 'Message', value: card.message });
  fields.backFields.push(
    ...getContactMethods(card).map(({ label, text }, index) => ({
      key: `method-${index}`,
      label,
      value: text,
    })),
    {
      key: 'help',
      label: 'About this pass',
      value:
        'Anyone can scan the code to save your card, with no app. ' +
        'After you edit your card in Wellmet, add the pass again to update it.',
    },
  );
  return fields;
}

/** A signed .pkpass archive. A user's passes share a serial number, so a new one replaces the last. */
export function createApplePass(
  { userId, card, inviteLink }: PassContent,
  { teamIdentifier, passTypeIdentifier, ...certificates }: AppleCredentials,
): Buffer {
  const theme = getCardTheme(card.themeId);
  const pass = new PKPass(readImages(), certificates, {
    teamIdentifier,
    passTypeIdentifier,
    serialNumber: derivePassId(userId),
    organizationName: 'Wellmet',
    logoText: 'Wellmet',
    description: 'Wellmet contact card',
    backgroundColor: toRgbColor(theme.base),
    foregroundColor: toRgbColor('#FFFFFF'),
    labelColor: toRgbColor(theme.accent),
  });
  pass.types.push(createFields(card));
  pass.setBarcodes({
    format: 'PKBarcodeFormatQR',
    message: inviteLink,
    messageEncoding: 'iso-8859-1',
    altText: 'Scan to save my card',
  });
  return pass.getAsBuffer();
}
