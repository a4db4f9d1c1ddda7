export * from './address-book';
export * from './contact';
export {
  CONTACT_FILE_REFUSALS,
  MAX_CONTACT_FILE_BYTES,
  type ContactFileError,
  type ContactFileResult,
} from './contact-file-result';
export { createContactMatcher, findMatchCandidates, indexIdentifiers } from './contact-matcher';
export { splitDisplayName } from './contact-name';
export * from './incremental-task';
export { mergeContact } from './merge-contact';
export * from './vcard/format-vcard';
export * from './format-connections';
export * from './parse-contact-file';
export * from './plan-import';
