import { AppError, MAX_VOICE_BYTES, MAX_VOICE_DURATION_MS, VOICE_MIME_TYPE } from '@poppet/core';
import { BufferSource, Input, MP4 } from 'mediabunny';

/** The recorder stops a little after the app's timer, and the encoder adds padding. */
const DURATION_TOLERANCE_MS = 3000;

/** Reads only the container, and decodes no sample. */
async function readContainer(bytes: Buffer) {
  try {
    const input = new Input({ formats: [MP4], source: new BufferSource(bytes) });
    const tracks = await input.getTracks();
    return {
      codecs: await Promise.all(tracks.map(track => track.getCodec())),
      durationMs: (await input.computeDuration()) * 1000,
    };
  } catch (error) {
    throw new AppError('voice_unreadable', `the body is not an MPEG-4 file: ${String(error)}`);
  }
}

/** Returns the type of `bytes`, or throws the reason why they are not an acceptable recording. */
export async function validateVoice(bytes: Buffer): Promise<typeof VOICE_MIME_TYPE> {
  if (bytes.length > MAX_VOICE_BYTES) {
    throw new AppError('voice_too_long', `size ${bytes.length} exceeds ${MAX_VOICE_BYTES} bytes`);
  }
  const { codecs, durationMs } = await readContainer(bytes);
  if (codecs.length !== 1 || codecs[0] !== 'aac') {
    throw new AppError('voice_unreadable', `expected one aac track, found [${codecs.join()}]`);
  }
  if (durationMs > MAX_VOICE_DURATION_MS + DURATION_TOLERANCE_MS) {
    throw new AppError('voice_too_long', `${durationMs} ms exceed ${MAX_VOICE_DURATION_MS} ms`);
  }
  return VOICE_MIME_TYPE;
}
