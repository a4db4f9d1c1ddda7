// SCAFFOLD
import type { Contact } from '../contacts/contact';

export type SharingPayload = { type: 'contact'; contact: Contact };

export function parseSharingQr(_text: string): SharingPayload | undefined {
  return undefined;
}
