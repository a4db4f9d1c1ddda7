import { z } from 'zod';
import { defineLocalValue } from '../storage/local-values';

const qrModeSchema = z.enum(['exchange', 'invite', 'vcard']);
export type QrMode = z.infer<typeof qrModeSchema>;

export const LAST_QR_MODE = defineLocalValue('qrMode', qrModeSchema, 'exchange');
