const { createRequire } = require('node:module');

const requireFromRoot = createRequire(require.resolve('../package.json'));

// Lets ESLint follow `#rules/…` and packages' `exports`, which its own resolver does not.
exports.interfaceVersion = 2;
exports.resolve = (source) => {
  if (source.startsWith('.')) return { found: false };
  try {
    return { found: true, path: requireFromRoot.resolve(source) };
  } catch {
    return { found: false };
  }
};
