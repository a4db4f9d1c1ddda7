export * from './entitlement';
export * from './plans';
export * from './purchase-verification';
export * from './store-subscription';
export * from './store-transaction';
