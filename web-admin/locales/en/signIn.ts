export const signIn = {
  title: 'Sign in',
  hint: 'For the city’s operators and its partners.',
  email: 'E-mail',
  sendPasscode: 'Send passcode',
  passcode: 'Passcode',
  havePasscode: 'I already have a passcode',
  passcodeHint: 'Type the passcode that was mailed to {{email}}. The mail can take a minute.',
  resend: 'Resend',
  resent: 'A new passcode is on its way to {{email}}.',
  changeAddress: 'Change address',
  contact: 'For access or help: {{ways}}',
  errors: {
    email: 'Enter an address such as name@example.com.',
    bad_address: 'No mail can be sent there. Check the address.',
    rate_limited: 'No more passcodes can be mailed just now. Type the newest one in your mailbox, or try again later.',
    mail_unavailable: 'The passcode could not be mailed. Try again.',
    no_answer: 'The server did not answer. Check the connection and try again.',
  },
  guess: {
    errors: {
      passcode: 'Enter the digits from the mail.',
      invalid_passcode: 'Code invalid, resend?',
      rate_limited: 'Too many wrong passcodes. Choose Resend: the new mail has a longer passcode, which works.',
    },
  },
};
