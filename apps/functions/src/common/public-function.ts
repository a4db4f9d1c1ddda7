import type { HttpsOptions } from 'firebase-functions/https';

/** For a function that needs no sign-in. `maxInstances` limits what anonymous requests can cost. */
export const PUBLIC_FUNCTION_OPTIONS: HttpsOptions = { invoker: 'public', maxInstances: 10 };
