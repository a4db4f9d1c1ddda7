export * from './event';
export * from './event-form';
export * from './event-status';
export * from './presence';
export * from './rename-event';
export * from './room-code';
export * from './room-event';
export * from './room-payload';
