import { z } from 'zod';

const configSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  PUSH_GATEWAY_URL: z.url({ protocol: /^https?$/ }),
  APP_DOWNLOAD_URL: z.url({ protocol: /^https$/ }),
  MAIL_FROM: z.email(),
  SUPPORT_EMAIL: z.email(),
});

/** Throws an error that names each missing or malformed variable, without its value. */
export function parseConfig(variables: Record<string, string | undefined>) {
  const result = configSchema.safeParse(variables);
  if (!result.success) throw new Error(`invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
