import { hash, verify } from '@node-rs/argon2';

/** One accent can be typed as one code point or as two, depending on the keyboard. */
const normalized = (password: string) => password.normalize('NFC');

export const hashPassword = (password: string): Promise<string> => hash(normalized(password));

/** Takes as long without a hash as with one, so that timing does not tell which emails exist. */
export async function verifyPassword(stored: string | null, password: string): Promise<boolean> {
  if (stored !== null) return verify(stored, normalized(password));
  await hashPassword(password);
  return false;
}
