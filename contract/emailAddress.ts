import punycode from 'punycode.js';
import * as z from 'zod';

/** A domain in its own letters. Browsers and mail programs may give `pošta.ba` as `xn--pota-h6a.ba`. */
export function readableAddress(address: string): string {
  try {
    return punycode.toUnicode(address).normalize('NFKC').toLowerCase();
  } catch {
    return address;
  }
}

// The domain may be in any script. The part before it may not, since most mail servers refuse that.
const pattern = /^[\w'+-]+(\.[\w'+-]+)*@([\p{L}\p{N}][\p{L}\p{M}\p{N}-]*\.)+\p{L}[\p{L}\p{M}]+$/u;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .overwrite(readableAddress)
  .refine((address) => pattern.test(address), { error: 'must be an e-mail address', params: { format: 'email' } })
  .meta({ format: 'idn-email' });
