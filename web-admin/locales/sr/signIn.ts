export const signIn = {
  title: 'Prijava',
  hint: 'Za gradske operatere i partnere.',
  email: 'E-pošta',
  sendPasscode: 'Pošalji kod',
  passcode: 'Kod za prijavu',
  havePasscode: 'Već imam kod',
  passcodeHint: 'Unesite kod poslat na {{email}}. Poruka može kasniti koji minut.',
  resend: 'Pošalji ponovo',
  resent: 'Novi kod je poslat na {{email}}.',
  changeAddress: 'Promijeni adresu',
  contact: 'Za pristup ili pomoć: {{ways}}',
  errors: {
    email: 'Unesite adresu u obliku ime@example.com.',
    bad_address: 'Na tu adresu se ne može poslati poruka. Provjerite adresu.',
    rate_limited: 'Trenutno se ne može poslati novi kod. Unesite najnoviji iz svoje pošte ili pokušajte kasnije.',
    mail_unavailable: 'Kod nije poslat. Pokušajte ponovo.',
    no_answer: 'Server nije odgovorio. Provjerite vezu i pokušajte ponovo.',
  },
  guess: {
    errors: {
      passcode: 'Unesite cifre iz poruke.',
      invalid_passcode: 'Kod nije ispravan. Poslati novi?',
      rate_limited: 'Previše pogrešnih kodova. Izaberite „Pošalji ponovo“: u novoj poruci je duži kod, koji važi.',
    },
  },
};
