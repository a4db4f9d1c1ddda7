// SCAFFOLD
import { z } from 'zod';

export const recommendationPayloadSchema = z.object({ type: z.literal('recommendation') });
