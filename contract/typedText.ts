// Typed and pasted text is cleaned here and nowhere else. The schemas in fields.ts apply it, in the forms and the server.

// The first group is a joiner or selector that an emoji needs. The rest matches invisible and text-direction
// characters.
const invisible =
  /(\p{Extended_Pictographic}[\uFE0F\u{1F3FB}-\u{1F3FF}]?\u200D(?=\p{Extended_Pictographic})|\p{Emoji}\uFE0F)|\p{Default_Ignorable_Code_Point}/gu;
const drawnAsSpace = /[\u2028\u2029\u2800]/g;

/** Removes invisible characters. */
export const cleanText = (text: string): string =>
  text.replace(invisible, '$1').replace(drawnAsSpace, ' ').trim().normalize();

const cyrillic = 'АВСЕНЈКМРЅТХУЗ';
const latinTwins = 'ABCEHJKMPSTXY3';

/** A code in capitals, with no spaces or dashes, and with the Latin letter for a Cyrillic one that looks the same. */
export const cleanCode = (text: string): string =>
  cleanText(text)
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{C}]/gu, '')
    .toUpperCase()
    .replace(/[Ѐ-Я]/g, (letter) => latinTwins[cyrillic.indexOf(letter)] ?? letter);

/** Where the web app takes a household code from. It follows the `#`, so it reaches no server's log. */
export const invitationPath = (joinCode: string): string => `/app/#join=${joinCode}`;

/** The household code in a pasted invitation: the one in its link, or else what follows its last colon. */
export const codeInInvitation = (text: string): string =>
  /#join=(\w+)/.exec(text)?.[1] ?? text.slice(text.lastIndexOf(':') + 1);
