import { getErrorCode } from '@poppet/core';
import { useRef, useState } from 'react';
import { useServices } from './useServices';
import { useToast } from './useToast';

interface Task<Arguments extends unknown[]> {
  run: (...args: Arguments) => void;
  isRunning: boolean;
}

/**
 * Runs a user-triggered asynchronous operation. A call is ignored while another is running. A
 * failure goes to `onError`, which defaults to an error toast.
 */
export function useTask<Arguments extends unknown[]>(
  operation: (...args: Arguments) => Promise<unknown>,
  onError?: (error: unknown) => void,
): Task<Arguments> {
  const { errorReporter } = useServices();
  const { showError } = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before React renders `isRunning`.
  const isLocked = useRef(false);

  function handleError(error: unknown) {
    // The message for `unknown` names no cause, so the error is also reported.
    if (getErrorCode(error) === 'unknown') errorReporter.reportError('runTask', error);
    (onError ?? showError)(error);
  }

  function run(...args: Arguments) {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    operation(...args)
      .catch(handleError)
      .finally(() => {
        isLocked.current = false;
        setIsRunning(false);
      });
  }

  return { run, isRunning };
}
