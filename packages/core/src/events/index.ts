export * from './event';
export * from './room-payload';
