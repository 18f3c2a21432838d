export const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**'];
