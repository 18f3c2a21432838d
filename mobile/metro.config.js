const { getDefaultConfig } = require('expo/metro-config');
const { readdirSync } = require('node:fs');
const { join } = require('node:path');

/** Their inner loops call imported functions, and an inlined `require` would run on each call. */
const DRAWING_DIRECTORIES = [
  'engine',
  'content/closet',
  'content/places/locations',
  'content/places/scenery',
];

const drawingPaths = DRAWING_DIRECTORIES.flatMap(name => {
  const directory = join(__dirname, '../animation', name);
  return readdirSync(directory, { recursive: true }).map(path => join(directory, path));
});

const config = getDefaultConfig(__dirname);

// With `inlineRequires`, a module is evaluated when one of its exports is first read. Screens, clips
// and places are referenced only inside functions, so a start evaluates none that it does not show.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: { blockList: Object.fromEntries(drawingPaths.map(path => [path, true])) },
  },
});

module.exports = config;
