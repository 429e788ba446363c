import { type Language, languages } from '@recycling/contract';

import type { Mail } from './mailer';

const mails: Record<Language, (newAddress: string) => Mail> = {
  en: (newAddress) => ({
    subject: 'Your Recycling Rewards address is being changed',
    text:
      `The city is changing the address of your Recycling Rewards account to ${newAddress}\n` +
      'From now on, sign in with that one. If you did not ask for this, tell the city at once.\n',
  }),
  sr: (newAddress) => ({
    subject: 'Mijenja se adresa vašeg naloga',
    text:
      `Grad mijenja adresu vašeg naloga u aplikaciji Recycling Rewards u ${newAddress}\n` +
      'Od sada se prijavljujte tom adresom. Ako to niste tražili, odmah se javite gradu.\n',
  }),
};

/** In every language, since the server does not know which one the resident reads. */
export function addressMail(newAddress: string): Mail {
  const versions = languages.map((language) => mails[language](newAddress));
  return {
    subject: versions.map(({ subject }) => subject).join(' / '),
    text: versions.map(({ text }) => text).join('\n'),
  };
}
