import { calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { ask } from '../api/http';
import { useSession } from '../api/session';
import { NarrowPage } from '../components/NarrowPage';
import { OneFieldForm } from '../components/form/OneFieldForm';
import { PhoneFrame } from '../components/PhoneFrame';
import { useDeskWords } from '../locales/deskWords';

export function SignInPage(): ReactElement {
  const { words } = useDeskWords();
  const [email, setEmail] = useState('');
  const [passcode, setPasscode] = useState('');
  const mailing = useMutation({ mutationFn: () => ask(calls.requestPasscode, { body: { email } }) });
  const signing = useMutation({
    mutationFn: () => ask(adminCalls.signInStaff, { body: { email, passcode } }),
    onSuccess: ({ token }) => useSession.setState({ token }),
  });

  function startOver(): void {
    mailing.reset();
    signing.reset();
    setPasscode('');
  }

  return (
    <PhoneFrame>
      <NarrowPage title={words.signIn}>
        {mailing.isSuccess ? (
          <>
            <OneFieldForm
              label={words.passcode}
              hint={`${words.passcodeSent} ${email}`}
              button={words.signIn}
              input={{ value: passcode, inputMode: 'numeric', autoComplete: 'one-time-code' }}
              onType={setPasscode}
              write={signing}
            />
            <button type="button" className="quiet" onClick={startOver}>
              {words.startOver}
            </button>
          </>
        ) : (
          <OneFieldForm
            label={words.email}
            hint={words.signInHint}
            button={words.sendPasscode}
            input={{ value: email, type: 'email', autoComplete: 'email' }}
            onType={setEmail}
            write={mailing}
          />
        )}
      </NarrowPage>
    </PhoneFrame>
  );
}
