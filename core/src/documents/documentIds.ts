/** Returns the id of the friendship and of the conversation between two users. */
export function getPairId(firstUserId: string, secondUserId: string): string {
  return [firstUserId, secondUserId].sort().join('_');
}

export function getPartnerId(memberIds: readonly [string, string], userId: string): string {
  return memberIds[0] === userId ? memberIds[1] : memberIds[0];
}

export function getDailyActivityId(userId: string, day: string): string {
  return `${userId}_${day}`;
}
