import type { ErrorReporter } from '@poppet/mobile/src/services/errorReporter';

export const consoleErrorReporter: ErrorReporter = {
  reportError: (operation, error) => console.info(`${operation} failed`, error),
};
