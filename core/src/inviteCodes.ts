/** Crockford's Base32, which has no two characters that look alike. */
export const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 12;

/** The native projects declare the scheme. */
const APP_LINK_PREFIX = 'poppet://invite/';
const CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);

export function getInviteAppUrl(code: string): string {
  return `${APP_LINK_PREFIX}${code}`;
}

/** Returns the code in groups of four, for reading. */
export function formatInviteCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

/** Returns the code in `input`: a code as someone types it, or any text that has an invite link. */
export function findInviteCode(input: string): string | null {
  const text = input.normalize('NFKC').toUpperCase();
  const code = (/\/INVITE\/([\w-]+)/.exec(text)?.[1] ?? text)
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1');
  return CODE_PATTERN.test(code) ? code : null;
}
