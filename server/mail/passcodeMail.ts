import { inScript, type Language, limits, type Locale, localeFacts } from '@recycling/contract';

import type { Mail } from './mailer';

const mails: Record<Language, (passcode: string) => Mail> = {
  en: (passcode) => ({
    subject: `${passcode} is your Recycling Rewards passcode`,
    text:
      `Your passcode is ${passcode}\n\n` +
      `It signs you in once, within ${limits.passcodeMinutes} minutes. Do not give it to anyone.\n` +
      'If you did not ask for it, you can ignore this mail.\n',
  }),
  sr: (passcode) => ({
    subject: `${passcode} je vaš kod za prijavu`,
    text:
      `Vaš kod za prijavu je ${passcode}\n\n` +
      `Vrijedi za jednu prijavu u narednih ${limits.passcodeMinutes} minuta. Nemojte ga nikome davati.\n` +
      'Ako ga niste tražili, zanemarite ovu poruku.\n',
  }),
};

export function passcodeMail(passcode: string, locale: Locale): Mail {
  const { language } = localeFacts[locale];
  const { subject, text } = mails[language](passcode);
  return { subject: inScript(subject, language, locale), text: inScript(text, language, locale) };
}
