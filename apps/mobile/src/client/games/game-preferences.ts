import { z } from 'zod';
import { defineLocalValue } from '../storage/local-values';

export const IS_GAME_SOUND_MUTED = defineLocalValue('games.isMuted', z.boolean(), false);

/** Chime Finder's direction arcs and haptic pulse. */
export const IS_CHIME_AID_ENABLED = defineLocalValue('games.isChimeAidEnabled', z.boolean(), true);
