import { calls, emailSchema, limits } from '@recycling/contract';
import { adminCalls } from '@recycling/contract/admin';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '../api/http';
import { useSession } from '../api/session';
import { CardForm } from '../components/form/CardForm';
import { Input } from '../components/form/FormField';
import { NarrowPage } from '../components/NarrowPage';
import { PhoneFrame } from '../components/PhoneFrame';
import { useApiQuery, useApiMutation } from '../hooks/useApi';

const showPasscodeStep = (email: string): void =>
  void useSession.setState({ passcodeStep: { email, since: Date.now() } });

const mailPasscode = (email: string): Promise<void> =>
  callApi(calls.requestPasscode, { body: { email } }).then(() => showPasscodeStep(email));

function AddressStep({ email, onType }: { email: string; onType: (email: string) => void }): ReactElement {
  const { t } = useTranslation();
  const mailing = useMutation({ mutationFn: () => mailPasscode(email) });
  // An invalid address is sent anyway: the server responds with its error, and mails nothing.
  const skipMail = (): void => (emailSchema.safeParse(email).success ? showPasscodeStep(email) : mailing.mutate());
  return (
    <>
      <CardForm area="signIn" button={t('signIn.sendPasscode')} mutation={mailing}>
        <Input
          label={t('signIn.email')}
          hint={t('signIn.hint')}
          autoFocus
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          value={email}
          onChange={({ target }) => onType(target.value)}
        />
      </CardForm>
      <button type="button" className="quiet" onClick={skipMail}>
        {t('signIn.havePasscode')}
      </button>
    </>
  );
}

function PasscodeStep({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const [passcode, setPasscode] = useState('');
  const mailing = useMutation({ mutationFn: () => mailPasscode(email) });
  const signing = useApiMutation(async (_input: void, idempotencyKey) => {
    mailing.reset();
    const { token } = await callApi(adminCalls.signInStaff, { body: { email, passcode }, idempotencyKey });
    useSession.setState({ token, passcodeStep: null });
  });

  function resend(): void {
    signing.reset();
    setPasscode('');
    mailing.mutate();
  }

  return (
    <>
      <CardForm
        area={mailing.error ? 'signIn' : 'signIn.guess'}
        button={t('signIn.title')}
        mutation={{ ...signing, error: mailing.error ?? signing.error }}
      >
        <Input
          label={t('signIn.passcode')}
          hint={t(mailing.isSuccess ? 'signIn.resent' : 'signIn.passcodeHint', { email })}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          value={passcode}
          onChange={({ target }) => setPasscode(target.value)}
        />
      </CardForm>
      <button type="button" className="quiet" disabled={mailing.isPending} onClick={resend}>
        {t('signIn.resend')}
      </button>
      <button type="button" className="quiet" onClick={() => useSession.setState({ passcodeStep: null })}>
        {t('signIn.changeAddress')}
      </button>
    </>
  );
}

export function SignInPage(): ReactElement {
  const { t } = useTranslation();
  const step = useSession(({ passcodeStep }) => passcodeStep);
  const [email, setEmail] = useState(step?.email ?? '');
  const [openedAt] = useState(Date.now);
  const { phone, email: address } = useApiQuery(calls.readCity, {}).data?.contact ?? {};
  const ways = [phone, address].filter(Boolean).join(', ');
  return (
    <PhoneFrame>
      <NarrowPage title={t('signIn.title')}>
        {step && openedAt - step.since < limits.passcodeMinutes * 60_000 ? (
          <PasscodeStep email={step.email} />
        ) : (
          <AddressStep email={email} onType={setEmail} />
        )}
        {ways && <p className="hint">{t('signIn.contact', { ways })}</p>}
      </NarrowPage>
    </PhoneFrame>
  );
}
