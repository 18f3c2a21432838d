import type { Empty, Endpoint } from './endpoint';

export interface MatchingEndpoints {
  setPrivateOnly: Endpoint<{ privateOnly: boolean }>;
  joinMatchQueue: Endpoint<{ requestId: string }>;
  leaveMatchQueue: Endpoint<Empty>;
  leaveMatch: Endpoint<{ conversationId: string }>;
}
