export const signIn = {
  title: 'Sign in',
  hint: 'For the city’s operators and its partners.',
  email: 'E-mail',
  sendPasscode: 'Send passcode',
  passcode: 'Passcode',
  passcodeSent: 'We mailed six digits to {{email}}',
  startOver: 'Resend, or use another address',
  errors: {
    invalid_passcode: 'Code invalid, resend?',
    mail_unavailable: 'The passcode could not be mailed. Try again.',
    no_answer: 'The server did not answer. Check the connection and try again.',
  },
};
