const { transformSync } = require('esbuild');

/** A Jest transformer that only converts ES modules to CommonJS, many times faster than Babel. */
module.exports = {
  process: (source) => ({
    code: transformSync(source, { format: 'cjs', target: 'node20' }).code,
  }),
};
