import { getCachedValue } from '@poppet/core';
import QuickLRU from 'quick-lru';
import svgpath from 'svgpath';
import type { Point } from './shape';

/** A path command in absolute coordinates. The `end` of `Z` is the start of its subpath. */
export type Segment = { start: Point; end: Point } & (
  | { command: 'M' | 'L' | 'Z' }
  | { command: 'Q'; control: Point }
  | { command: 'C'; firstControl: Point; secondControl: Point }
);

const MAX_CACHED_PATHS = 200;
const TOKEN_PATTERN = /[A-Z]|-?\d*\.?\d+(?:e-?\d+)?/g;
/** Relative commands, arcs and smooth curves. */
const CONVERTED_COMMAND_PATTERN = /[a-zAST]/;

const segmentsByPath = new QuickLRU<string, Segment[]>({ maxSize: MAX_CACHED_PATHS });

/** Without a JIT, one native regular expression is several times faster than svgpath's scanner. */
function readSegments(path: string): Segment[] {
  const tokens = path.match(TOKEN_PATTERN) ?? [];
  const segments: Segment[] = [];
  let index = 0;
  let command = '';
  let start = { x: 0, y: 0 };
  let subpathStart = start;

  function readPoint(): Point {
    return { x: Number(tokens[index++]), y: Number(tokens[index++]) };
  }

  function readSegment(): Segment {
    switch (command) {
      case 'L':
        return { command, start, end: readPoint() };
      case 'Q':
        return { command, start, control: readPoint(), end: readPoint() };
      case 'C':
        return {
          command,
          start,
          firstControl: readPoint(),
          secondControl: readPoint(),
          end: readPoint(),
        };
      case 'M':
        subpathStart = readPoint();
        // Further coordinates after `M` are lines.
        command = 'L';
        return { command: 'M', start, end: subpathStart };
      case 'H':
        return { command: 'L', start, end: { x: Number(tokens[index++]), y: start.y } };
      case 'V':
        return { command: 'L', start, end: { x: start.x, y: Number(tokens[index++]) } };
      case 'Z':
        command = '';
        return { command: 'Z', start, end: subpathStart };
      default:
        throw new Error(`token ${index} of path "${path}" follows no valid command`);
    }
  }

  for (let token = tokens[0]; token !== undefined; token = tokens[index]) {
    const isCommand = token >= 'A';
    if (isCommand) {
      command = token;
      index++;
    }
    const segment = readSegment();
    segments.push(segment);
    start = segment.end;
  }
  return segments;
}

/** Returns the lines and Bézier curves of `path`. The result is memoized. */
export function parsePath(path: string): Segment[] {
  return getCachedValue(segmentsByPath, path, () =>
    readSegments(
      CONVERTED_COMMAND_PATTERN.test(path)
        ? svgpath(path).abs().unshort().unarc().toString()
        : path,
    ),
  );
}
