import { byLanguage, type Language, limits, type Locale, textsIn } from '@recycling/contract';

import type { Mail } from './mailer';

const mails: Record<Language, (passcode: string) => Mail & { whyLong: string }> = {
  en: (passcode) => ({
    subject: `${passcode} is your Recycling Rewards passcode`,
    text:
      `Your passcode is ${passcode}\n\n` +
      `It signs you in once, within ${limits.passcodeMinutes} minutes. Do not give it to anyone.\n` +
      'If you did not ask for it, you can ignore this mail.\n',
    whyLong: '\nIt is longer than usual, because too many wrong passcodes have been tried. Type all of its digits.\n',
  }),
  sr: (passcode) => ({
    subject: `${passcode} je vaš kod za prijavu`,
    text:
      `Vaš kod za prijavu je ${passcode}\n\n` +
      `Vrijedi za jednu prijavu u narednih ${limits.passcodeMinutes} minuta. Nemojte ga nikome davati.\n` +
      'Ako ga niste tražili, zanemarite ovu poruku.\n',
    whyLong: '\nDuži je nego obično, jer je uneseno previše pogrešnih kodova. Unesite sve njegove cifre.\n',
  }),
};

export function passcodeMail(passcode: string, locale: Locale): Mail {
  const { subject, text, whyLong } = textsIn(
    byLanguage((language) => mails[language](passcode)),
    locale,
  );
  return { subject, text: passcode.length > limits.passcodeDigits ? text + whyLong : text };
}
