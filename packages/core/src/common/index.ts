export * from './coded-error';
export * from './logo-geometry';
export * from './text';
export * from './time';
