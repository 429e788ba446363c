import { codeInInvitation } from '@recycling/contract';

import type { invitation as phoneInvitation } from './invitation';

// The code stays in the address until it is used, so it outlasts a reload while the passcode is being fetched.
export const invitation: typeof phoneInvitation = {
  code: () => (location.hash.startsWith('#join=') ? codeInInvitation(location.hash) : ''),
  clear: () => history.replaceState(null, '', location.pathname),
};
