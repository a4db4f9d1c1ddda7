import { buildConnection } from '../sample-data/sample-connections';
import type { SeedRecords } from '../sample-data/seed-account';
import type { PhoneDriver } from './phone-driver';

async function readUserId(phone: PhoneDriver): Promise<string> {
  const userId = await phone.handle.evaluate(
    ({ services }) => new Promise<string | null>(services.auth.onUserChange),
  );
  if (!userId) throw new Error('the phone is signed out');
  return userId;
}

/** Signs in Ada, with Pro and `adaRecords`, and Ben, each as the other's connection. */
export async function seedAcquaintances(
  ada: PhoneDriver,
  ben: PhoneDriver,
  adaRecords: SeedRecords,
): Promise<void> {
  await ada.seed({ isPro: true, records: adaRecords });
  const adaConnection = buildConnection('Ada Okafor', { peerUserId: await readUserId(ada) });
  const card = { themeId: 'cobalt', headline: 'Product designer' };
  await ben.seed({ card, records: { connections: [adaConnection] } });
  const peerUserId = await readUserId(ben);
  await ada.seed({
    records: { connections: [buildConnection('Ben Lindqvist', { peerUserId, card })] },
  });
}
