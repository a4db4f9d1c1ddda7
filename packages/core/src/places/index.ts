export * from './distance';
export * from './location-fix';
export * from './maps-url';
export * from './place';
export * from './place-forms';
export * from './place-list';
export * from './place-payload';
export * from './received-place';
