// prettier-ignore
const letters: Record<string, string> = {
  a: 'а', b: 'б', c: 'ц', č: 'ч', ć: 'ћ', d: 'д', dž: 'џ', đ: 'ђ', e: 'е', f: 'ф', g: 'г', h: 'х', i: 'и', j: 'ј', k: 'к',
  l: 'л', lj: 'љ', m: 'м', n: 'н', nj: 'њ', o: 'о', p: 'п', r: 'р', s: 'с', š: 'ш', t: 'т', u: 'у', v: 'в', z: 'з', ž: 'ж',
};

/** Words that are not written letter for letter. */
const ownSpellings = new Map([
  ['h', 'ч'],
  ['BiH', 'БиХ'],
]);

/** Where a prefix meets its stem, and the two letters are two sounds: "in-jekcija", "nad-živjeti". */
const seam =
  /^(?:(?:dez)?in(?=jek[ct])|kon(?=ju[gnk])|(?:iz)?van(?=jez)|tan(?=jug)|(?:na|o|po|pre)d(?=ž(?:anr|al|[ie][lv]|up|v)))/i;

/** A word in backticks, which is captured, or i18next's placeholders and references, or HTML's tags and entities. */
const notForReading = /`([^`]*)`|\{\{[^{}]*\}\}|\$t\([^()]*\)|<\/?(?:[a-z][^<>]*|\d+)>|&#?\w+;/.source;
const piece = new RegExp(`${notForReading}|[^\\s\`{<&$]+`, 'g');
const address = /@|:\/\/|^\W?\/\w|\w\.(?:ba|rs|hr|com|org|net|eu|info|csv|xlsx|json)\b|^\W?(?:e-mail|wi-fi)/i;
const word = /[\w\u00c0-\u024f]+/g;

/** A letter or a pair that the local language does not write, or a code's mix of letters and digits. */
const foreignSpelling = /[^a-pr-vzčćđšž]|ch|([bcfgklmnprstz])\1|^(?:google|mail|online)/i;
const innerCapital = /[a-zčćđšž][A-Z]/;
const capitalsAlone = /^[A-Z]+$/;

function spell(latin: string): string {
  return latin.replace(/dž|lj|nj|./gi, (sound) => {
    const small = letters[sound.toLowerCase()] ?? sound;
    return sound.charAt(0) === sound.charAt(0).toLowerCase() ? small : small.toUpperCase();
  });
}

function respell(latin: string): string {
  const prefix = seam.exec(latin)?.[0] ?? '';
  return spell(prefix) + spell(latin.slice(prefix.length));
}

/** Takes out the backticks that keep a word Latin. */
export const withoutMarks = (text: string): string => text.replace(/`([^`]*)`/g, '$1');

/**
 * Transliterates the local language's Latin text to Cyrillic. Text in backticks stays Latin, and so do placeholders,
 * markup, addresses, codes, abbreviations such as PET, and words with a foreign spelling.
 */
export function toCyrillic(latin: string): string {
  // The Icelandic Ð is often typed for Đ.
  const text = latin.normalize().replaceAll('Ð', 'Đ');
  const isAllInCapitals = text === text.toUpperCase() && /[A-Z]\s+[A-Z]/.test(text);

  function staysLatin(found: string, at: number): boolean {
    if (foreignSpelling.test(found) || innerCapital.test(found)) return true;
    if (isAllInCapitals || !capitalsAlone.test(found)) return false;
    // "U plastiku" opens with a word, where "Petra I" holds a numeral.
    const opensSentence = /(?:^|[.!?:>\n„"(])\s*$/.test(text.slice(Math.max(0, at - 20), at));
    return !(opensSentence && /^(?:[AIKOSU] |E-)/.test(text.slice(at, at + 2)));
  }

  return text.replace(piece, (whole, marked: string | undefined, start: number) => {
    if (marked !== undefined) return marked;
    if (/^[{<&$]/.test(whole) || address.test(whole)) return whole;
    return whole.replace(
      word,
      (found, at: number) => ownSpellings.get(found) ?? (staysLatin(found, start + at) ? found : respell(found)),
    );
  });
}
