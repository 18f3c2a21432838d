import type { EndpointName, EndpointRequest } from '@poppet/core';
import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';
import { requireConnection } from '../session/requireConnection';
import type { AppDispatch, RootState, SessionServices } from '../store';

/** Every request of a screen is an endpoint that its feature injects into this API. */
export const requestApi = createApi({
  reducerPath: 'requests',
  baseQuery: fakeBaseQuery<unknown>(),
  endpoints: () => ({}),
  refetchOnReconnect: true,
  // Unused results are not cached, because a rename or a block would make them stale.
  keepUnusedDataFor: 0,
});

interface RequestContext extends SessionServices {
  dispatch: AppDispatch;
  getState: () => RootState;
  signal: AbortSignal;
}

/**
 * Returns the definition of a query or mutation that runs `send`. Its `error` is what `send`
 * rejected with. Without a connection it fails at once, unless `worksOffline` is set.
 */
export function defineRequest<Result, Argument = void>(
  send: (argument: Argument, context: RequestContext) => Promise<Result>,
  { worksOffline = false } = {},
) {
  return {
    async queryFn(
      argument: Argument,
      { dispatch, getState, signal, extra }: BaseQueryApi,
    ): Promise<{ data: Result } | { error: unknown }> {
      const context = { ...(extra as object), dispatch, getState, signal } as RequestContext;
      try {
        if (!worksOffline) requireConnection(context.getState());
        // RTK Query does not accept undefined as data.
        return { data: ((await send(argument, context)) ?? null) as Result };
      } catch (error) {
        return { error };
      }
    },
  };
}

/** Returns the definition of a query or mutation that calls the callable function `name`. */
export function defineCallable<Name extends EndpointName>(name: Name) {
  return defineRequest((request: EndpointRequest<Name>, { firebaseClient }) =>
    firebaseClient.callEndpoint(name, request),
  );
}
