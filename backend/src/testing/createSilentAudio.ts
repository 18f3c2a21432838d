import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

const SAMPLE_RATE = 22_050;
const FRAME_SECONDS = 1024 / SAMPLE_RATE;
const SILENT_FRAME = Uint8Array.of(0x00, 0xc8, 0x00, 0x80, 0x23, 0x80);
const DECODER_CONFIG = {
  codec: 'mp4a.40.2',
  sampleRate: SAMPLE_RATE,
  numberOfChannels: 1,
  // The AudioSpecificConfig of AAC-LC at SAMPLE_RATE with one channel.
  description: Uint8Array.of(0x13, 0x88),
};

/** Returns an MPEG-4 file with `trackCount` AAC tracks of silence. */
export async function createSilentAudio(durationMs: number, trackCount = 1): Promise<ArrayBuffer> {
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const tracks = Array.from({ length: trackCount }, () => new EncodedAudioPacketSource('aac'));
  for (const track of tracks) output.addAudioTrack(track);

  await output.start();
  for (let index = 0; index * FRAME_SECONDS * 1000 < durationMs; index++) {
    const packet = new EncodedPacket(SILENT_FRAME, 'key', index * FRAME_SECONDS, FRAME_SECONDS);
    for (const track of tracks) await track.add(packet, { decoderConfig: DECODER_CONFIG });
  }
  await output.finalize();
  return output.target.buffer ?? new ArrayBuffer(0);
}
