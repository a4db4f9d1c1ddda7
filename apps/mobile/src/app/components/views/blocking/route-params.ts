export type BlockingParams = {
  BlockedPeople: undefined;
};
