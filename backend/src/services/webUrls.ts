import type { Environment } from './context';

/** Part of every link that users have shared, so it cannot change. */
export const WEB_FUNCTION_NAME = 'web';

export function getWebUrl(
  { functionsUrl }: Pick<Environment, 'functionsUrl'>,
  path: string,
): string {
  return `${functionsUrl}/${WEB_FUNCTION_NAME}/${path}`;
}
