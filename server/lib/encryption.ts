import { createCipheriv, createDecipheriv, hash, randomBytes } from 'node:crypto';

const cipherName = 'aes-256-gcm';
const [nonceBytes, tagBytes] = [12, 16];
const deriveKey = (secret: string): Buffer => hash('sha256', `seal\n${secret}`, 'buffer');

/** Text that only a holder of `secret` can read again. */
export function encrypt(text: string, secret: string): Uint8Array {
  const nonce = randomBytes(nonceBytes);
  const cipher = createCipheriv(cipherName, deriveKey(secret), nonce);
  return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]);
}

export function decrypt(sealed: Uint8Array, secret: string): string {
  const cipher = createDecipheriv(cipherName, deriveKey(secret), sealed.subarray(0, nonceBytes));
  cipher.setAuthTag(sealed.subarray(-tagBytes));
  return Buffer.concat([cipher.update(sealed.subarray(nonceBytes, -tagBytes)), cipher.final()]).toString();
}
