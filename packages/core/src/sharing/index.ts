export * from './parse-sharing-qr';
