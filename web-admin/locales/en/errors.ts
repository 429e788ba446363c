export const errors = {
  other: 'That did not work. Reload the page and try again.',
  no_answer: 'The server did not answer. Check the connection and try again: nothing is done twice.',
  internal: 'The server failed. Try again.',
  unavailable: 'The service is not available just now. Try again in a minute.',
  bad_request: 'Check what you typed.',
  unauthorized: 'Your sign-in has ended. Sign in again.',
  forbidden: 'This address has no access. Ask the city to add it.',
  not_found: 'This is no longer there. Someone may have removed it.',
  rate_limited: 'Too many tries. Wait a while, then try again.',
  too_large: 'This is too large to send.',
  record_changed: 'This has changed since you opened it, so nothing was done. Close it and look again.',
  key_reused:
    'Your earlier try did go through, so what you have changed since is not saved. You will find it in the list.',
  to: 'The last day must not be before the first.',
};
