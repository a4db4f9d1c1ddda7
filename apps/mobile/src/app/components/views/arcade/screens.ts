import { SandRakingScreen } from './SandRakingScreen';

export const ARCADE_SCREENS = {
  SandRaking: SandRakingScreen,
};
