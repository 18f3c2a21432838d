import { readFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import { SOUND_DEFINITIONS } from './soundDefinitions';
import { measureLoudnessDbfs, SAMPLE_RATE } from './synthesizeSound';

const NAMES = Object.keys(SOUND_DEFINITIONS);

function readSoundFile(name) {
  return readFileSync(path.join(__dirname, `../../animation/content/sounds/${name}.wav`));
}

function readSamples(name) {
  return new WaveFile(readSoundFile(name)).getSamples().map(sample => sample / 2 ** 15);
}

it('takes at most 400 KB in all', () => {
  const byteCount = NAMES.reduce((total, name) => total + readSoundFile(name).length, 0);

  expect(byteCount).toBeLessThanOrEqual(400_000);
});

describe.each(NAMES)('%s', name => {
  const samples = readSamples(name);

  it('lasts at most 0.8 s', () => {
    expect(samples.length / SAMPLE_RATE).toBeLessThanOrEqual(0.8);
  });

  it('peaks below -6 dBFS', () => {
    expect(20 * Math.log10(Math.max(...samples.map(Math.abs)))).toBeLessThan(-6);
  });

  it('has a loudness of -25 dBFS', () => {
    expect(measureLoudnessDbfs(samples)).toBeCloseTo(-25, 1);
  });

  it('starts and ends in silence', () => {
    expect(Math.abs(samples[0]) + Math.abs(samples.at(-1))).toBeLessThan(0.001);
  });
});
