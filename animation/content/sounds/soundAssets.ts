import type { SoundName } from '../../engine/clips/format/sounds';
import boing from './boing.wav';
import bonk from './bonk.wav';
import chime from './chime.wav';
import clap from './clap.wav';
import click from './click.wav';
import crunch from './crunch.wav';
import fanfare from './fanfare.wav';
import gulp from './gulp.wav';
import honk from './honk.wav';
import kiss from './kiss.wav';
import pop from './pop.wav';
import slideDown from './slideDown.wav';
import slideUp from './slideUp.wav';
import smack from './smack.wav';
import sparkle from './sparkle.wav';
import splash from './splash.wav';
import splat from './splat.wav';
import squeak from './squeak.wav';
import strum from './strum.wav';
import thud from './thud.wav';
import whoosh from './whoosh.wav';
import zap from './zap.wav';

/** `npm run sounds` synthesizes these files. */
export const SOUND_ASSETS: Record<SoundName, number> = {
  boing,
  bonk,
  chime,
  clap,
  click,
  crunch,
  fanfare,
  gulp,
  honk,
  kiss,
  pop,
  slideDown,
  slideUp,
  smack,
  sparkle,
  splash,
  splat,
  squeak,
  strum,
  thud,
  whoosh,
  zap,
};
