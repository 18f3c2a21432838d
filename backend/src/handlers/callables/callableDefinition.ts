import type { Endpoint } from '@poppet/core';
import type { CallableOptions } from 'firebase-functions/https';
import type { z } from 'zod';
import type { ServiceContext } from '../../services/context';

type ServiceResult<Response> = Promise<[Response] extends [null] ? unknown : Response>;

interface AuthenticatedCallable<Request, Response> {
  /** Checks structure only. The service validates typed text, and gives a specific error code. */
  schema: z.ZodType<Request>;
  service(
    context: ServiceContext,
    userId: string,
    request: Request,
    session: { signedInAtMs: number },
  ): ServiceResult<Response>;
}

interface PublicCallable<Request, Response> {
  schema: z.ZodType<Request>;
  /** Also serves a signed-out client, for which `userId` is null. */
  publicService(
    context: ServiceContext,
    userId: string | null,
    request: Request,
    client: { ipAddress: string },
  ): ServiceResult<Response>;
}

export type CallableDefinition<Request = unknown, Response = unknown> = (
  AuthenticatedCallable<Request, Response> | PublicCallable<Request, Response>
) & { options?: CallableOptions };

export type CallableDefinitions<Area> = {
  [Name in keyof Area]: Area[Name] extends Endpoint<infer Request, infer Response>
    ? CallableDefinition<Request, Response>
    : never;
};
