import type { AccountEndpoints } from './accounts';
import type { ConversationEndpoints } from './conversations';
import type { EconomyEndpoints } from './economy';
import type { FriendEndpoints } from './friends';
import type { MatchingEndpoints } from './matching';
import type { NotificationEndpoints } from './notifications';
import type { ProfileEndpoints } from './profiles';
import type { SafetyEndpoints } from './safety';
import type { SharingEndpoints } from './sharing';

/** Part of the address of every function, so installed apps depend on it. */
export const FUNCTIONS_REGION = 'us-central1';

export type Endpoints = AccountEndpoints &
  ConversationEndpoints &
  EconomyEndpoints &
  FriendEndpoints &
  MatchingEndpoints &
  NotificationEndpoints &
  ProfileEndpoints &
  SafetyEndpoints &
  SharingEndpoints;

export type EndpointName = keyof Endpoints;
export type EndpointRequest<Name extends EndpointName> = Endpoints[Name]['request'];
export type EndpointResponse<Name extends EndpointName> = Endpoints[Name]['response'];
