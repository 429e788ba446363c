// Nothing in a file tells one Windows code page from another. What does is whether its words come out as local ones.

const latinWord = /^[A-Za-zčćđšžČĆĐŠŽáäéíóöúüßÄÉÖÜ]+$/;
const cyrillicWord = /^[а-ик-шђјљњћџА-ИК-ШЂЈЉЊЋЏ]+$/;
const capitalInside = /\p{Ll}(?![A-Z])\p{Lu}/u;
/** Letters, and all that is neither ASCII nor everyday punctuation. */
const words = /(?:[A-Za-z]|[^\0-\x7f\s„“”‘’–—…°€№])+/g;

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
/** Local letters that were saved in a Western code page or read in one: "Pe?ani", "Peæani", "Kozaraèka". */
const probablyGarbled = /\p{L}\?\p{L}|(?:^|\s)\?\p{L}|\?{3}|[æÆð]|[èÈ]\p{L}/u;

export function looksGarbled(text: string, isVouchedFor: boolean): boolean {
  return surelyGarbled.test(text) || (!isVouchedFor && probablyGarbled.test(text));
}
