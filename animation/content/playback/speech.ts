const BASE_DISPLAY_MS = 2200;
const DISPLAY_MS_PER_CHARACTER = 45;
const MAX_DISPLAY_MS = 4500;

export interface Speech {
  sequenceNumber: number;
  text: string;
  displayMs: number;
}

/** A bubble has two lines, so line breaks and runs of spaces in `message` collapse. */
export function createSpeech(sequenceNumber: number, message: string): Speech {
  const text = message.replace(/\s+/g, ' ').trim();
  const readingMs = BASE_DISPLAY_MS + text.length * DISPLAY_MS_PER_CHARACTER;
  return { sequenceNumber, text, displayMs: Math.min(readingMs, MAX_DISPLAY_MS) };
}
