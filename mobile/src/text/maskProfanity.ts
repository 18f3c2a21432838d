import {
  asteriskCensorStrategy,
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
  TextCensor,
} from 'obscenity';

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });
const censor = new TextCensor().setStrategy(asteriskCensorStrategy());

/** Replaces English profanity in `text` with asterisks. */
export function maskProfanity(text: string): string {
  return censor.applyTo(text, matcher.getAllMatches(text));
}
