import { createAccentTracks } from './accents';

it('plays only the sound of an accent without an impact', () => {
  expect(createAccentTracks([{ atMs: 100, sound: 'whoosh' }])).toEqual({
    sounds: [{ atMs: 100, name: 'whoosh' }],
    haptics: [],
    shakes: [],
    hitStops: [],
  });
});

it('does not shake the camera for a tap', () => {
  expect(createAccentTracks([{ atMs: 100, sound: 'pop', impact: 'tap' }])).toMatchObject({
    haptics: [{ atMs: 100, type: 'selection' }],
    shakes: [],
  });
});

it('adds a hit stop to a heavy impact only', () => {
  const { hitStops } = createAccentTracks([
    { atMs: 100, sound: 'thud', impact: 'light' },
    { atMs: 900, sound: 'smack', impact: 'heavy' },
  ]);

  expect(hitStops).toEqual([{ atMs: 900, durationMs: 100 }]);
});
