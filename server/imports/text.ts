import iconv from 'iconv-lite';

import { BadFile, quoted } from './wording/message';

const byteOrderMarks: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be', efbb: 'utf-8' };

/** A short file does not tell one code page from another, so anything but Unicode has to be named. */
export function decode(bytes: Uint8Array, named: string | undefined): { text: string; encoding: string } {
  if (named !== undefined && !iconv.encodingExists(named)) {
    throw new BadFile('unknownEncoding', { encoding: quoted(named) });
  }
  const encoding = byteOrderMarks[Buffer.from(bytes.subarray(0, 2)).toString('hex')] ?? named ?? 'utf-8';
  const isUnicode = /^utf-(8|16le|16be)$/i.test(encoding);
  try {
    // iconv-lite has the MS-DOS code page, which Node lacks. A byte that a code page has not becomes a control or U+FFFD.
    const text = isUnicode ? new TextDecoder(encoding, { fatal: true }).decode(bytes) : iconv.decode(bytes, encoding);
    // A NUL is UTF-16 without its mark, or no text at all.
    if (!text.includes('\0') && (isUnicode || !/[\x80-\x9f\ufffd]/.test(text))) return { text, encoding };
  } catch {
    // Refused below.
  }
  throw new BadFile(named ? 'wrongEncoding' : 'notUnicode', { encoding });
}
