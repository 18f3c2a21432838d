export interface ErrorReporter {
  /**
   * Records a failure that no screen shows. `operation` is a constant such as `reportTyping`, and
   * never contains a user's data. Never throws.
   */
  reportError(operation: string, error: unknown): void;
}
