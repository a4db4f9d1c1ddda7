import type { createAppWorld } from './app-world';

type AppWorld = ReturnType<typeof createAppWorld>;
type AppPhone = Awaited<ReturnType<AppWorld['launchApp']>>;

const PART_DURATION_MS = 500;

/** Watches one rotation of the code on `sender`'s screen. */
export async function readQrParts(world: AppWorld, sender: AppPhone): Promise<string[]> {
  const codes: string[] = [];
  while (!codes.includes(sender.readQrCode())) {
    codes.push(sender.readQrCode());
    await world.advance(PART_DURATION_MS);
  }
  return codes;
}

/** From any tab. */
export async function scanCodes(phone: AppPhone, codes: string[]) {
  await phone.press('Home');
  await phone.press('Scan a code');
  for (const code of codes) await phone.scanText(code);
}

/** From any tab. Ends on the code of the place in Been named `name`. */
export async function showPlaceCode(phone: AppPhone, name: string, message: string) {
  await phone.press('Places');
  await phone.press(name);
  await phone.press('Share');
  await phone.fill('Message (optional)', message);
  await phone.press('Show code');
}

/** From any tab. */
export async function submitTagForm(phone: AppPhone, name: string, note = '') {
  await phone.press('Places');
  await phone.press('Tag Here');
  await phone.fill('Name', name);
  await phone.fill('Private note', note);
  await phone.press('Tag this place');
}
