// SCAFFOLD
import { z } from 'zod';

export const placePayloadSchema = z.object({ type: z.literal('place') });
