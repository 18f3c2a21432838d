import type { Clip, Prop } from './clip';

/** Returns `clip` itself if it keeps every prop, because `compileClip` caches by identity. */
export function filterProps(clip: Clip, shouldKeep: (prop: Prop) => boolean): Clip {
  const { props = [] } = clip;
  return props.every(shouldKeep) ? clip : { ...clip, props: props.filter(shouldKeep) };
}
