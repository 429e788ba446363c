import { codeInInvitation } from '@recycling/contract';

import type { invitation as phoneInvitation } from './invitation';

const readCode = (url: string): string => (url.includes('#join=') ? codeInInvitation(url) : '');

// The code stays in the address until it is used, so it outlasts a reload while the passcode is being fetched.
export const invitation: typeof phoneInvitation = {
  code: () => readCode(location.href),
  clear: () => history.replaceState(history.state, '', location.pathname),
  subscribe(listener) {
    const onChange = ({ newURL }: HashChangeEvent): void => listener(readCode(newURL));
    addEventListener('hashchange', onChange);
    return () => removeEventListener('hashchange', onChange);
  },
};
