import { tokenize } from 'linkifyjs';

const POSSIBLE_LINK = /\S\.\S/;
/** Chinese and Japanese put no space after punctuation, so linkify reads it as part of a path. */
const WIDE_PUNCTUATION = /([。、，！？；：（）「」『』【】《》〈〉“”…،؛؟])/;
const ALLOWED_SCHEME = /^(https?|mailto):/i;

interface TextPart {
  text: string;
  url: string | null;
}

/** Splits `text` around its web and mail links. Any other scheme stays plain text. */
export function splitLinks(text: string): TextPart[] {
  // Most messages have no link, and tokenizing them would slow down the timeline.
  if (!POSSIBLE_LINK.test(text)) return [{ text, url: null }];

  const tokens = text.split(WIDE_PUNCTUATION).flatMap(part => tokenize(part));
  return tokens.map(token => {
    // Android matches a scheme in lowercase only, and a keyboard capitalizes the first letter.
    const url = token.toHref('https').replace(ALLOWED_SCHEME, scheme => scheme.toLowerCase());
    return { text: token.toString(), url: token.isLink && ALLOWED_SCHEME.test(url) ? url : null };
  });
}
