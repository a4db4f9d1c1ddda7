export * from './collections';
export * from './stored-record';
