import unhomoglyph from 'unhomoglyph';

function getSkeleton(text: string): string {
  return unhomoglyph(unhomoglyph(text.normalize('NFD')).toLowerCase());
}

/**
 * Returns the Unicode confusable skeletons of `displayName`. Names that share one look alike.
 * There can be two, because "I" is both a homoglyph of "l" and the upper case of "i".
 */
export function getNameSkeletons(displayName: string): string[] {
  return [...new Set([getSkeleton(displayName), getSkeleton(displayName.toLowerCase())])];
}
