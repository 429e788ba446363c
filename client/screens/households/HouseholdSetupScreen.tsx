import {
  type Account,
  displayNameSchema,
  householdNameSchema,
  joinCodeSchema,
  limits,
  palette,
} from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { NeedsConnection } from '@/components/NeedsConnection';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { type FieldState, useField } from '@/hooks/useField';
import { useInvitation } from '@/hooks/useInvitation';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useApiMutation } from '@/hooks/useApiMutation';
import { createHousehold, joinHousehold } from '@/services/accounts';

import { AccountSettings } from '../settings/AccountSettings';

const optionalNameSchema = displayNameSchema.or(z.string().trim().max(0));

function CreateForm({ ownName }: { ownName: FieldState }): ReactElement {
  const { t } = useTranslation();
  const creation = useApiMutation(createHousehold);
  const name = useField(householdNameSchema, t('household.nameInvalid'));
  const submit = (): void =>
    ownName.submit((displayName) => name.submit((value) => creation.run({ name: value, displayName })));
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

function JoinForm({ ownName, invitedTo }: { ownName: FieldState; invitedTo: string }): ReactElement {
  const { t } = useTranslation();
  const joining = useApiMutation(joinHousehold);
  const code = useField(joinCodeSchema, t('household.codeMissing'), invitedTo);
  const submit = (): void =>
    ownName.submit((displayName) => code.submit((value) => joining.run({ code: value, displayName })));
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

export function HouseholdSetupScreen({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const { user, departure } = account;
  const invitedTo = useInvitation().code;
  const ownName = useField(optionalNameSchema, t('settings.nameInvalid'));
  const joining = (
    <Section title={t('household.joinTitle')}>
      <JoinForm key={invitedTo} ownName={ownName} invitedTo={invitedTo} />
    </Section>
  );
  return (
    <Screen title={t('household.setupTitle')}>
      <NeedsConnection />
      {departure && <Notice tone="info" text={t(`household.departure.${departure}`)} />}
      <AppText color={palette.hint}>{t('household.setupIntro')}</AppText>
      <Field
        {...ownName.props}
        label={t('household.ownName')}
        icon="person-outline"
        placeholder={t('household.ownNameHint')}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      {invitedTo !== '' && joining}
      <Section title={t('household.createTitle')}>
        <CreateForm ownName={ownName} />
      </Section>
      {invitedTo === '' && joining}
      <AppText variant="hint" centered>
        {t('household.signedInAs', { email: user.email })}
      </AppText>
      <AccountSettings account={account} />
    </Screen>
  );
}
