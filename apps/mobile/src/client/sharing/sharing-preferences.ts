import { z } from 'zod';
import { defineLocalValue } from '../storage/local-values';

const qrModeSchema = z.enum(['exchange', 'invite', 'vcard']);
export type QrMode = z.infer<typeof qrModeSchema>;

export const LAST_QR_MODE = defineLocalValue('qrMode', qrModeSchema, 'exchange');

/** Applies to the invite and vCard codes, shared links and files, and the wallet pass. */
export const SHARED_FIELD_CHOICES = defineLocalValue(
  'sharedFields',
  z.record(z.string(), z.boolean()),
  {},
);
