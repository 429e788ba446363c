import { tones } from '@recycling/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconSquare } from '@/components/IconSquare';
import { LanguageChips } from '@/components/LanguageChips';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useAccount, useSignOut } from '@/hooks/useAccount';
import { useNotificationSetting } from '@/hooks/useNotifications';
import type { TabProps } from '@/navigation/routes';
import { choosePreference } from '@/store/preferences';

export function SettingsScreen({ navigation }: TabProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { data: account } = useAccount();
  const notifications = useNotificationSetting();
  const signOut = useSignOut();
  const [isAsking, setIsAsking] = useState(false);
  if (!account?.household) return null;

  return (
    <Screen title={t('settings.title')}>
      <RowGroup>
        <Row
          title={t('household.title')}
          hint={account.household.name}
          leading={<IconSquare icon="people" tone={tones.good} />}
          onPress={() => navigation.navigate('Household')}
        />
        <SwitchRow
          title={t('settings.notifications')}
          hint={t(notifications.isBlocked ? 'settings.notificationsBlocked' : 'settings.notificationsHint')}
          leading={<IconSquare icon="notifications" tone={tones.warning} />}
          isOn={notifications.isOn}
          onChange={notifications.set}
        />
      </RowGroup>
      <Section title={t('settings.language')}>
        <LanguageChips onChange={(language) => choosePreference({ language })} />
      </Section>
      <Section title={t('settings.account')}>
        <RowGroup>
          <Row
            title={account.user.displayName}
            hint={account.user.email}
            leading={<IconSquare icon="person" tone={tones.info} />}
          />
          <Row
            title={t('settings.signOut')}
            leading={<IconSquare icon="log-out" tone={tones.neutral} />}
            onPress={() => setIsAsking(true)}
          />
        </RowGroup>
      </Section>
      {isAsking && (
        <ConfirmDialog
          title={t('settings.signOutQuestion')}
          message={t('settings.signOutWarning')}
          confirmLabel={t('settings.signOut')}
          dismissLabel={t('settings.stay')}
          onConfirm={signOut}
          onDismiss={() => setIsAsking(false)}
        />
      )}
    </Screen>
  );
}
