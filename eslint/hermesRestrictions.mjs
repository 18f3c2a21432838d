import { TEST_FILES } from './testFiles.mjs';

const message = 'Hermes does not implement this API, although Node and browsers do.';

export const hermesRestrictions = {
  files: ['{core,mobile}/src/**/*.{ts,tsx}', 'animation/**/*.ts'],
  ignores: TEST_FILES,
  rules: {
    'no-restricted-properties': [
      'error',
      { property: 'toSorted', message },
      { property: 'groupBy', message },
      { object: 'Intl', property: 'Segmenter', message },
      { object: 'Intl', property: 'PluralRules', message },
      { object: 'Intl', property: 'RelativeTimeFormat', message },
      { object: 'Intl', property: 'ListFormat', message },
    ],
    'no-restricted-syntax': [
      'error',
      { selector: 'Literal[regex.flags=/v/]', message },
      {
        selector: 'ImportSpecifier[imported.name="useEffectEvent"]',
        message: 'React 19.2 never updates it in a memo component. Use use-latest-callback.',
      },
      {
        selector: 'JSXAttribute[name.name="aria-modal"]',
        message: 'A native View ignores aria-modal. Use Sheet or accessibilityViewIsModal.',
      },
      {
        selector: 'Property[key.name="rotate"] > TemplateLiteral',
        message: "Reanimated's native parser throws on an exponent. Use formatDegrees.",
      },
    ],
  },
};
