import { emailSchema, limits, typedCodeSchema } from '@recycling/contract';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WelcomeFrame } from '@/components/accounts/WelcomeFrame';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { Intro } from '@/components/Intro';
import { LanguageChips } from '@/components/LanguageChips';
import { NeedsConnection } from '@/components/NeedsConnection';
import { Notice } from '@/components/Notice';
import { isIphoneBrowserTab } from '@/device/page';
import { useContact } from '@/hooks/useContact';
import { type FieldState, useField } from '@/hooks/useField';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useApiMutation } from '@/hooks/useApiMutation';
import { suggestAddress } from '@/rules/emailTypos';
import { requestPasscode, signIn } from '@/services/accounts';
import type { ErrorDescription } from '@/services/errors';
import { openPrivacyPage } from '@/services/privacy';
import { setPasscodeStep, clearPasscodeStep, usePasscodeStep } from '@/store/passcodeStep';
import { setPreference } from '@/store/preferences';
import { useSession } from '@/store/session';

function MailFailure({ failure: { code, text } }: { failure: ErrorDescription }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice tone="danger" text={code === 'rate_limited' ? `${text} ${t('signIn.useNewest', { ...limits })}` : text} />
  );
}

function TypoHint({ email, onAccept }: { email: string; onAccept: (email: string) => void }): ReactNode {
  const { t } = useTranslation();
  const meant = suggestAddress(email);
  return meant && <Button look="link" label={t('signIn.didYouMean', meant)} onPress={() => onAccept(meant.email)} />;
}

function AddressStep({ address }: { address: FieldState }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const request = useApiMutation(requestPasscode);
  const { wasRevoked } = useSession();
  const send = (): void => address.submit((email) => request.run(email));
  return (
    <>
      {wasRevoked && <Notice tone="warning" text={t('signIn.sessionEnded')} />}
      {/* Safari wipes a site's storage after 7 days without a visit, and an installed app has storage of its own. */}
      {isIphoneBrowserTab() && <Notice tone="info" icon="share-outline" text={t('signIn.installFirst')} />}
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
      <TypoHint email={address.props.value} onAccept={address.props.onChangeText} />
      {request.failure && <MailFailure failure={request.failure} />}
      <Button label={t('signIn.send')} isBusy={request.isPending} disabled={!isOnline} onPress={send} />
      <Button
        look="link"
        label={t('signIn.havePasscode')}
        onPress={() => address.submit((email) => setPasscodeStep(email, false))}
      />
      <View style={styles.languages}>
        <LanguageChips onChange={(language) => setPreference({ language })} />
      </View>
    </>
  );
}

function PasscodeStep({ email, wasMailed }: { email: string; wasMailed: boolean }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const withContact = useContact();
  const signingIn = useApiMutation(signIn);
  const request = useApiMutation(requestPasscode);
  const [wasResent, setWasResent] = useState(false);
  const field = useField(typedCodeSchema, t('signIn.passcodeMissing'));
  const isWrong = signingIn.failure?.code === 'invalid_passcode';
  const needsLonger = signingIn.failure?.code === 'rate_limited';

  function submit(): void {
    setWasResent(false);
    request.reset();
    field.submit((passcode) => signingIn.run({ email, passcode }));
  }

  function resend(): void {
    setWasResent(false);
    signingIn.reset();
    if (needsLonger) field.props.onChangeText('');
    request.run(email, () => setWasResent(true));
  }

  return (
    <>
      <Intro
        title={t('signIn.checkMail')}
        text={t(wasMailed ? 'signIn.sentTo' : 'signIn.mailedTo', { ...limits, email })}
      />
      <TypoHint email={email} onAccept={request.run} />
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
      {signingIn.failure && !isWrong && (
        <Notice tone="danger" text={needsLonger ? t('signIn.useLonger', { ...limits }) : signingIn.failure.text} />
      )}
      {request.failure && <MailFailure failure={request.failure} />}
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
        <Button look="link" label={t('signIn.changeAddress')} onPress={clearPasscodeStep} />
      </View>
      <AppText variant="hint" centered>
        {withContact(t('signIn.noMail'))}
      </AppText>
    </>
  );
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { step } = usePasscodeStep();
  const address = useField(emailSchema, t('signIn.emailInvalid'), step?.email);
  // Prefetched for the error message that says to contact the city.
  useContact();
  return (
    <WelcomeFrame>
      <NeedsConnection />
      {step ? <PasscodeStep {...step} /> : <AddressStep address={address} />}
      <Button look="link" label={t('settings.privacy')} onPress={openPrivacyPage} />
    </WelcomeFrame>
  );
}

const styles = StyleSheet.create({
  languages: { marginTop: 'auto' },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
