import { quoted } from '../limits';
import { BadRow } from './cells';

// Nothing in a file tells one Windows code page from another. What does is whether its words come out as local ones.

const latinWord = /^[A-Za-zčćđšžČĆĐŠŽéíóöúüÉÖÜ]+$/;
const cyrillicWord = /^[а-ик-шђјљњћџА-ИК-ШЂЈЉЊЋЏ]+$/;
const capitalInside = /\p{Ll}(?![A-Z])\p{Lu}/u;
/** Letters, and all that is neither ASCII nor everyday punctuation. */
const words = /(?:[A-Za-z]|[^\0-\x7f\s„“”‘’–—…°€])+/g;

/** The first word that neither local alphabet spells. */
export function foreignWord(text: string): string | undefined {
  for (const [word] of text.matchAll(words)) {
    if (!(latinWord.test(word) || cyrillicWord.test(word)) || capitalInside.test(word)) return word;
  }
  return undefined;
}

/** A lost character, or UTF-8 that was once read as a Windows code page: "PeÄ‡ani", "ÐŸÐµÑ›", "РџРµС›". */
const surelyGarbled =
  /[\ufffd\x80-\x9f]|[ÃÄÅĂĹ][†‡ŒŚŤ¡ˇ½¾˝ľ©¼¶¤]|Ä[‘¨]|(?:[ÐÑ][^\0-\x7f]){2}|(?:[РС][µ°ѕё»Ѕґї‚ѓЂ›є]){2}/;
/** Local letters that were saved in a Western code page or read in one: "Pe?ani", "Peæani", "Kovaè". */
const probablyGarbled = /\?\p{L}|\?{3}|[æÆðèÈ]/u;
/** "Popovi?" as a name has lost a letter, where in a sentence it might be a question. */
const lostLastLetter = /\p{L}\?/u;

/** An operator vouches for a file by naming a Unicode encoding, and then only what is surely garbled counts. */
export function requireLegible(field: string, text: string, isProse: boolean, encoding: string | undefined): void {
  const isVouchedFor = /^utf/i.test(encoding ?? '');
  const isDoubtful = !isVouchedFor && (probablyGarbled.test(text) || (!isProse && lostLastLetter.test(text)));
  if (!isDoubtful && !surelyGarbled.test(text)) return;
  const hint = isVouchedFor ? '' : ' (utf-8 if it is right as it stands)';
  throw new BadRow(`${field} ${quoted(text)} looks garbled. Retype it, or name the right --encoding${hint}`);
}
