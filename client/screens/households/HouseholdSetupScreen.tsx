import { householdNameSchema, joinCodeSchema, limits, palette } from '@recycling/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { NeedsConnection } from '@/components/NeedsConnection';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { invitation } from '@/device/invitation';
import { useField } from '@/hooks/useField';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useApiMutation } from '@/hooks/useApiMutation';
import { accountQuery, createHousehold, joinHousehold, signOut } from '@/services/accounts';

import { DeleteAccountDialog } from '../settings/DeleteAccountDialog';

function CreateForm(): ReactElement {
  const { t } = useTranslation();
  const creation = useApiMutation(createHousehold);
  const name = useField(householdNameSchema, t('household.nameInvalid'));
  const submit = (): void => name.submit(creation.run);
  return (
    <Card>
      <Field
        {...name.props}
        label={t('household.name')}
        icon="home-outline"
        placeholder={t('household.nameExample')}
        onSubmitEditing={submit}
      />
      {creation.failure && <Notice tone="danger" text={creation.failure.text} />}
      <Button label={t('household.create')} isBusy={creation.isPending} disabled={!useIsOnline()} onPress={submit} />
    </Card>
  );
}

function JoinForm({ invitedTo }: { invitedTo: string }): ReactElement {
  const { t } = useTranslation();
  const joining = useApiMutation(joinHousehold);
  const code = useField(joinCodeSchema, t('household.codeMissing'), invitedTo);
  const submit = (): void => code.submit(joining.run);
  const isUnknown = joining.failure?.code === 'not_found';
  return (
    <Card>
      <Field
        {...code.props}
        error={code.props.error ?? (isUnknown ? t('household.unknownCode') : undefined)}
        label={t('household.code')}
        icon="key-outline"
        placeholder={t('household.codeExample', { ...limits })}
        autoCapitalize="characters"
        autoComplete="off"
        onSubmitEditing={submit}
      />
      {joining.failure && !isUnknown && <Notice tone="danger" text={joining.failure.text} />}
      <Button
        look={invitedTo ? 'primary' : 'secondary'}
        label={t('household.join')}
        isBusy={joining.isPending}
        disabled={!useIsOnline()}
        onPress={submit}
      />
    </Card>
  );
}

export function HouseholdSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: account } = useApiQuery(accountQuery);
  const [isDeleting, setIsDeleting] = useState(false);
  const [invitedTo] = useState(invitation.code);
  const joining = (
    <Section title={t('household.joinTitle')}>
      <JoinForm invitedTo={invitedTo} />
    </Section>
  );
  return (
    <Screen title={t('household.setupTitle')}>
      <NeedsConnection />
      {account?.departure && <Notice tone="info" text={t(`household.departure.${account.departure}`)} />}
      <AppText color={palette.hint}>{t('household.setupIntro')}</AppText>
      {invitedTo !== '' && joining}
      <Section title={t('household.createTitle')}>
        <CreateForm />
      </Section>
      {invitedTo === '' && joining}
      {account && (
        <AppText variant="hint" centered>
          {t('household.signedInAs', { email: account.user.email })}
        </AppText>
      )}
      <Button look="link" label={t('settings.signOut')} onPress={signOut} />
      <Button look="dangerLink" label={t('settings.delete')} onPress={() => setIsDeleting(true)} />
      {isDeleting && account && <DeleteAccountDialog account={account} onClose={() => setIsDeleting(false)} />}
    </Screen>
  );
}
