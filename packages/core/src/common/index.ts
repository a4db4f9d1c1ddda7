export * from './coded-error';
export * from './text';
export * from './time';
