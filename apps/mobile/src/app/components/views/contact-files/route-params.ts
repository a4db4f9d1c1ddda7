export type ContactFilesParams = {
  Import: undefined;
  Export: { connectionIds?: string[]; selectionName?: string } | undefined;
};
