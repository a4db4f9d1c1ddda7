export * from './connection';
export * from './meetup';
export * from './tags';
