import { bundleFunctions } from './bundle-functions';

void bundleFunctions('src/index.ts', 'dist').then((buildContext) => buildContext.dispose());
