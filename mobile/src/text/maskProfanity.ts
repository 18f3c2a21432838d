// Metro cannot evaluate the package's ES module wrapper, so this loads its CommonJS entry.
const obscenity: typeof import('obscenity') = require('obscenity');

const matcher = new obscenity.RegExpMatcher({
  ...obscenity.englishDataset.build(),
  ...obscenity.englishRecommendedTransformers,
});
const censor = new obscenity.TextCensor().setStrategy(obscenity.asteriskCensorStrategy());

/** Replaces English profanity in `text` with asterisks. */
export function maskProfanity(text: string): string {
  return censor.applyTo(text, matcher.getAllMatches(text));
}
