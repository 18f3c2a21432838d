/** A callable function. A failure carries `{ code: ErrorCode }` in `details`. */
export interface Endpoint<Request, Response = null> {
  request: Request;
  response: Response;
}

export type Empty = Record<string, never>;

export interface UserReference {
  userId: string;
}

export interface EventReceipt {
  createdAt: number;
}
