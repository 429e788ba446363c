import iconv from 'iconv-lite';

import { FileError, quoted } from './message';

const byteOrderMarks: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be', efbb: 'utf-8' };

function decodeStrictly(bytes: Uint8Array, encoding: string): string | undefined {
  if (!/^utf-(8|16le|16be)$/i.test(encoding)) {
    // iconv-lite has the MS-DOS code page, which Node lacks. An undefined byte becomes a control or U+FFFD.
    const text = iconv.decode(bytes, encoding);
    return /[\x80-\x9f\ufffd]/.test(text) ? undefined : text;
  }
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    return undefined;
  }
}

/** A short file does not tell one code page from another, so anything but Unicode has to be named. */
export function decode(bytes: Uint8Array, named: string | undefined): { text: string; encoding: string } {
  if (named !== undefined && !iconv.encodingExists(named)) {
    throw new FileError('unknownEncoding', { encoding: quoted(named) });
  }
  const encoding = byteOrderMarks[Buffer.from(bytes.subarray(0, 2)).toString('hex')] ?? named ?? 'utf-8';
  const text = decodeStrictly(bytes, encoding);
  if (text === undefined) throw new FileError(named ? 'wrongEncoding' : 'notUnicode', { encoding });
  if (text.includes('\0')) throw new FileError('notText');
  return { text, encoding };
}
