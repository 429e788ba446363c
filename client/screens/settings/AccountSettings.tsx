import { type Account, palette, tones } from '@recycling/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Icon } from '@/components/Icon';
import { IconSquare } from '@/components/IconSquare';
import { LanguageChips } from '@/components/LanguageChips';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { signOut } from '@/services/accounts';
import { setPreference } from '@/store/preferences';

import { CityContact } from './CityContact';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { RenameDialog } from './RenameDialog';
import { SignOutOthersDialog } from './SignOutOthersDialog';
import { YourData } from './YourData';

/** The settings that everyone who is signed in can reach, with or without a household. */
export function AccountSettings({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState<'name' | 'signOut' | 'signOutOthers' | 'delete'>();
  const close = (): void => setAsking(undefined);
  return (
    <>
      <Section title={t('settings.language')}>
        <LanguageChips onChange={(language) => setPreference({ language })} />
      </Section>
      <Section title={t('settings.account')}>
        <RowGroup>
          {account.household && (
            <Row
              title={account.user.displayName}
              hint={account.user.email}
              leading={<IconSquare icon="person" tone={tones.info} />}
              trailing={<Icon name="pencil" color={palette.hint} size={18} />}
              aria-label={`${t('settings.rename')}: ${account.user.displayName}, ${account.user.email}`}
              onPress={() => setAsking('name')}
            />
          )}
          <Row
            title={t('settings.signOut')}
            leading={<IconSquare icon="log-out" tone={tones.neutral} />}
            onPress={() => setAsking('signOut')}
          />
          <Row
            title={t('settings.signOutOthers')}
            leading={<IconSquare icon="phone-portrait" tone={tones.neutral} />}
            onPress={() => setAsking('signOutOthers')}
          />
          <Row
            title={t('settings.delete')}
            titleColor={tones.danger.ink}
            leading={<IconSquare icon="trash" tone={tones.danger} />}
            onPress={() => setAsking('delete')}
          />
        </RowGroup>
      </Section>
      <YourData />
      <CityContact />
      {asking === 'signOutOthers' && <SignOutOthersDialog account={account} onClose={close} />}
      {asking === 'name' && <RenameDialog account={account} onClose={close} />}
      {asking === 'delete' && <DeleteAccountDialog account={account} onClose={close} />}
      {asking === 'signOut' && (
        <ConfirmDialog
          title={t('settings.signOutQuestion')}
          message={t('settings.signOutWarning')}
          confirmLabel={t('settings.signOut')}
          dismissLabel={t('settings.stay')}
          onConfirm={signOut}
          onDismiss={close}
        />
      )}
    </>
  );
}
