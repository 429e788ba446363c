import { emailSchema, limits, typedCodeSchema } from '@recycling/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WelcomeFrame } from '@/components/account/WelcomeFrame';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Intro } from '@/components/Intro';
import { LanguageChips } from '@/components/LanguageChips';
import { NeedsConnection } from '@/components/NeedsConnection';
import { Notice } from '@/components/Notice';
import { type FieldState, useField } from '@/hooks/useField';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useWrite } from '@/hooks/useWrite';
import { requestPasscode, signIn } from '@/services/accountService';
import { choosePreference } from '@/store/preferences';

function AddressStep({ address, onSent }: { address: FieldState; onSent: (email: string) => void }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const request = useWrite(requestPasscode);
  const send = (): void => address.submit((email) => request.run(email, () => onSent(email)));
  return (
    <>
      <Intro title={t('signIn.title')} text={t('signIn.intro')} />
      <Field
        {...address.props}
        label={t('signIn.email')}
        icon="mail-outline"
        placeholder={t('signIn.emailExample')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        enterKeyHint="send"
        onSubmitEditing={isOnline ? send : undefined}
      />
      {request.failure && <Notice tone="danger" text={request.failure.text} />}
      <Button label={t('signIn.send')} isBusy={request.isPending} disabled={!isOnline} onPress={send} />
      <View style={styles.languages}>
        <LanguageChips onChange={(language) => choosePreference({ language })} />
      </View>
    </>
  );
}

function PasscodeStep({ email, onChangeAddress }: { email: string; onChangeAddress: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const signingIn = useWrite(signIn);
  const request = useWrite(requestPasscode);
  const [wasResent, setWasResent] = useState(false);
  const field = useField(typedCodeSchema, t('signIn.passcodeMissing'));
  const isWrong = signingIn.failure?.word === 'invalid_passcode';
  const failure = request.failure ?? (isWrong ? undefined : signingIn.failure);

  function submit(): void {
    setWasResent(false);
    request.reset();
    field.submit((passcode) => signingIn.run({ email, passcode }));
  }

  function resend(): void {
    setWasResent(false);
    signingIn.reset();
    request.run(email, () => setWasResent(true));
  }

  return (
    <>
      <Intro title={t('signIn.checkMail')} text={t('signIn.sentTo', { ...limits, email })} />
      <Field
        {...field.props}
        error={field.props.error ?? (isWrong ? signingIn.failure?.text : undefined)}
        label={t('signIn.passcode')}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={isOnline ? submit : undefined}
      />
      {failure && <Notice tone="danger" text={failure.text} />}
      {wasResent && <Notice tone="good" text={t('signIn.resent')} />}
      <Button label={t('signIn.submit')} isBusy={signingIn.isPending} disabled={!isOnline} onPress={submit} />
      <View style={styles.links}>
        <Button
          look="link"
          label={t('signIn.resend')}
          isBusy={request.isPending}
          disabled={!isOnline}
          onPress={resend}
        />
        <Button look="link" label={t('signIn.changeAddress')} onPress={onChangeAddress} />
      </View>
    </>
  );
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const address = useField(emailSchema, t('signIn.emailInvalid'));
  const [sentTo, setSentTo] = useState<string>();
  return (
    <WelcomeFrame>
      <NeedsConnection />
      {sentTo === undefined ? (
        <AddressStep address={address} onSent={setSentTo} />
      ) : (
        <PasscodeStep email={sentTo} onChangeAddress={() => setSentTo(undefined)} />
      )}
    </WelcomeFrame>
  );
}

const styles = StyleSheet.create({
  languages: { marginTop: 'auto' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
