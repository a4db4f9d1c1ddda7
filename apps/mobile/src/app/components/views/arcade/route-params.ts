export type ArcadeParams = {
  SandRaking: undefined;
};
