export * from './recommendation';
export * from './recommendation-payload';
