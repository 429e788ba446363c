import { calls } from '@recycling/contract';

import { useConnection } from '@/store/connection';
import { setSession, useSession } from '@/store/session';
import { answer, refuse } from '@/testing/fakeServer';
import { account } from '@/testing/samples';

import { send } from './http';

test('a reply that arrives after a change of account is thrown away, and cannot sign the new user out', async () => {
  for (const reply of [
    () => answer(calls.readAccount, () => account),
    () => refuse(calls.readAccount, 'unauthorized'),
  ]) {
    reply();
    setSession({ token: 'first', userId: 'u1' });
    const reading = send(calls.readAccount, {});
    setSession({ token: 'second', userId: 'u2' });

    await expect(reading).rejects.toMatchObject({ code: 'unauthorized' });
    expect(useSession.getState().session.token).toBe('second');
  }
});

test('a reply of the wrong shape, such as a Wi-Fi portal, is a failure that may be retried', async () => {
  answer(calls.readAccount, () => '<html>Log in to continue</html>');
  await expect(send(calls.readAccount, {})).rejects.toMatchObject({ code: 'internal', status: undefined });
});

test('only a call made while the phone says offline can overrule it', async () => {
  answer(calls.readAccount, () => account);
  useConnection.setState({ isOnline: true });
  const late = send(calls.readAccount, {});
  useConnection.setState({ isOnline: false });
  await late;
  expect(useConnection.getState().isOnline).toBe(false);

  await send(calls.readAccount, {});
  expect(useConnection.getState().isOnline).toBe(true);
});
