import { calls } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ask } from '../api/http';
import { useSession } from '../api/session';
import { NarrowPage } from '../components/NarrowPage';
import { OneFieldForm } from '../components/form/OneFieldForm';
import { PhoneFrame } from '../components/PhoneFrame';

export function SignInPage(): ReactElement {
  const { t } = useTranslation();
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
      <NarrowPage title={t('signIn.title')}>
        {mailing.isSuccess ? (
          <>
            <OneFieldForm
              area="signIn"
              label={t('signIn.passcode')}
              hint={t('signIn.passcodeSent', { email })}
              button={t('signIn.title')}
              input={{ value: passcode, inputMode: 'numeric', autoComplete: 'one-time-code' }}
              onType={setPasscode}
              write={signing}
            />
            <button type="button" className="quiet" onClick={startOver}>
              {t('signIn.startOver')}
            </button>
          </>
        ) : (
          <OneFieldForm
            area="signIn"
            label={t('signIn.email')}
            hint={t('signIn.hint')}
            button={t('signIn.sendPasscode')}
            input={{ value: email, type: 'email', autoComplete: 'email' }}
            onType={setEmail}
            write={mailing}
          />
        )}
      </NarrowPage>
    </PhoneFrame>
  );
}
