export type SoundName =
  | 'pop'
  | 'boing'
  | 'whoosh'
  | 'chime'
  | 'sparkle'
  | 'thud'
  | 'smack'
  | 'bonk'
  | 'splat'
  | 'splash'
  | 'squeak'
  | 'kiss'
  | 'clap'
  | 'crunch'
  | 'gulp'
  | 'click'
  | 'honk'
  | 'zap'
  | 'slideUp'
  | 'slideDown'
  | 'strum'
  | 'fanfare';

export interface SoundKeyframe {
  atMs: number;
  name: SoundName;
}
