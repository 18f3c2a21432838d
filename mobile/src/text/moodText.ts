import { findItemOfKind } from '@poppet/core';

export function getMoodText(moodId: string | null): string | undefined {
  const mood = findItemOfKind('mood', moodId);
  return mood && `Feeling ${mood.feeling}`;
}
