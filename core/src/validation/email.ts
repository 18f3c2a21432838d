import { MAX_EMAIL_LENGTH } from '../limits';

// Excludes the characters that separate or quote addresses in an e-mail header.
const EMAIL_ADDRESS = /^[^\s\p{C}@,;:<>()[\]"\\]+@([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;
// Address books wrap copied values in direction marks.
const FORMAT_CHARACTERS = /\p{Cf}/gu;

export function normalizeEmail(input: string): string {
  return input.normalize('NFKC').replace(FORMAT_CHARACTERS, '').trim().toLowerCase();
}

export function isValidEmail(input: string): boolean {
  const email = normalizeEmail(input);
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_ADDRESS.test(email);
}
