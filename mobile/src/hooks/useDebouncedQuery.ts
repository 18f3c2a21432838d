import { getErrorCode, type ErrorCode } from '@poppet/core';
import { useEffect, useEffectEvent, useState } from 'react';

const DEBOUNCE_MS = 300;

type QueryResult<Data> =
  { status: 'ready'; data: Data } | { status: 'error'; errorCode: ErrorCode };

export type Query<Data> = ({ status: 'idle' | 'loading' } | QueryResult<Data>) & {
  retry: () => void;
};

/**
 * Runs `fetchData` when `input` stops changing, and never returns the result of an earlier input.
 * The query is idle while `input` is null.
 */
export function useDebouncedQuery<Data>(
  input: string | null,
  fetchData: (input: string) => Promise<Data>,
): Query<Data> {
  const [response, setResponse] = useState<{ input: string; result: QueryResult<Data> } | null>(
    null,
  );
  const runQuery = useEffectEvent(fetchData);
  const isSettled = response?.input === input;

  useEffect(() => {
    if (input === null || isSettled) return;
    let isCurrent = true;
    const saveResult = (result: QueryResult<Data>) => {
      if (isCurrent) setResponse({ input, result });
    };
    const timer = setTimeout(() => {
      runQuery(input).then(
        data => saveResult({ status: 'ready', data }),
        (error: unknown) => saveResult({ status: 'error', errorCode: getErrorCode(error) }),
      );
    }, DEBOUNCE_MS);

    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [input, isSettled]);

  const retry = () => setResponse(null);
  if (isSettled) return { ...response.result, retry };
  return { status: input === null ? 'idle' : 'loading', retry };
}
