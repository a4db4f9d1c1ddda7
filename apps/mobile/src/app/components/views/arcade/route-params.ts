export type ArcadeParams = {
  SandRaking: undefined;
  PondRings: undefined;
  PebbleSorting: undefined;
  TurningStreams: undefined;
  ChimeFinder: undefined;
};
