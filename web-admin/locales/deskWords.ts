import type { Language } from '@recycling/contract';

import { Failure } from '../api/http';
import { useSession } from '../api/session';

// The sign-in page and the voucher desk, which cashiers use. The operators' pages are in English.

const en = {
  signIn: 'Sign in',
  signInHint: 'For the city’s operators and its partners.',
  signOut: 'Sign out',
  email: 'E-mail',
  sendPasscode: 'Send passcode',
  passcode: 'Passcode',
  passcodeSent: 'We mailed six digits to',
  startOver: 'Resend, or use another address',
  desk: 'Voucher desk',
  deskHint: 'Type the code from the customer’s phone.',
  voucherCode: 'Voucher code',
  lookUp: 'Look up',
  markUsed: 'Mark as used',
  nextVoucher: 'Next voucher',
  issued: 'Valid',
  used: 'Already used',
  expired: 'Expired',
  accepted: 'Accepted. Hand over the reward.',
  validUntil: 'Valid until',
  usedAt: 'Used on',
  errors: {
    bad_request: 'Check what you typed.',
    invalid_passcode: 'Code invalid, resend?',
    forbidden: 'This address has no access. Ask the city to add it.',
    rate_limited: 'Too many tries. Wait a while, then try again.',
    mail_unavailable: 'The passcode could not be mailed. Try again.',
    not_found: 'No voucher of yours has that code. Check it letter by letter.',
    other: 'The server did not answer. Check the connection and try again.',
  },
};
type Words = typeof en;

const sr: Words = {
  signIn: 'Prijava',
  signInHint: 'Za gradske operatere i partnere.',
  signOut: 'Odjava',
  email: 'E-pošta',
  sendPasscode: 'Pošalji kod',
  passcode: 'Kod za prijavu',
  passcodeSent: 'Poslali smo šest cifara na',
  startOver: 'Pošalji ponovo ili promijeni adresu',
  desk: 'Provjera vaučera',
  deskHint: 'Upišite kod sa telefona kupca.',
  voucherCode: 'Kod vaučera',
  lookUp: 'Provjeri',
  markUsed: 'Označi kao iskorišten',
  nextVoucher: 'Sljedeći vaučer',
  issued: 'Važeći',
  used: 'Već iskorišten',
  expired: 'Istekao',
  accepted: 'Prihvaćeno. Uručite nagradu.',
  validUntil: 'Važi do',
  usedAt: 'Iskorišten',
  errors: {
    bad_request: 'Provjerite šta ste upisali.',
    invalid_passcode: 'Kod nije ispravan. Poslati novi?',
    forbidden: 'Ova adresa nema pristup. Zamolite grad da je doda.',
    rate_limited: 'Previše pokušaja. Sačekajte malo, pa pokušajte ponovo.',
    mail_unavailable: 'Kod nije poslan. Pokušajte ponovo.',
    not_found: 'Nijedan vaš vaučer nema taj kod. Provjerite ga slovo po slovo.',
    other: 'Server nije odgovorio. Provjerite vezu i pokušajte ponovo.',
  },
};

interface DeskWords {
  language: Language;
  words: Words;
  explain(error: Error | null): string | undefined;
}

export function useDeskWords(): DeskWords {
  const language = useSession((session) => session.language);
  const words = { en, sr }[language];
  const known: Record<string, string> = words.errors;
  return {
    language,
    words,
    explain: (error) => (error ? (error instanceof Failure && known[error.word]) || words.errors.other : undefined),
  };
}
