const { basename } = require('node:path');

/** Replaces an imported image with its file name, as a bundler replaces it with a reference. */
module.exports = {
  process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(basename(path))};` }),
};
