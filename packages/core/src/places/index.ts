export * from './place';
export * from './place-payload';
