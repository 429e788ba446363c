import { limits, type Locale, localeInfo, locales, palette, telephoneUrl, textsIn, tones } from '@recycling/contract';
import escape from 'escape-html';

import { keptBackups, type Settings } from '../config/settings';
import { lifetimes } from '../rules/lifetimes';
import { dayMs } from '../rules/time';
import { privacyTexts } from './privacyTexts';

const style = `
  body { margin: 0 auto; max-width: 42rem; padding: 20px; background: ${palette.page}; color: ${palette.text};
    font: 1rem/1.55 system-ui, sans-serif; overflow-wrap: break-word }
  nav { display: flex; flex-wrap: wrap; gap: 0 20px }
  nav a { padding: 12px 0 }
  a { color: ${palette.green} }
  a[aria-current] { color: inherit; font-weight: 700; text-decoration: none }
  h1 { margin: 12px 0; font-size: 1.5rem; line-height: 1.25 }
  h2 { margin: 28px 0 8px; font-size: 1.125rem }
  ul { margin: 0; padding-left: 20px }
  li { margin: 8px 0 }
  .draft { padding: 12px 16px; border-radius: 16px; background: ${tones.warning.tint}; color: ${tones.warning.ink} }`;

const link = (address: string, text: string): string => `<a href="${escape(address)}">${escape(text)}</a>`;

/** The figures come from the rules themselves, so that the page cannot drift from the code. */
export function privacyPage(locale: Locale, { contact: { name, email, phone }, backupDir }: Settings): string {
  const texts = textsIn(privacyTexts, locale);
  const ways = [phone && link(telephoneUrl(phone), phone), email && link(`mailto:${email}`, email)].filter(Boolean);
  const blanks: Record<string, string | number> = {
    operator: escape(name ?? texts.unnamedOperator),
    ways: ways.join(', '),
    passcodeMinutes: limits.passcodeMinutes,
    signInDays: lifetimes.signIn / dayMs,
    scanDays: lifetimes.scanLogRow / dayMs,
    noteDays: lifetimes.staffNote / dayMs,
    mailboxDays: lifetimes.mailboxRecord / dayMs,
    replyDays: lifetimes.idempotencyKey / dayMs,
    keptBackups,
  };
  const filled = (text: string): string =>
    escape(text).replace(/{{(\w+)}}/g, (_all, blank: string) => `${blanks[blank]}`);
  blanks.contact = filled(ways.length > 0 ? texts.contact : texts.noContact);
  blanks.backups = filled(backupDir === null ? texts.ownBackups : texts.nightlyBackups);

  const choices = locales.map((each) => {
    const { tag, shortName } = localeInfo[each];
    return `<a href="?language=${each}" lang="${tag}"${each === locale ? ' aria-current="page"' : ''}>${shortName}</a>`;
  });
  const sections = Object.entries(texts.sections).map(
    ([id, { title, lines }]) =>
      `<h2 id="${id}">${title}</h2>\n<ul>${lines.map((line) => `<li>${filled(line)}</li>`).join('\n')}</ul>`,
  );
  return `<!doctype html>
<html lang="${localeInfo[locale].tag}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${texts.title}</title>
<style>${style}</style>
</head>
<body>
<nav>${choices.join('\n')}</nav>
<main>
<h1>${texts.title}</h1>
<p class="draft">${texts.draft}</p>
${sections.join('\n')}
</main>
</body>
</html>`;
}
