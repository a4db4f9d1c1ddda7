export type AccountParams = {
  Privacy: undefined;
};
