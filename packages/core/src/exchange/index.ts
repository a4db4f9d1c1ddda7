export * from './identity';
export * from './exchange-payload';
