export const signIn = {
  title: 'Prijava',
  hint: 'Za gradske operatere i partnere.',
  email: 'E-pošta',
  sendPasscode: 'Pošalji kod',
  passcode: 'Kod za prijavu',
  passcodeSent: 'Poslali smo šest cifara na {{email}}',
  startOver: 'Pošalji ponovo ili promijeni adresu',
  errors: {
    invalid_passcode: 'Kod nije ispravan. Poslati novi?',
    mail_unavailable: 'Kod nije poslan. Pokušajte ponovo.',
    no_answer: 'Server nije odgovorio. Provjerite vezu i pokušajte ponovo.',
  },
};
