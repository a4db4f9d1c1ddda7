import type { createAppWorld } from './app-world';

type AppWorld = ReturnType<typeof createAppWorld>;
type AppPhone = Awaited<ReturnType<AppWorld['launchApp']>>;

/** Long enough for the previews of two other phones. */
export const DISCOVERY_MS = 5_000;
/** Long enough for an exchange without faults, from the tap on the bubble. */
export const EXCHANGE_MS = 2_000;

/** From Home on both phones. `scanner` ends on Scan Confirm, and `issuer` on My QR. */
export async function openScanConfirm(
  world: AppWorld,
  scanner: AppPhone,
  issuer: AppPhone,
  bubbleName: string | RegExp,
) {
  await issuer.press(/show my code$/i);
  if (!scanner.screen.queryByText('Show my code')) await scanner.press(/^Discoverable/);
  await world.advance(DISCOVERY_MS);
  await scanner.press(bubbleName);
}

/** From Home on both phones. `scanner` ends on Connection Detail, and `issuer` on My QR. */
export async function swapCardsOnScreen(
  world: AppWorld,
  scanner: AppPhone,
  issuer: AppPhone,
  bubbleName: string | RegExp,
) {
  await openScanConfirm(world, scanner, issuer, bubbleName);
  await scanner.scanText(issuer.readQrCode());
  await world.advance(EXCHANGE_MS);
}
