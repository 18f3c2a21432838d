import type { ReportReason } from '../documents/report';
import type { Endpoint, UserReference } from './endpoint';

export interface SafetyEndpoints {
  blockUser: Endpoint<UserReference>;
  unblockUser: Endpoint<UserReference>;
  reportUser: Endpoint<UserReference & { reason: ReportReason }>;
}
