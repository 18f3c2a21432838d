/** Below the Firestore document limit of 1 MiB. */
const CHUNK_BYTES = 900_000;

export function splitIntoChunks(bytes: Buffer): Buffer[] {
  return Array.from({ length: Math.ceil(bytes.length / CHUNK_BYTES) }, (_, index) =>
    bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
  );
}
