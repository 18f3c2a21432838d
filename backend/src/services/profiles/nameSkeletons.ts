import { removeJoiners } from '@poppet/core';
import unhomoglyph from 'unhomoglyph';

/** Unicode also counts "m" as confusable with "rn", which would equate "Amie" and "Arnie". */
function replaceHomoglyphs(text: string): string {
  const characters = Array.from(removeJoiners(text).normalize('NFD'));
  return characters.map(character => unhomoglyph(character).replace('rn', 'm')).join('');
}

/** Returns the lower-case name with each confusable character replaced by its prototype. */
export function getCaselessSkeleton(displayName: string): string {
  return replaceHomoglyphs(replaceHomoglyphs(displayName.toLowerCase()).toLowerCase());
}

/** "I" and "l" become one letter here. "L" resembles neither, so it keeps its case. */
export function getVisualSkeleton(displayName: string): string {
  const parts = replaceHomoglyphs(displayName).split('L');
  return parts.map(part => replaceHomoglyphs(part.toLowerCase())).join('L');
}

/** Names that share one of these keys look alike, as typed or in another case. */
export function getNameSkeletons(displayName: string): string[] {
  // A capital can be confusable although its lower case is not, as with the Cyrillic "М".
  const latinizedName = displayName.replace(/\P{ASCII}+/gu, replaceHomoglyphs);
  const keys = [
    `caseless:${getCaselessSkeleton(displayName)}`,
    `caseless:${getCaselessSkeleton(latinizedName)}`,
    `visual:${getVisualSkeleton(displayName)}`,
  ];
  return [...new Set(keys)];
}
