const createLazyPreset = isLazyImport => ['babel-preset-expo', { lazyImports: isLazyImport }];

// In Jest, these defer the modules of @poppet/animation as Metro's `inlineRequires` does in the app.
const JEST_OVERRIDES = [
  { test: './src', presets: [createLazyPreset(path => path.startsWith('@poppet/animation/'))] },
  { test: '../animation/content', presets: [createLazyPreset(() => true)] },
];

module.exports = api => ({
  presets: ['babel-preset-expo'],
  overrides: api.env('test') ? JEST_OVERRIDES : [],
});
