// SCAFFOLD
import { z } from 'zod';

export const roomPayloadSchema = z.object({ type: z.literal('room') });
