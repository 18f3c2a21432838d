import { MAX_VOICE_BYTES } from '@poppet/core';
import { createSilentAudio } from '../../testing/createSilentAudio';
import { JPEG_BYTES } from '../../testing/fixtures';
import { validateVoice } from './voiceValidation';

const createRecording = async (...args) => Buffer.from(await createSilentAudio(...args));

it('accepts a recording that stopped just after two minutes', async () => {
  expect(await validateVoice(await createRecording(120_400))).toBe('audio/mp4');
});

it.each([
  ['a longer recording', () => createRecording(125_000), 'voice_too_long'],
  ['a larger file', async () => Buffer.alloc(MAX_VOICE_BYTES + 1), 'voice_too_long'],
  ['an empty body', async () => Buffer.alloc(0), 'voice_unreadable'],
  ['a photo', async () => JPEG_BYTES, 'voice_unreadable'],
  ['a second track', () => createRecording(1000, 2), 'voice_unreadable'],
  [
    'a recording that was cut off',
    async () => (await createRecording(1000)).subarray(0, 100),
    'voice_unreadable',
  ],
])('refuses %s', async (_name, createBytes, code) => {
  await expect(validateVoice(await createBytes())).rejects.toMatchObject({ code });
});
