export * from './card-vcard';
export { getContactMethods, type ContactMethod } from './contact-methods';
export * from './fit-card-code';
export * from './invite-link';
export * from './met-person-form';
export * from './parse-sharing-qr';
export * from './shared-fields';
export * from './wallet-pass';
