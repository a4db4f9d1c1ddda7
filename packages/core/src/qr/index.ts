export * from './compressed-json';
export * from './parse-qr-payload';
export * from './qr-parts';
export * from './wellmet-qr';
