export type AccountParams = {
  Privacy: undefined;
  DeleteData: { wasInterrupted?: boolean };
};
