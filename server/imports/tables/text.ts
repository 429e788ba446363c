import { isUtf8 } from 'node:buffer';
import { setImmediate as nextTurn } from 'node:timers/promises';

import iconv from 'iconv-lite';

import { Refusal } from '../../refusal';
import { quoted } from '../limits';
import { foreignWord } from './spelling';

/** What a local Excel saves: Latin, Cyrillic, and "CSV (MS-DOS)". */
const localCodePages = ['windows-1250', 'windows-1251', 'cp852'];
const sliceBytes = 32 * 1024;

async function foreignWordIn(bytes: Uint8Array, encoding: string): Promise<string | undefined> {
  for await (const { text } of decodeSlices(bytes, encoding)) {
    const word = foreignWord(text);
    if (word) return word;
  }
  return undefined;
}

export async function encodingOf(bytes: Uint8Array, named: string | undefined): Promise<string> {
  if (named !== undefined && !iconv.encodingExists(named)) {
    throw new Refusal(
      'bad_request',
      `--encoding ${quoted(named)} is unknown. Try utf-8, ${localCodePages.join(', ')}.`,
    );
  }
  if (named) return named;
  if (/^(fffe|feff)/.test(Buffer.from(bytes.subarray(0, 2)).toString('hex'))) return 'utf-16';
  if (bytes.includes(0)) {
    throw new Refusal(
      'bad_request',
      'The file is neither XLSX nor plain text. If it is UTF-16, add --encoding utf-16.',
    );
  }
  if (isUtf8(bytes)) return 'utf-8';

  const misfits = await Promise.all(localCodePages.map((encoding) => foreignWordIn(bytes, encoding)));
  const [fitting, rival] = localCodePages.filter((_, index) => !misfits[index]);
  if (fitting && !rival) return fitting;
  const doubt = fitting
    ? `it could be ${fitting} or ${rival}`
    : `read as windows-1250 it holds ${quoted(misfits[0] ?? '')}`;
  throw new Refusal(
    'bad_request',
    `The file's encoding is in doubt: it is not UTF-8, and ${doubt}. Name it with --encoding (windows-1250 for local ` +
      'Latin, windows-1251 for Cyrillic, windows-1252 for Western), or save the file as "CSV UTF-8" or XLSX.',
  );
}

/** The text a slice at a time, with a turn of the event loop in between. */
export async function* decodeSlices(
  bytes: Uint8Array,
  encoding: string,
): AsyncGenerator<{ text: string; share: number }> {
  const decoder = iconv.getDecoder(encoding);
  for (let start = 0; start < bytes.length; start += sliceBytes) {
    const share = Math.min(1, (start + sliceBytes) / bytes.length);
    const text = decoder.write(bytes.subarray(start, start + sliceBytes));
    yield { text: share < 1 ? text : text + (decoder.end() ?? ''), share };
    await nextTurn();
  }
}
