const SILENCE_DECIBELS = -55;
const SPEECH_RANGE_DECIBELS = 45;

/**
 * Returns a synthetic microphone level at `timeMs`, modulated like syllables, phrases and emphasis.
 */
export function getSimulatedDecibels(timeMs: number): number {
  const syllable = 0.35 + 0.65 * Math.abs(Math.sin(timeMs / 83));
  const phrase = Math.min(1, Math.max(0, 0.72 + 0.6 * Math.sin(timeMs / 310)));
  const emphasis = 0.85 + 0.15 * Math.sin(timeMs / 730);
  return SILENCE_DECIBELS + SPEECH_RANGE_DECIBELS * syllable * phrase * emphasis;
}
