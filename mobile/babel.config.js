const createLazyPreset = isLazyImport => ['babel-preset-expo', { lazyImports: isLazyImport }];

// In Jest, these defer the screens and @poppet/animation as Metro's `inlineRequires` does in the app.
const JEST_OVERRIDES = [
  {
    test: './src',
    presets: [createLazyPreset(path => /^@poppet\/animation\/|\/screens\//.test(path))],
  },
  { test: '../animation/content', presets: [createLazyPreset(() => true)] },
];

module.exports = api => ({
  presets: ['babel-preset-expo'],
  // Metro discards the source maps that libraries ship, so Babel need not read them.
  inputSourceMap: false,
  overrides: api.env('test') ? JEST_OVERRIDES : [],
});
