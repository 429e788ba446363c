import type { ErrorEvent } from '@sentry/react-native';

const maxMessageLength = 500;

const personal = [
  // A web address, or an e-mail address, plain or escaped.
  /\S*(:\/\/|@|%40)\S*/g,
  // A sign-in token, a household code or a voucher code.
  /[\w-]{32,}|\b[A-Z]{8,10}\b/g,
  // Whatever holds a digit: a QR token, a passcode, a position, a house number.
  /[\w-]*\d[\w-]*/g,
];

const scrub = (text: string | undefined): string | undefined =>
  text && personal.reduce((rest, pattern) => rest.replace(pattern, '*'), text.slice(0, maxMessageLength));

/** A report says what failed and where in the code, and nothing of who or where the user is. */
export function withoutPersonalData(event: ErrorEvent): ErrorEvent {
  const { user, request, breadcrumbs, extra, logentry, contexts, message, exception, ...rest } = event;
  return {
    ...rest,
    message: scrub(message),
    exception: { values: exception?.values?.map((thrown) => ({ ...thrown, value: scrub(thrown.value) })) },
    contexts: { react_native_context: contexts?.react_native_context },
  };
}
